import { framesIn, type Frame, type Span } from './frames';
import { hearRoom, type Room } from './room';
import { findSounds, isKnock, isUnvoicedSpeech, isVoiced, type Sound } from './sounds';

export interface Word {
  /** From its first sound to its last. */
  spoken: Span;
  /** With a margin, for whatever is too quiet to tell from the room. */
  kept: Span;
  roomLevel: number;
}

/** A voice further under the loudest one than this is somebody else's, unless it touches the word. */
const SAME_SPEAKER_DB = 18;
/** A sound without pitch that stands apart, and further under the voice than this, is a breath. */
const BREATH_DB = 10;
/** The silence inside a word: after the /s/ of "stop", and the longer one before a carefully released /p/. */
const CLOSURE = { before: framesIn(150), after: framesIn(250) };
const MARGIN = { before: framesIn(100), after: framesIn(130) };

function anchorsAmong(sounds: Sound[], frames: Frame[], room: Room): Sound[] {
  const voiced = sounds.filter((sound) => isVoiced(frames, sound));
  const speech = sounds.filter((sound) => voiced.includes(sound) || isUnvoicedSpeech(frames, sound, room));
  const loudest = Math.max(...(voiced.length > 0 ? voiced : speech).map(({ body }) => body));
  return speech.filter((sound) => sound.body > loudest - (voiced.includes(sound) ? SAME_SPEAKER_DB : BREATH_DB));
}

/**
 * Finds the word or phrase in a take. Vowels anchor it, and it grows outwards over every sound that is only a
 * closure away, however quiet, because the first and last consonants are what the child has to hear.
 */
export function findWord(frames: Frame[]): Word | undefined {
  const room = hearRoom(frames);
  const sounds = findSounds(frames, room);
  const anchors = anchorsAmong(sounds, frames, room);
  if (anchors.length === 0) return undefined;

  const voice = Math.max(...anchors.map(({ top }) => top));
  const isTap = (sound: Sound): boolean => sound.top > voice && isKnock(frames, sound);
  const outermost = (anchor: Sound, step: -1 | 1, closure: number): [Sound, Sound | undefined] => {
    for (let at = sounds.indexOf(anchor); ; at += step) {
      const [edge, next] = [sounds[at]!, sounds[at + step]];
      if (!next || isTap(next) || Math.max(next.from - edge.to, edge.from - next.to) > closure) return [edge, next];
    }
  };
  const [{ from }, before] = outermost(anchors[0]!, -1, CLOSURE.before);
  const [{ to }, after] = outermost(anchors.at(-1)!, 1, CLOSURE.after);
  const kept = {
    from: Math.max(from - MARGIN.before, before?.to ?? 0),
    to: Math.min(to + MARGIN.after, after?.from ?? frames.length),
  };
  return { spoken: { from, to }, kept, roomLevel: room.level };
}
