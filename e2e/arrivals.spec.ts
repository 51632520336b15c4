import { signInTherapist, toneClip } from '@server/testing/callers';
import { linkWithCode, returnToApp, typeCode } from './support/link';
import { look } from './support/look';
import { button, field, heading, press, text } from './support/screen';
import { family, seed, storedClipPaths, storedRecords } from './support/seed';
import { expect, test } from './support/test';

const WORDS = ['cat', 'key', 'cup', 'cow', 'kite', 'coat'];
const card = (page) => page.getByRole('group', { name: 'Mia' });
const titles = async (page) => (await storedRecords(page, 'list')).map(({ title }) => title).sort();

/** A linked family on Children, whose own list is active. */
async function linked({ device, server }, own = {}) {
  const therapist = await signInTherapist(server);
  const child = await therapist.addChild('M.K.', { repeatsPerWord: 2 });
  const page = await device();
  await seed(page, family({ title: 'Our own', words: ['bal'], ...own }));
  await linkWithCode(page, child.code);
  await press(page, 'Done', 'Back');
  const send = async (title, words = WORDS) => {
    const list = await therapist.publish(title, words);
    await therapist.assign(child.id, list.id);
    return list;
  };
  return { therapist, child, page, send };
}

test('Acceptance 9: the sixth code is refused even when right, with the time left, also after a restart', async ({
  device,
  server,
}) => {
  const child = await (await signInTherapist(server)).addChild('M.K.');
  const page = await device();
  await seed(page, family({}));
  await linkWithCode(page, 'AB0-DEF');
  await expect(text(page, 'Codes never contain “0”')).toBeVisible();
  await look(page, 'link-therapist');
  for (const digit of '23456') {
    await typeCode(page, `AAAAA${digit}`);
    await expect(page.getByRole('alert')).toContainText(/code/i);
  }
  expect(server.requests.filter(({ url }) => url === '/link')).toHaveLength(5);
  await typeCode(page, child.code);
  await expect(text(page, /locked\. Try again in (10:00|9:\d\d)/)).toBeVisible();
  await page.reload();
  await press(page, /Mia/, /Link therapist/);
  await expect(text(page, /locked\. Try again in (10:00|9:\d\d)/)).toBeVisible();
  await expect(button(page, 'Link')).toBeDisabled();
  await look(page, 'link-locked');

  server.advanceClock(600_000);
  await page.clock.setSystemTime(Date.now() + 600_000);
  await typeCode(page, child.code);
  await expect(text(page, 'Linked to M.K.')).toBeVisible();
});

test('a code entered offline waits, never reads as linked, and links by itself later', async ({ device, server }) => {
  const child = await (await signInTherapist(server)).addChild('M.K.');
  const page = await device();
  await seed(page, family({}));
  await heading(page, 'Children').waitFor();
  await page.context().setOffline(true);
  await linkWithCode(page, child.code);
  await expect(text(page, /waiting.*Will sync when online/)).toBeVisible();
  await typeCode(page, 'AAAAAA');
  await expect(text(page, /waiting.*Will sync when online/)).toHaveCount(2);
  await expect(page.getByText(/Linked to/)).toHaveCount(0);
  await look(page, 'link-waiting');
  await page.context().setOffline(false);
  await expect(text(page, 'Linked to M.K.')).toBeVisible();
  await expect(text(page, 'AAAAAA: That code did not work')).toBeVisible();
  await look(page, 'linked');
});

for (const [trouble, interference] of Object.entries({
  'a download cut short': { path: '/audio', cutShort: true },
  'a download of the wrong bytes': { path: '/audio', rewrite: () => Buffer.from(toneClip(0.4, 900)) },
  'a slow server': { path: '/audio', delayMs: 4000 },
  'a refusing server': { path: '/audio', status: 429 },
})) {
  test(`after ${trouble} the right list is there once, and the last one plays until then`, async ({
    device,
    server,
  }) => {
    const { page, send } = await linked({ device, server });
    await send('Week 2');
    const lift = server.interfere(interference);
    await returnToApp(page);
    await expect(card(page)).toContainText(/Our own.*Downloading “Week 2”: 0 of 6.*Start listening/);
    lift();
    await expect(card(page)).toContainText('Week 2 · 6 words');
    await expect(text(page, 'New words for Mia')).toBeVisible();
    expect(await titles(page)).toEqual(['Our own', 'Week 2']);
    expect(await storedClipPaths(page)).toHaveLength(7);
  });
}

