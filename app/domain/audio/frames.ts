import { CLIP_SAMPLE_RATE } from '@contract/wav';

export const FRAME_MS = 10;
export const FRAME_SAMPLES = (CLIP_SAMPLE_RATE * FRAME_MS) / 1000;
export const FULL_SCALE = 32768;
/** Under the smallest step of a 16-bit sample. Every level is at least this. */
export const SILENCE_DB = -110;

/** Ten milliseconds of a take. Levels are in decibels from full scale. */
export interface Frame {
  level: number;
  /** The level under about 2 kHz. */
  low: number;
  /** `level`, `low`, and the levels around 2, 4, 8 and 20 kHz. A quiet /f/ may show in only one of them. */
  bands: number[];
  /** The largest sample. */
  peak: number;
  /** The sound at 4 kHz, where pitch is cheap to find. */
  outline: Float32Array;
}

/** The frames from `from` up to, but not including, `to`. */
export interface Span {
  from: number;
  to: number;
}

export const framesIn = (ms: number): number => Math.round(ms / FRAME_MS);
export const powerOf = (db: number): number => 10 ** (db / 10);
export const decibels = (power: number): number => Math.max(SILENCE_DB, 10 * Math.log10(power));

export function levelOf(samples: Float32Array | Int16Array): number {
  let sum = 0;
  for (let at = samples.length - 1; at >= 0; at--) {
    const sample = samples[at]!;
    sum += sample * sample;
  }
  return decibels(sum / samples.length / FULL_SCALE ** 2);
}

/** The level of the second difference, which is mostly the top octave. */
function trebleOf(samples: Float32Array): number {
  let sum = 0;
  let last = samples[1]!;
  let slope = last - samples[0]!;
  for (let at = 2, end = samples.length; at < end; at++) {
    const sample = samples[at]!;
    const bend = sample - last - slope;
    sum += bend * bend;
    slope += bend;
    last = sample;
  }
  return decibels(sum / (samples.length - 2) / (4 * FULL_SCALE) ** 2);
}

function thin(samples: Float32Array, factor: 2 | 3): Float32Array {
  const fewer = new Float32Array(samples.length / factor);
  for (let at = 0, from = 0, end = fewer.length; at < end; at++, from += factor) {
    fewer[at] = (samples[from]! + samples[from + 1]! + (factor === 3 ? samples[from + 2]! : 0)) / factor;
  }
  return fewer;
}

export function measureFrame(samples: Float32Array): Frame {
  const at16k = thin(samples, 3);
  const at8k = thin(at16k, 2);
  const outline = thin(at8k, 2);
  const [level, low] = [levelOf(samples), levelOf(outline)];
  // Spreading hands the loop to the engine, which is many times quicker than one of ours where there is no JIT.
  const all = samples as unknown as number[];
  const peak = Math.max(Math.max.apply(null, all), -Math.min.apply(null, all));
  return { level, low, bands: [level, low, ...[outline, at8k, at16k, samples].map(trebleOf)], peak, outline };
}

/** The value that this share of `values` lies under. */
export function quantile(values: number[], share: number): number {
  return new Float32Array(values).sort()[Math.floor((values.length - 1) * share)] ?? SILENCE_DB;
}
