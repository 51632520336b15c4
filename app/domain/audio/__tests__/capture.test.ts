import { createCapture } from '../capture';
import { makeClip, type Clip } from '../makeClip';
import type { Take } from '../take';
import { mix, noise, vowel, type Shape } from './sounds';

const RATE = 16000;

function listenTo(...shapes: Shape[]) {
  const sound = mix(RATE, 17, [noise(0.001), ...shapes]);
  const takes: Take[] = [];
  const capture = createCapture((take) => takes.push(take));
  let at = 0;
  /** Returns the time that it reached, which is earlier if a take ended. */
  const playUntil = (seconds: number) => {
    while (at < seconds * RATE && takes.length === 0) capture.hear(sound.subarray(at, (at += RATE / 10)), RATE);
    return at / RATE;
  };
  const keptMs = () => {
    const { startMs, endMs } = makeClip(takes[0]!) as Clip;
    return endMs - startMs;
  };
  return { capture, takes, playUntil, keptMs };
}

test('a word that starts just before the tap and ends just after it is whole', () => {
  const { capture, playUntil, keptMs } = listenTo(vowel(0.85, 1.58));
  playUntil(1);
  capture.begin();
  playUntil(1.5);
  expect(capture.end()).toBe(true);
  playUntil(3);
  expect(keptMs()).toBeGreaterThanOrEqual(730);
});

test('a double tap leaves the take running, and it ends at five seconds of sound', () => {
  const { capture, takes, playUntil } = listenTo();
  capture.begin();
  playUntil(0.2);
  expect(capture.end()).toBe(false);
  expect(playUntil(9)).toBeLessThan(5.2);
  expect(takes[0]!.frames).toHaveLength(500);
});

test('hands-free waits for a late word and ends soon after it', () => {
  const { capture, playUntil, keptMs } = listenTo(vowel(6.9, 7.3));
  capture.begin('bal');
  expect(playUntil(17)).toBeCloseTo(8.05, 0);
  expect(keptMs()).toBeGreaterThanOrEqual(400);
});

test('hands-free sits out the pause in a phrase', () => {
  const { capture, playUntil, keptMs } = listenTo(vowel(0.5, 0.7), vowel(1.6, 2));
  capture.begin('de bal');
  playUntil(17);
  expect(keptMs()).toBeGreaterThanOrEqual(1500);
});

test('hands-free gives up when nobody speaks', () => {
  const { capture, playUntil } = listenTo();
  capture.begin('bal');
  expect(playUntil(17)).toBe(15);
});
