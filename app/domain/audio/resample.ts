import { CLIP_SAMPLE_RATE } from '@contract/wav';

/** Zero crossings of the filter on each side. Enough to keep hiss up to 80 % of the input's range untouched. */
const LOBES = 12;
const PHASES = 512;
const PASSBAND = 0.96;

const sinc = (x: number): number => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
const blackman = (x: number): number => 0.42 + 0.5 * Math.cos(Math.PI * x) + 0.08 * Math.cos(2 * Math.PI * x);

function weightsAt(offset: number, reach: number, cutoff: number): Float32Array {
  const weights = Float32Array.from({ length: 2 * reach }, (_, tap) => {
    const distance = tap - reach + 1 - offset;
    return sinc(cutoff * distance) * blackman(distance / reach);
  });
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / total);
}

/** Converts a stream to the clips' rate, piece by piece, with a windowed sinc. It holds back a few samples. */
export function createResampler(rate: number): (piece: Int16Array) => Int16Array | Float32Array {
  if (rate === CLIP_SAMPLE_RATE) return (piece) => piece;
  const shrink = Math.min(1, CLIP_SAMPLE_RATE / rate);
  const reach = Math.ceil(LOBES / shrink);
  const filters = new Array<Float32Array | undefined>(PHASES);
  let held: Int16Array | undefined;
  /** Where the next output lies in `held`, in input samples times the output rate, so that it never drifts. */
  let position = 0;

  return (piece) => {
    if (piece.length === 0) return piece;
    held ??= new Int16Array(reach - 1).fill(piece[0]!);
    const input = new Int16Array(held.length + piece.length);
    input.set(held);
    input.set(piece, held.length);
    const end = (input.length - 2 * reach + 1) * CLIP_SAMPLE_RATE;
    const output = new Float32Array(Math.max(0, Math.ceil((end - position) / rate)));
    for (let at = 0; at < output.length; at++, position += rate) {
      const first = Math.floor(position / CLIP_SAMPLE_RATE);
      const phase = Math.floor(((position % CLIP_SAMPLE_RATE) * PHASES) / CLIP_SAMPLE_RATE);
      const weights = (filters[phase] ??= weightsAt(phase / PHASES, reach, PASSBAND * shrink));
      let sum = 0;
      for (let tap = 2 * reach - 1; tap >= 0; tap--) sum += weights[tap]! * input[first + tap]!;
      output[at] = sum;
    }
    const used = Math.floor(position / CLIP_SAMPLE_RATE);
    held = input.slice(used);
    position -= used * CLIP_SAMPLE_RATE;
    return output;
  };
}
