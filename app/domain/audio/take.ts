import { CLIP_SAMPLE_RATE } from '@contract/wav';
import { FRAME_SAMPLES, measureFrame, type Frame } from './frames';
import { createResampler } from './resample';

/** One attempt at a word. It is filtered and measured as it arrives, so that little is left to do when it stops. */
export interface Take {
  /** At the clips' rate, without offset or rumble. Only the part that `frames` covers is filled. */
  samples: Float32Array;
  frames: Frame[];
  /** Whatever does not fit is dropped. */
  add: (piece: Int16Array) => void;
  isFull: () => boolean;
}

// A second-order Butterworth high-pass, just under the lowest voice.
const RUMBLE_HZ = 60;
const K = Math.tan((Math.PI * RUMBLE_HZ) / CLIP_SAMPLE_RATE);
const SCALE = 1 / (1 + Math.SQRT2 * K + K * K);
const FEEDBACK = [2 * (K * K - 1) * SCALE, (1 - Math.SQRT2 * K + K * K) * SCALE] as const;

function createRumbleFilter(): (input: Int16Array | Float32Array, output: Float32Array) => void {
  let memory: [number, number] | undefined;
  return (input, output) => {
    const [scale, a1, a2] = [SCALE, ...FEEDBACK];
    // Starting as if the first sample had always been there keeps an offset from sounding as a thump.
    let [near, far] = memory ?? [-scale * input[0]!, scale * input[0]!];
    for (let at = 0, end = output.length; at < end; at++) {
      const x = scale * input[at]!;
      const y = x + near;
      near = far - x - x - a1 * y;
      far = x - a2 * y;
      output[at] = y;
    }
    memory = [near, far];
  };
}

export function createTake(sampleRate: number, seconds: number): Take {
  const samples = new Float32Array(Math.ceil(seconds * CLIP_SAMPLE_RATE));
  const frames: Frame[] = [];
  const [resample, filter] = [createResampler(sampleRate), createRumbleFilter()];
  let filled = 0;

  const add = (piece: Int16Array): void => {
    const input = resample(piece);
    const output = samples.subarray(filled, filled + input.length);
    if (output.length === 0) return;
    filter(input, output);
    filled += output.length;
    for (let at = frames.length * FRAME_SAMPLES; at + FRAME_SAMPLES <= filled; at += FRAME_SAMPLES) {
      frames.push(measureFrame(samples.subarray(at, at + FRAME_SAMPLES)));
    }
  };
  return { samples, frames, add, isFull: () => filled === samples.length };
}
