import { createTake } from '../take';

export type Shape = (seconds: number) => number;

function whiteNoise(): () => number {
  let seed = 7;
  return () => (seed = (seed * 48271) % 2147483647) / 1073741823.5 - 1;
}

const sine = (hertz: number, t: number) => Math.sin(2 * Math.PI * hertz * t);
const during =
  (from: number, to: number, shape: Shape): Shape =>
  (t) =>
    t >= from && t < to ? shape(t - from) : 0;

export const tone =
  (hertz: number, height: number): Shape =>
  (t) =>
    height * sine(hertz, t);

export function noise(height: number, from = 0, to = Infinity): Shape {
  const random = whiteNoise();
  return during(from, to, () => height * random());
}

export const vowel = (from: number, to: number, height = 0.2): Shape =>
  during(from, to, (t) => (height / 2) * [1, 2, 3, 4, 5].reduce((sum, n) => sum + sine(140 * n, t) / n, 0));

export function tap(at: number, height = 0.8): Shape {
  const random = whiteNoise();
  return during(at, at + 0.06, (t) => height * (random() * Math.exp(-t / 0.003) + sine(150, t) * Math.exp(-t / 0.01)));
}

export const mix = (rate: number, seconds: number, shapes: Shape[]) =>
  Int16Array.from({ length: Math.round(rate * seconds) }, (_, at) => {
    const sum = shapes.reduce((total, shape) => total + shape(at / rate), 0);
    return Math.round(32767 * Math.max(-1, Math.min(1, sum)));
  });

export function takeOf(shapes: Shape[], rate = 16000) {
  const take = createTake(rate, 3);
  take.add(mix(rate, 3, shapes));
  return take;
}
