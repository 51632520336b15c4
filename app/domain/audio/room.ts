import { framesIn, quantile, type Frame } from './frames';

/** What the take sounds like when nobody speaks. */
export interface Room {
  level: number;
  /** For each band, the level that the room alone does not reach. */
  limits: number[];
}

const DIGITAL_SILENCE_DB = -100;
const QUIETEST_SHARE = 0.1;
/** Frames this close to the quietest ones are taken to be the room too. */
const ROOM_RANGE_DB = 8;
const MARGIN_DB = 5;
/** A band that flickers, as low noise does, gets a wider margin. */
const MARGIN_FOR_FLICKER = 1.5;
const STEADY = { frames: framesIn(300), withinDb: 4 };
const HELD_SHARE = 0.8;

const levelsOf = (frames: Frame[]): number[] => frames.map(({ level }) => level);

function quietest(frames: Frame[], withinDb: number): Frame[] {
  const limit = quantile(levelsOf(frames), QUIETEST_SHARE) + withinDb;
  return frames.filter(({ level }) => level <= limit);
}

/** A microphone may give zeros while it starts. They are the room only if nothing else is steady for long enough. */
function withoutStartUp(frames: Frame[]): Frame[] {
  const live = frames.filter(({ level }) => level > DIGITAL_SILENCE_DB);
  if (live.length === frames.length) return frames;
  const steady = quietest(live, STEADY.withinDb).length;
  // Zeros after it too mean a microphone that mutes its own noise, and the steady sound is a held vowel.
  const isHeldSound = live.at(-1) !== frames.at(-1) && steady > HELD_SHARE * live.length;
  return steady >= STEADY.frames && !isHeldSound ? live : frames;
}

export function hearRoom(frames: Frame[]): Room {
  const quiet = quietest(withoutStartUp(frames), ROOM_RANGE_DB);
  const limits = (frames[0]?.bands ?? []).map((_, band) => {
    const levels = quiet.map(({ bands }) => bands[band]!);
    const usual = quantile(levels, 0.5);
    const flicker = Math.min(usual - quantile(levels, QUIETEST_SHARE), ROOM_RANGE_DB / 2);
    return usual + MARGIN_DB + MARGIN_FOR_FLICKER * flicker;
  });
  return { level: quantile(levelsOf(quiet), 0.5), limits };
}
