import { framesIn, type Frame, type Span } from './frames';
import { hearRoom } from './room';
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
/** The silence inside a word: after the /s/ of "stop", and the longer one before a carefully released /p/. */
const CLOSURE = { before: framesIn(150), after: framesIn(250) };
const MARGIN = { before: framesIn(100), after: framesIn(130) };

function speechIn(sounds: Sound[], isSpeech: (sound: Sound) => boolean): Sound[] {
  const loudest = [...sounds].sort((a, b) => b.body - a.body).find(isSpeech);
  return loudest ? sounds.filter((sound) => sound.body > loudest.body - SAME_SPEAKER_DB && isSpeech(sound)) : [];
}

/**
 * Finds the word or phrase in a take. Vowels anchor it, and it grows outwards over every sound that is only a
 * closure away, however quiet, because the first and last consonants are what the child has to hear.
 */
export function findWord(frames: Frame[]): Word | undefined {
  const room = hearRoom(frames);
  const sounds = findSounds(frames, room);
  let anchors = speechIn(sounds, (sound) => isVoiced(frames, sound) || isUnvoicedSpeech(frames, sound, room));
  const voiced = anchors.filter((sound) => isVoiced(frames, sound));
  if (voiced.length > 0) anchors = voiced;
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
