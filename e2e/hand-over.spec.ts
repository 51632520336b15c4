import { signInTherapist } from '@server/testing/callers';
import { cameraShowing } from './support/camera';
import { linkWithCode, returnToApp } from './support/link';
import { holdStop, playedTrack, playUntil, watchPlayback } from './support/listening';
import { button, field, heading, press, text } from './support/screen';
import { family, seed, storedClipPaths, storedRecords } from './support/seed';
import { expect, test } from './support/test';
import { openAsTherapist, openTab, recordWords } from './support/therapist';
import { recordWord, VOICE } from './support/voice';

/** A therapist's device on the page of a new child. */
async function therapistWithChild({ device, server }) {
  const account = await signInTherapist(server);
  await recordWords(account, ['sun', 'sock']);
  const page = await device({ microphone: VOICE });
  await openAsTherapist(page, account);
  await openTab(page, 'Children');
  await press(page, 'Add child');
  await field(page, 'Label').fill('M.K.');
  await field(page, 'Label').press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  if (!(await heading(page, 'M.K.').isVisible())) await press(page, /^M\.K\./);
  return page;
}

async function send(therapist, words) {
  await press(therapist, 'New list');
  await therapist.getByRole('radio', { name: 'Type the list' }).click();
  await field(therapist, 'Words').fill(words);
}

test("Acceptance 7: a family scans the therapist's QR code, and a sent list arrives recorded and plays offline", async ({
  device,
  server,
}, testInfo) => {
  const therapist = await therapistWithChild({ device, server });
  await press(therapist, /^Hand over/);
  const picture = await therapist.getByRole('img', { name: 'QR code' }).screenshot();
  const parent = await device({
    camera: await cameraShowing(therapist, picture, testInfo.outputPath('qr.y4m')),
    serviceWorkers: 'allow',
  });
  await watchPlayback(parent);
  await seed(parent, family({}));
  await press(parent, /Mia/, /Link therapist/, 'Scan QR code');
  await expect(text(parent, 'Linked to M.K.')).toBeVisible();
  await expect(text(therapist, /Family linked/)).toBeVisible();
  await press(parent, 'Done', 'Back');
  await parent.evaluate('navigator.serviceWorker.ready');
  await parent.context().setOffline(true);

  await press(therapist, 'Back');
  await send(therapist, 'sun, sock, socks');
  await press(therapist, 'Record 1 now');
  await recordWord(therapist);
  if (await button(therapist, 'Done').isVisible()) await press(therapist, 'Done');
  await press(therapist, 'Send', 'Send to M.K.');
  await expect.poll(() => server.requests.some(({ url }) => /^\/children\/.*\/lists\//.test(url))).toBe(true);

  await parent.context().setOffline(false);
  await expect(parent.getByRole('group', { name: 'Mia' })).toContainText(
    /\/s\/ at the start · 3 words.*Start listening/,
  );
  await parent.context().setOffline(true);
  await parent.reload();
  await press(parent, 'Start listening');
  const { samples, sampleRate } = await playedTrack(parent);
  expect(samples.length / sampleRate).toBeGreaterThan(9 * 2.4);
  await playUntil(parent, 1.5);
  await holdStop(parent);
  await expect.poll(() => storedRecords(parent, 'session')).toHaveLength(1);
});

test("Acceptance 8: a typed code links, and the therapist's settings show read-only", async ({ device, server }) => {
  const therapist = await therapistWithChild({ device, server });
  await press(therapist, 'Days a week: less', 'Each word plays: more', /^Hand over/);
  const code = await therapist.getByTestId('code').textContent();
  const parent = await device();
  await seed(parent, family({}));
  await linkWithCode(parent, code);
  await expect(text(parent, 'Linked to M.K.')).toBeVisible();
  await press(parent, 'Done');
  await expect(async () => {
    await returnToApp(parent);
    await expect(text(parent, /^4 times$/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await expect(text(parent, /^4 days$/)).toBeVisible();
  await expect(button(parent, /: (more|less)$/)).toHaveCount(0);
});

test("no request carries a parent's recording, words or child's name", async ({ device, server }) => {
  const therapist = await signInTherapist(server);
  const child = await therapist.addChild('M.K.');
  await therapist.assign(child.id, (await therapist.publish('Sent', ['sun'])).id);
  const parent = await device({ microphone: VOICE });
  await seed(parent, family({ name: 'Wilhelmina', words: ['zebrafish'], clip: () => undefined }));
  server.requests.length = 0;
  await press(parent, 'Finish recording');
  await recordWord(parent);
  await press(parent, 'Done');
  await linkWithCode(parent, child.code, 'Wilhelmina');
  await expect.poll(() => storedClipPaths(parent)).toHaveLength(2);
  await press(parent, 'Done', 'Delete child', 'Delete');
  await expect.poll(() => server.requests.some(({ method }) => method === 'DELETE')).toBe(true);

  const traffic = server.requests.map(
    ({ url, headers, body }) => url + JSON.stringify(headers) + Buffer.from(body ?? '').toString('latin1'),
  );
  expect(traffic.join()).toContain(child.code);
  expect(traffic.join()).not.toMatch(/Wilhelmina|zebrafish|RIFF|UklGR/i);
  // Far too little for even a compressed word.
  expect(server.requests.reduce((bytes, { body }) => bytes + (body?.length ?? 0), 0)).toBeLessThan(300);
});

test('a list that arrives in mid-session waits for its end', async ({ device, server }) => {
  const therapist = await signInTherapist(server);
  const child = await therapist.addChild('M.K.', { repeatsPerWord: 5, pauseMs: 5000 });
  const parent = await device();
  await watchPlayback(parent);
  const start = family({ words: ['bal', 'boot', 'bed'] });
  await seed(parent, start);
  await linkWithCode(parent, child.code);
  await press(parent, 'Done', 'Back', 'Start listening');
  await therapist.assign(child.id, (await therapist.publish('Week 2', ['sun'])).id);
  await returnToApp(parent);
  await expect.poll(() => storedClipPaths(parent)).toHaveLength(4);
  await playUntil(parent, (await parent.evaluate('player.currentTime')) + 1);
  expect(await storedRecords(parent, 'child')).toMatchObject([{ activeListId: start.lists[0].id }]);
  await holdStop(parent);
  await expect(parent.getByRole('group', { name: 'Mia' })).toContainText('Week 2 · 1 word');
});
