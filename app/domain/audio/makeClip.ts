import { CLIP_SAMPLE_RATE, writeWav } from '@contract/wav';
import { findWord } from './findWord';
import { FRAME_MS, FRAME_SAMPLES, FULL_SCALE, type Frame } from './frames';
import { loudnessOf } from './loudness';
import type { Take } from './take';

/** `faint`: a voice, but too quiet or too close to the noise to be brought up to the level of the other words. */
export type Rejection = 'silent' | 'faint';

export interface Clip {
  /** The part of the take that was kept. */
  startMs: number;
  endMs: number;
  wav: Uint8Array<ArrayBuffer>;
}

const TARGET_DB = -20;
/** Enough for an iPhone, whose raw input is very quiet. */
const MOST_GAIN_DB = 42;
const LEAST_OVER_ROOM_DB = 10;
const CEILING = 0.89 * FULL_SCALE;

/** The gain at each frame's edge: none at the two ends, which fades them, and less around a peak that would clip. */
function gainsFor(frames: Frame[], gain: number): number[] {
  const inner = frames.slice(1).map(({ peak }, at) => Math.min(gain, CEILING / Math.max(peak, frames[at]!.peak)));
  return [0, ...inner, 0];
}

function amplify(input: Float32Array, gains: number[]): Int16Array {
  const output = new Int16Array((gains.length - 1) * FRAME_SAMPLES);
  for (let frame = 0, at = 0; at < output.length; frame++) {
    let gain = gains[frame]!;
    const step = (gains[frame + 1]! - gain) / FRAME_SAMPLES;
    for (const end = at + FRAME_SAMPLES; at < end; at++) output[at] = input[at]! * (gain += step);
  }
  return output;
}

/** Trims, levels and fades a take. The gain is one for the whole word, so the noise does not swell in its pauses. */
export function makeClip({ frames, samples }: Take): Clip | { rejected: Rejection } {
  const word = findWord(frames);
  if (!word) return { rejected: 'silent' };
  const { from, to } = word.kept;
  const kept = frames.slice(from, to);
  const loudness = loudnessOf(kept);
  const gainDb = TARGET_DB - loudness;
  if (gainDb > MOST_GAIN_DB || loudness < word.roomLevel + LEAST_OVER_ROOM_DB) return { rejected: 'faint' };
  const levelled = amplify(samples.subarray(from * FRAME_SAMPLES), gainsFor(kept, 10 ** (gainDb / 20)));
  return { startMs: from * FRAME_MS, endMs: to * FRAME_MS, wav: writeWav(levelled, CLIP_SAMPLE_RATE) };
}
