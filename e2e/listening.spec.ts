import { CLIP_SAMPLE_RATE, writeWav } from '@contract/wav';
import { localDateOf } from '@/domain/log/calendar';
import { holdStop, playedTrack, playUntil, watchPlayback } from './support/listening';
import { look } from './support/look';
import { button, heading, press, text } from './support/screen';
import { family, seed, storedRecords } from './support/seed';
import { expect, test } from './support/test';

const WORDS = ['bal', 'boot', 'bed'];
/** Each word has a length of its own, and is as loud as a clip can be. */
const lengthOf = (index) => (0.3 + index / 10) * CLIP_SAMPLE_RATE;
const loudClip = (_, index) =>
  writeWav(
    Int16Array.from({ length: Math.round(lengthOf(index)) }, (_, at) => (at % 100 < 50 ? 32767 : -32768)),
    CLIP_SAMPLE_RATE,
  );
const LONG = { settings: { repeatsPerWord: 5, pauseMs: 5000 }, words: [...WORDS, 'bus', 'beer', 'bij'] };

async function open(device, child, options) {
  const page = await device(options);
  await watchPlayback(page);
  const start = family({ words: WORDS, ...child });
  await seed(page, start);
  return { page, start };
}

const logged = (page) => storedRecords(page, 'session');

/** The lengths of the stretches of sound and of silence, in samples. */
function stretchesOf(samples) {
  const stretches = [];
  for (let start = 0, at = 1; at <= samples.length; at++) {
    if (at < samples.length && !samples[at] === !samples[start]) continue;
    stretches.push(at - start);
    start = at;
  }
  return { words: stretches.filter((_, at) => at % 2 === 0), pauses: stretches.filter((_, at) => at % 2) };
}

test('Acceptance 5: a session of 3 repeats and 2 s pauses plays on with timers frozen, stops by itself and is logged as completed', async ({
  device,
}) => {
  const { page } = await open(device, { clip: loudClip, settings: { repeatsPerWord: 3, pauseMs: 2000 } });
  await press(page, 'Start listening');
  await playUntil(page, 0.5);
  // As under a lock screen: the page is hidden, and no timer set from here on fires.
  await page.evaluate(`window.timers = { setTimeout, setInterval };
    window.setTimeout = window.setInterval = () => 0;
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));`);
  await expect
    .poll(() => logged(page), { timeout: 60_000 })
    .toMatchObject([{ status: 'completed', durationSec: 22, localDate: localDateOf(new Date()) }]);
  expect(await page.evaluate('player.paused')).toBe(true);
  await page.evaluate(`Object.assign(window, timers); delete document.visibilityState;
    document.dispatchEvent(new Event('visibilitychange'));`);

  const { samples, sampleRate } = await playedTrack(page);
  const { words, pauses } = stretchesOf(samples);
  const round = WORDS.map((_, index) => Math.round(lengthOf(index)));
  for (const first of [0, 3, 6]) expect(words.slice(first, first + 3).sort()).toEqual(round);
  expect(words.filter((word, at) => word === words[at - 1])).toEqual([]);
  expect(pauses).toEqual(Array(9).fill(2 * sampleRate));
  expect(samples.length / sampleRate).toBeCloseTo(21.6, 5);
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0) / 32768;
  expect(peak).toBeLessThanOrEqual(0.7);
  expect(peak).toBeGreaterThan(0.69);

  await expect(text(page, 'Saved in the log.')).toBeVisible();
  await look(page, 'listening-finished');
  await button(page, 'Go back').click();
  await expect(heading(page, 'Children')).toBeHidden();
  await holdStop(page);
  await expect(page.getByRole('group')).toContainText('1 of 5 days this week');
  await press(page, /Mia/, 'Log');
  await expect(text(page, /^Completed$/)).toHaveCount(1);
});

test('Acceptance 6: a session stopped at 30 % is logged as partial', async ({ device }) => {
  const { page } = await open(device, { settings: { repeatsPerWord: 4, pauseMs: 2000 } });
  await press(page, 'Start listening');
  // The session takes 28.8 s, and the hold 1.2 s.
  await playUntil(page, 28.8 * 0.3 - 1.2);
  await holdStop(page);
  await expect(text(page, /Saved in the log: \d+ s, partial/)).toBeVisible();
  expect(await page.evaluate('player.paused')).toBe(true);
  await expect(page.getByRole('group')).toContainText('0 of 5 days this week');
  await press(page, /Mia/, 'Log');
  await expect(text(page, /^Partial$/)).toHaveCount(1);
  expect((await logged(page))[0].durationSec).toBeGreaterThanOrEqual(8);
});

test('Acceptance 12: a browser cannot read the volume, so a passing hint takes the warning’s place', async ({
  device,
}) => {
  const { page } = await open(device, LONG);
  await press(page, 'Start listening');
  await expect(text(page, 'Headphones on, and keep the volume low.')).toBeVisible();
  await expect(text(page, /Headphones on/)).toBeHidden();
  expect(await page.evaluate('player.paused')).toBe(false);
  await look(page, 'listening');
});

