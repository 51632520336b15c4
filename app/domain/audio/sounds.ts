import { framesIn, quantile, SILENCE_DB, type Frame, type Span } from './frames';
import { hasPitch } from './pitch';
import type { Room } from './room';

/** An unbroken stretch that stands out from the room: a syllable or more, a burst, a breath or a tap. */
export interface Sound extends Span {
  /** The level of its loudest frame. */
  top: number;
  /** The level that it holds for a while, which a tap does not. */
  body: number;
}

const BODY_FRAMES = framesIn(60);
/** For each band, further under the voice than any of its consonants. */
const AUDIBLE_RANGE_DB = [38, 38, 46, 48, 50, 54];
const TAP = { riseFrames: framesIn(20), fallDb: 10, longest: framesIn(250) };
const PITCH = { framesTried: 12, framesNeeded: 3 };
/** Speech starts or stops by this much this quickly. Passing traffic and a fan spinning up do not. */
const EDGE = { db: 9, frames: framesIn(120) };
const HISS = { frames: framesIn(100), withinDb: 18, overRoomDb: 15, trebleDb: -17 };

const levelsIn = (frames: Frame[], { from, to }: Span): number[] => frames.slice(from, to).map(({ level }) => level);

function describe(frames: Frame[], span: Span): Sound {
  const loudestFirst = new Float32Array(levelsIn(frames, span)).sort().reverse();
  return { ...span, top: loudestFirst[0]!, body: loudestFirst[BODY_FRAMES - 1] ?? SILENCE_DB };
}

export function findSounds(frames: Frame[], room: Room): Sound[] {
  const voice = describe(frames, { from: 0, to: frames.length }).body;
  const limits = room.limits.map((limit, band) => Math.max(limit, voice - AUDIBLE_RANGE_DB[band]!));
  const spans: Span[] = [];
  frames.forEach(({ bands }, at) => {
    if (!bands.some((level, band) => level > limits[band]!)) return;
    const last = spans.at(-1);
    if (last?.to === at) last.to++;
    else spans.push({ from: at, to: at + 1 });
  });
  return spans.map((span) => describe(frames, span));
}

/** Loudest at once, and soon gone. The burst of a /p/ or /t/ has this shape too. */
export function isKnock(frames: Frame[], sound: Sound): boolean {
  const { from, to, top, body } = sound;
  if (to - from < BODY_FRAMES) return true;
  const rise = levelsIn(frames, sound).findIndex((level) => level > top - 3);
  return to - from <= TAP.longest && rise <= TAP.riseFrames && top - body > TAP.fallDb;
}

function hasEdge(frames: Frame[], { from, to }: Sound): boolean {
  const levels = levelsIn(frames, { from: Math.max(0, from - EDGE.frames), to: to + EDGE.frames });
  // Every one of a few frames must differ from every one of a later few, so that neither flicker nor a tap counts.
  return levels.some((_, at) => {
    const [before, after] = [levels.slice(at, at + 4), levels.slice(at + EDGE.frames, at + EDGE.frames + 4)];
    if (after.length < 4) return false;
    return Math.max(Math.min(...after) - Math.max(...before), Math.min(...before) - Math.max(...after)) > EDGE.db;
  });
}

export function isVoiced(frames: Frame[], sound: Sound): boolean {
  if (isKnock(frames, sound) || !hasEdge(frames, sound)) return false;
  const strongest = Array.from({ length: sound.to - sound.from }, (_, at) => sound.from + at)
    .sort((a, b) => frames[b]!.low - frames[a]!.low)
    .slice(0, PITCH.framesTried);
  let found = 0;
  return strongest.some((at) => hasPitch(frames, at) && ++found === PITCH.framesNeeded);
}

/** A whisper, a creaky voice, or a sound such as "sh" on its own: clear, held, and brighter than a bump or a gust. */
export function isUnvoicedSpeech(frames: Frame[], sound: Sound, room: Room): boolean {
  if (sound.body < room.level + HISS.overRoomDb || isKnock(frames, sound)) return false;
  const held = frames.slice(sound.from, sound.to).filter(({ level }) => level > sound.body - HISS.withinDb);
  const treble = held.map(({ level, bands }) => Math.max(...bands.slice(2)) - level);
  return held.length >= HISS.frames && quantile(treble, 0.5) > HISS.trebleDb && hasEdge(frames, sound);
}
