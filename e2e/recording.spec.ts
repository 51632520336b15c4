import type { Page } from '@playwright/test';
import { readWav } from '@contract/wav';
import { toneClip } from '@server/testing/callers';
import { look } from './support/look';
import { button, heading, press, text } from './support/screen';
import { family, seed, storedClipPaths, storedRecords } from './support/seed';
import { expect, test } from './support/test';
import { hearWord, recordWord, VOICE } from './support/voice';

async function openRecord(page: Page, words = ['bal', 'boot', 'bed']) {
  await seed(page, family({ words, clip: () => undefined }));
  await press(page, 'Finish recording');
  await expect(text(page, `1 of ${words.length}`)).toBeVisible();
}

async function storedClips(page: Page) {
  const clips: number[][] = await page.evaluate(`new Promise((done) => {
    indexedDB.open('stl-clips').onsuccess = ({ target }) => {
      target.result.transaction('clips').objectStore('clips').getAll().onsuccess = (read) =>
        done(Promise.all(read.target.result.map(async (blob) => [...new Uint8Array(await blob.arrayBuffer())])));
    };
  })`);
  return clips.map((bytes) => readWav(Uint8Array.from(bytes)));
}

test('Acceptance 3: each recorded word brings up the next, and the last makes the list ready', async ({ device }) => {
  const page = await device({ microphone: VOICE });
  await openRecord(page);
  await recordWord(page);
  await expect(heading(page, 'boot')).toBeVisible();
  await expect(text(page, '2 of 3')).toBeVisible();
  await look(page, 'record');
  await press(page, 'Replay bal');
  await recordWord(page);
  await recordWord(page);
  await expect(text(page, 'Every word is recorded')).toBeVisible();
  await look(page, 'record-done');
  expect(await storedRecords(page, 'list')).toMatchObject([{ status: 'ready' }]);
  await press(page, 'Done');
  await expect(button(page, 'Start listening')).toBeVisible();
});

test('Acceptance 4: a denied microphone is explained, with the way to allow it', async ({ device }) => {
  const page = await device({ deny: true });
  await openRecord(page);
  await expect(page.getByRole('alert')).toContainText(/Microphone access is turned off.*site settings/);
  await look(page, 'record-denied');
  await press(page, 'Try again', 'Start recording');
  await expect(page.getByRole('alert')).toContainText('Microphone access is turned off');
});

test('hands-free records a run of words with two taps, offline, as trimmed and levelled clips', async ({ device }) => {
  const page = await device({ microphone: VOICE });
  await seed(page, family({ words: ['bal', 'boot', 'bed'], clip: () => undefined }));
  await expect(button(page, 'Finish recording')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Finish recording');
  await page.getByRole('switch', { name: /Hands-free/ }).click();
  await expect(page.getByRole('switch', { name: /Hands-free/ })).toBeChecked();
  await press(page, 'Start recording');
  await expect(text(page, 'Every word is recorded')).toBeVisible({ timeout: 60_000 });
  const clips = await storedClips(page);
  expect(clips).toHaveLength(3);
  for (const { sampleRate, samples } of clips) {
    const level = 10 * Math.log10(samples.reduce((sum, x) => sum + x * x, 0) / samples.length / 32768 ** 2);
    expect(sampleRate).toBe(48000);
    expect(samples.length / sampleRate).toBeLessThan(1.2);
    expect(Math.abs(level + 23)).toBeLessThan(4);
  }
});

test('a double tap loses nothing, and closing the app in mid-recording keeps finished words', async ({ device }) => {
  const page = await device({ microphone: VOICE });
  await openRecord(page);
  await recordWord(page);
  await button(page, 'Start recording').dblclick();
  await hearWord(page);
  await page.reload();
  await press(page, 'Finish recording');
  await expect(text(page, '2 of 3')).toBeVisible();
  expect(await storedClipPaths(page)).toHaveLength(1);
});

test('on a full device the take waits, and is saved once there is room', async ({ device }) => {
  const page = await device({ microphone: VOICE });
  await openRecord(page);
  await page.evaluate(`{
    window.realPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => { throw new DOMException('Full', 'QuotaExceededError'); };
  }`);
  await press(page, 'Start recording');
  await expect(text(page, 'The device may be full')).toBeVisible();
  await press(page, 'Back', 'Stay');
  await page.evaluate('void (IDBObjectStore.prototype.put = window.realPut)');
  await press(page, 'Save again');
  await expect(heading(page, 'boot')).toBeVisible();
  expect(await storedClipPaths(page)).toHaveLength(1);
});

test("a family device's list is recorded here, and any word can be replayed and redone", async ({ device }) => {
  const page = await device({ microphone: VOICE });
  const words = ['bal', 'kindercarnavalsoptocht in de stad'];
  const made = family({ words, clip: (_, at) => (at === 0 ? toneClip(3) : undefined) });
  made.lists[0]!.updatedBy = `other-${made.lists[0]!.updatedBy}`;
  await seed(page, made);
  await press(page, 'Record on this device');
  await expect(text(page, 'Recordings stay on the device that made them')).toBeVisible();
  await look(page, 'record-elsewhere');
  await press(page, 'All words', 'Replay bal', 'Stop bal', 'Redo bal');
  await recordWord(page);
  await expect(text(page, '2 of 2')).toBeVisible();
  const [redone, ...others] = await storedClips(page);
  expect(others).toEqual([]);
  expect(redone!.samples.length).not.toBe(3 * 48000);
});