test('a double tap starts one session, which taps, swipes and Back do not stop, and a keyboard does', async ({
  device,
}) => {
  const { page } = await open(device, LONG);
  await button(page, 'Start listening').dblclick();
  await playUntil(page, 1);
  const stop = button(page, 'Stop listening');
  await stop.tap();
  await expect(text(page, 'Hold the button to stop.')).toBeVisible();
  await stop.dblclick();
  await page.mouse.move(5, 400);
  await page.mouse.down();
  await page.mouse.move(380, 420, { steps: 5 });
  await page.mouse.up();
  await page.goBack();
  await page.goBack();
  await playUntil(page, (await page.evaluate('player.currentTime')) + 2);
  await expect(stop).toBeVisible();
  expect(await page.evaluate('played.length')).toBe(1);
  await stop.press('Enter');
  await expect(heading(page, 'Children')).toBeVisible();
  expect(await logged(page)).toHaveLength(1);
});

test('a finger held on the button stops the session, and so does a screen reader', async ({ device }) => {
  const { page } = await open(device, LONG);
  await press(page, 'Start listening');
  await playUntil(page, 1);
  const stop = button(page, 'Stop listening');
  const { x, y } = await stop.boundingBox();
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 20, y: y + 20 }] });
  await expect(stop).toBeHidden();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await press(page, 'Start listening');
  await playUntil(page, 1.5);
  await stop.dispatchEvent('click');
  await expect(heading(page, 'Children')).toBeVisible();
  expect(await logged(page)).toHaveLength(2);
});

test('the mouse breathes, unless motion is reduced', async ({ device }) => {
  for (const [reducedMotion, moves] of [
    ['no-preference', true],
    ['reduce', false],
  ]) {
    const { page } = await open(device, LONG, { reducedMotion });
    await press(page, 'Start listening');
    const body = page.getByTestId('mouse-body');
    await expect.poll(() => body.evaluate((part) => part.getAnimations().length > 0)).toBe(moves);
  }
});

test('losing a sound output pauses, and only the parent moves the sound to the speaker', async ({ device }) => {
  const { page } = await open(device, LONG);
  await press(page, 'Start listening');
  await playUntil(page, 1);
  await page.evaluate(`navigator.mediaDevices.enumerateDevices = async () => [];
    navigator.mediaDevices.dispatchEvent(new Event('devicechange'));`);
  await expect(text(page, 'Paused: headphones disconnected')).toBeVisible();
  await page.evaluate('player.play().catch(() => {})');
  await expect.poll(() => page.evaluate('[player.paused, player.muted]')).toEqual([true, true]);
  await look(page, 'listening-paused');
  await press(page, 'Resume without headphones');
  await playUntil(page, 3);
  expect(await page.evaluate('player.muted')).toBe(false);
  await expect(text(page, /Paused/)).toBeHidden();
});

test('a session cut off by closing the app is logged from its checkpoint at the next launch, once', async ({
  device,
}) => {
  const { page } = await open(device, LONG);
  await press(page, 'Start listening');
  await playUntil(page, 7);
  const [{ durationSec }] = await storedRecords(page, 'checkpoint');
  expect(durationSec).toBeGreaterThanOrEqual(6);
  const next = await page.context().newPage();
  await page.close();
  await next.goto('/');
  await expect.poll(() => logged(next)).toMatchObject([{ status: 'partial' }]);
  await expect.poll(() => storedRecords(next, 'checkpoint')).toEqual([]);
  await next.reload();
  await press(next, /Mia/, 'Log');
  await expect(text(next, /^Partial$/)).toHaveCount(1);
  expect((await logged(next))[0].durationSec).toBeGreaterThanOrEqual(durationSec);
});

for (const [fate, change] of [
  ['deleted', 'delete(path)'],
  ['damaged', 'put(new Blob([new Uint8Array(38444)]), path)'],
]) {
  test(`a ${fate} clip is named at Start, and the list needs that word again`, async ({ device }) => {
    const { page, start } = await open(device);
    await expect(button(page, 'Start listening')).toBeVisible();
    await page.evaluate(`new Promise((done) => {
      const path = 'parent/${start.lists[0].words[1].id}';
      indexedDB.open('stl-clips').onsuccess = ({ target }) => {
        target.result.transaction('clips', 'readwrite').objectStore('clips').${change}.onsuccess = () => done();
      };
    })`);
    await press(page, 'Start listening');
    await expect(text(page, /The recording of “boot” is missing or damaged/)).toBeVisible();
    await expect(button(page, 'Finish recording')).toBeVisible();
    expect(await page.evaluate('played.length')).toBe(0);
    expect(await logged(page)).toEqual([]);
  });
}