test('closing the app in mid-download keeps what had arrived, and the rest follows', async ({ device, server }) => {
  const { page, send } = await linked({ device, server });
  const list = await send('Week 2');
  const lift = server.interfere({ path: `/audio/${list.words[5].audioFileId}`, status: 500 });
  await returnToApp(page);
  await expect(card(page)).toContainText('5 of 6');
  await expect(text(page, 'Will sync when online')).toBeVisible();
  await look(page, 'children-downloading');
  await page.goto('about:blank');
  lift();
  server.requests.length = 0;
  await page.goto('/');
  await expect(card(page)).toContainText('Week 2 · 6 words');
  expect(server.requests.filter(({ url }) => url.startsWith('/audio'))).toHaveLength(1);
});

test('an older list that is newly assigned arrives, and an archived one stays archived', async ({ device, server }) => {
  const { page, send, therapist, child } = await linked({ device, server });
  const older = await therapist.publish('Older', ['sun']);
  const backup = await server.backup();
  const list = await send('Week 2');
  await returnToApp(page);
  await expect(card(page)).toContainText('Week 2 · 6 words');
  await press(page, /^Mia/, 'Lists', /Week 2/, 'Archive', 'Back', 'Back');

  // A restored server sends everything again.
  await server.restore(backup);
  await therapist.assign(child.id, older.id);
  const words = await Promise.all(WORDS.map((word) => therapist.record(word)));
  await therapist.call(`PUT /lists/${list.id}`, { ...list, words });
  await therapist.assign(child.id, list.id);
  await returnToApp(page);
  await expect(card(page)).toContainText('Older · 1 word');
  const stored = await storedRecords(page, 'list');
  expect(stored.filter(({ title }) => title === 'Week 2').map(({ status }) => status)).toEqual(['archived']);
});

test("the parent's own settings come back only on the server's word, and the lists stay", async ({
  device,
  server,
}) => {
  const { page, send, therapist, child } = await linked({ device, server }, { settings: { repeatsPerWord: 5 } });
  await send('Week 2');
  await returnToApp(page);
  await expect(card(page)).toContainText('Week 2 · 6 words');
  const lift = server.interfere({ path: '/lists/since', status: 500 });
  await therapist.call(`POST /children/${child.id}/unlink`, { requestId: crypto.randomUUID() });
  await page.reload();
  await expect(text(page, 'Will sync when online')).toBeVisible();
  await press(page, /^Mia/);
  await expect(text(page, '2 times')).toBeVisible();
  lift();
  await returnToApp(page);
  await expect(text(page, '5 times')).toBeVisible();
  await expect(text(page, /Linked to/)).toHaveCount(0);
  await expect(heading(page, 'Week 2')).toBeVisible();
  await expect(button(page, 'Start listening')).toBeVisible();
});

for (const [how, presses] of Object.entries({
  unlinks: [/^Mia/, /Link therapist/, 'Unlink', 'Unlink'],
  'deletes the child': [/^Mia/, 'Delete child', 'Delete'],
})) {
  test(`when the parent ${how}, the therapist no longer sees a linked family`, async ({ device, server }) => {
    const { page, therapist } = await linked({ device, server });
    const linkedAt = async () => (await therapist.call('GET /children')).body.children[0].linkedAt;
    expect(await linkedAt()).not.toBeNull();
    await press(page, ...presses);
    await expect.poll(linkedAt).toBeNull();
    await expect.poll(() => storedRecords(page, 'feed')).toEqual([]);
  });
}

test('a list code brings that one list, twice is once, and it links nothing', async ({ device, server }) => {
  const therapist = await signInTherapist(server);
  const code = await therapist.listCode((await therapist.publish('One-off', WORDS)).id);
  const page = await device();
  await seed(page, family({}));
  for (let times = 0; times < 2; times++) {
    await linkWithCode(page, code.toLowerCase().replace(/.../, '$& - '));
    await expect(text(page, "“One-off” is in Mia's lists.")).toBeVisible();
    await press(page, 'Done');
    await expect(button(page, 'Start listening')).toBeVisible();
    await expect(button(page, 'Days a week: more')).toBeVisible();
    await press(page, 'Back');
  }
  await expect.poll(() => storedRecords(page, 'feed')).toEqual([]);
  expect(await titles(page)).toEqual(['One-off']);
});

test('a list that can no longer be downloaded says so', async ({ device, server }) => {
  const { page, send, therapist, child } = await linked({ device, server });
  await send('Week 2');
  const lift = server.interfere({ path: '/audio', status: 500 });
  await returnToApp(page);
  await expect(card(page)).toContainText('0 of 6');
  await therapist.call(`DELETE /children/${child.id}`);
  lift();
  await expect(card(page)).toContainText(/Our own.*can no longer be downloaded/);
});

test('a denied camera leaves typing', async ({ device }) => {
  const page = await device({ deny: true });
  await seed(page, family({}));
  await press(page, /Mia/, /Link therapist/, 'Scan QR code');
  await expect(page.getByRole('dialog')).toContainText(/camera/i);
  await press(page, 'Close');
  await expect(field(page, 'Six-character code')).toBeEditable();
});
