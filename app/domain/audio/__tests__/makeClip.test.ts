import { readWav } from '@contract/wav';
import { levelOf } from '../frames';
import { makeClip, type Clip } from '../makeClip';
import { createResampler } from '../resample';
import { mix, noise, takeOf, tap, tone, vowel, type Shape } from './sounds';

const room = () => noise(0.001);
/** A quiet /f/, a vowel, a closure and the burst of a /p/, from 1.00 to 1.62 s. */
const word = () => [noise(0.006, 1, 1.2), vowel(1.2, 1.4), noise(0.01, 1.6, 1.62)];
const swelling =
  (shape: Shape): Shape =>
  (t) =>
    shape(t) * 10 ** -Math.abs(t - 1.5);

function expectKept(clip: ReturnType<typeof makeClip>, fromMs: number, toMs: number) {
  expect(clip).not.toHaveProperty('rejected');
  const { startMs, endMs } = clip as Clip;
  expect(startMs).toBeLessThanOrEqual(fromMs);
  expect(endMs).toBeGreaterThanOrEqual(toMs);
  expect(endMs - startMs).toBeLessThan(toMs - fromMs + 350);
}

test.each([8000, 16000, 22050, 44100, 48000, 96000])('keeps quiet consonants and drops taps at %i Hz', (rate) => {
  expectKept(makeClip(takeOf([room(), tap(0.1), ...word(), tap(2.8)], rate)), 1000, 1620);
});

test.each<[string, Shape[], number, number]>([
  ['over hum and an offset', [room(), tone(50, 0.01), () => 0.2, ...word()], 1000, 1620],
  ['in digital silence', word(), 1000, 1620],
  ['after a microphone that starts with zeros', [noise(0.002, 0.6), ...word()], 1000, 1620],
  ['with taps close by', [room(), tap(0.82), ...word(), tap(1.78)], 1000, 1620],
  ['after a breath', [room(), noise(0.008, 0.2, 0.6), ...word()], 1000, 1620],
  ['of a phrase with a pause', [room(), vowel(0.5, 0.7, 0.08), vowel(1.5, 1.9)], 500, 1900],
  ['from the first sample', [room(), vowel(0, 0.4)], 0, 400],
  ['up to the last sample', [room(), vowel(2.6, 3)], 2600, 2990],
  ['when clipped', [room(), vowel(1, 1.4, 4)], 1000, 1400],
  ['that is only a hiss', [room(), noise(0.05, 1, 1.5)], 1000, 1500],
])('keeps the word %s', (_, shapes, fromMs, toMs) => expectKept(makeClip(takeOf(shapes)), fromMs, toMs));

test.each<[string, Shape[]]>([
  ['digital silence', []],
  ['an offset', [() => 0.3]],
  ['taps', [room(), tap(0.1), tap(1.5), tap(2.9)]],
  ['hum', [room(), tone(120, 0.1)]],
  ['loud steady noise', [noise(0.1)]],
  ['noise after zeros', [noise(0.01, 0.6)]],
  ['swelling noise', [swelling(noise(0.1))]],
  ['swelling hum', [room(), swelling(tone(120, 0.1))]],
])('rejects %s', (_, shapes) => expect(makeClip(takeOf(shapes))).toEqual({ rejected: 'silent' }));

test('rejects a voice that could only be levelled by raising the noise with it', () => {
  expect(makeClip(takeOf([vowel(1, 1.4, 0.0006)]))).toEqual({ rejected: 'faint' });
});

test('levels words from very quiet to clipped, fades their edges and never clips', () => {
  const levels = [0.004, 0.05, 0.9, 4].map((height) => {
    const { wav, startMs } = makeClip(takeOf([noise(height / 300), vowel(1, 1.4, height)])) as Clip;
    const { samples, sampleRate } = readWav(wav);
    expect(sampleRate).toBe(48000);
    expect(Math.abs(samples[0]!) + Math.abs(samples.at(-1)!)).toBeLessThan(3);
    expect(samples.every((sample) => Math.abs(sample) < 30000)).toBe(true);
    return levelOf(samples.subarray(48 * (1000 - startMs), 48 * (1400 - startMs)));
  });
  expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(1);
});

test.each([
  [16000, 6000],
  [44100, 15000],
  [96000, 15000],
])('resampling from %i Hz keeps %i Hz, in any pieces', (rate, hertz) => {
  const input = mix(rate, 0.2, [tone(hertz, 0.5)]);
  const whole = createResampler(rate)(input);
  expect(levelOf(whole)).toBeCloseTo(levelOf(input), 0);
  const resample = createResampler(rate);
  const pieces = [input.subarray(0, 3), input.subarray(3, 1001), input.subarray(1001)];
  expect(pieces.flatMap((piece) => [...resample(piece)])).toEqual([...whole]);
});
