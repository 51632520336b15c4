import type { Frame } from './frames';

// In samples of a frame's outline, at 4 kHz: a pitch of 67 Hz or more, judged over 30 ms.
const LONGEST_PERIOD = 60;
const WINDOW = 120;
const FRAMES_NEEDED = 5;
const LIKENESS = 0.6;

const known = new WeakMap<Frame, boolean>();

/** The slope of the sound, in which rumble no longer resembles itself. */
function slopesOf(frames: Frame[]): number[] {
  const sound = frames.flatMap(({ outline }) => Array.from(outline));
  return sound.slice(1).map((sample, at) => sample - sound[at]!);
}

function overlap(sound: number[], first: number, second: number): number {
  let sum = 0;
  for (let at = WINDOW - 1; at >= 0; at--) sum += sound[first + at]! * sound[second + at]!;
  return sum;
}

function repeats(sound: number[]): boolean {
  const own = overlap(sound, 0, 0);
  let shifted = own;
  let hasDiffered = false;
  for (let period = 1; period <= LONGEST_PERIOD; period++) {
    shifted += sound[period + WINDOW - 1]! ** 2 - sound[period - 1]! ** 2;
    const likeness = overlap(sound, 0, period) / Math.sqrt(own * shifted);
    if (hasDiffered && likeness > LIKENESS) return true;
    hasDiffered ||= likeness < 0;
  }
  return false;
}

/** Whether the sound around this frame repeats itself, as a voice does and noise does not. */
export function hasPitch(frames: Frame[], at: number): boolean {
  const around = frames.slice(Math.max(0, at - 2), at + 3);
  if (around.length < FRAMES_NEEDED) return false;
  const answer = known.get(frames[at]!) ?? repeats(slopesOf(around));
  known.set(frames[at]!, answer);
  return answer;
}
