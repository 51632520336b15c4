// device-1.0.json is what version 1.0 stored on one device. Never edit it: every later version must open it whole.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { playedTrack, watchPlayback } from './support/listening';
import { button, field, press, text } from './support/screen';
import { restoreDevice, storedClipPaths } from './support/seed';
import { expect, test } from './support/test';
import { openTab } from './support/therapist';

const saved = JSON.parse(readFileSync(join(__dirname, 'fixtures/device-1.0.json'), 'utf8'));

test('a device saved by version 1.0 opens whole', async ({ device, server }) => {
  // This server never knew the device, and must not be the one to tell it anything.
  server.interfere({ status: 500 });
  const page = await device();
  await watchPlayback(page);
  await restoreDevice(page, saved);
  await expect(page.getByRole('group')).toHaveText([
    /Mia.*Our words · 2 words.*of 5 days.*Start listening/,
    /Noah.*From the therapist · 1 word.*of 4 days.*Start listening/,
  ]);
  await press(page, /^Noah/);
  await expect(text(page, 'Linked to N.')).toBeVisible();
  await press(page, 'Back', /^Mia/);
  await expect(text(page, 'bal, paté')).toBeVisible();
  await expect(button(page, /^Reminders/)).toContainText('Mon at 17:00');
  await press(page, 'Log');
  await expect(text(page, /^(Completed|Partial)$/)).toHaveText(['Partial', 'Completed']);
  await press(page, 'Back', 'Lists', 'New list');
  await expect(field(page, 'Words')).toHaveValue('half, typed');
  await press(page, 'Back', 'Back', 'Back', 'Settings', /Family devices/);
  await expect(text(page, /This device is linked/)).toBeVisible();

  await press(page, 'Back');
  await page.getByRole('radio', { name: 'Speech therapist' }).click();
  await expect(button(page, /^From the therapist/)).toBeVisible();
  await expect(button(page, /^\/s\/ at the start/)).toContainText('sun, sock');
  await openTab(page, 'Library');
  await expect(text(page, /^sun$/).first()).toBeVisible();
  await openTab(page, 'Children');
  await expect(button(page, /^N\./)).toBeVisible();

  await press(page, 'Settings');
  await page.getByRole('radio', { name: 'Parent' }).click();
  await press(page, /^Mia/, 'Start listening');
  const { samples, sampleRate } = await playedTrack(page);
  expect(samples.length / sampleRate).toBeCloseTo(2 * 4 * 2.15);
  expect(await storedClipPaths(page)).toHaveLength(Object.keys(saved.clips).length);
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('stl-aside')))).toEqual([]);
});
