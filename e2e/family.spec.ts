import { randomBytes } from 'node:crypto';
import { signInTherapist } from '@server/testing/callers';
import { linkWithCode } from './support/link';
import { holdStop, playUntil, watchPlayback } from './support/listening';
import { look } from './support/look';
import { digitsOn, enterCode, openFamilyDevices, pair, showCode } from './support/pairing';
import { button, press, text } from './support/screen';
import { family, seed, storedClipPaths, storedRecords } from './support/seed';
import { expect, test } from './support/test';

const NAME = 'Wilhelmina';
const WORDS = ['caterpillar', 'kangaroo', 'cucumber'];

async function twoDevices(device, first = family({ name: NAME, words: WORDS }), second = family()) {
  const [host, joiner] = await Promise.all(
    [first, second].map(async (start) => {
      const page = await device();
      await watchPlayback(page);
      await seed(page, start);
      await openFamilyDevices(page);
      return page;
    }),
  );
  return { host, joiner };
}

const blobKinds = async (server) =>
  (await server.db.selectFrom('blobs').select('kind').orderBy('kind').execute()).map(({ kind }) => kind);
const mailboxes = (server) => server.db.selectFrom('pairings').select('code').execute();
const countOf = (page, kind) => async () => (await storedRecords(page, kind)).length;

test('Acceptance 11: a session logged on one device appears on the other, and the server holds only ciphertext', async ({
  device,
  server,
}) => {
  const { host, joiner } = await twoDevices(device);
  await pair(host, joiner);
  await press(joiner, 'Back', 'Back');
  await expect(button(joiner, 'Record on this device')).toBeVisible();
  await press(joiner, new RegExp(NAME), 'Log');

  await press(host, 'Back', 'Back', 'Start listening');
  await playUntil(host, 2);
  await holdStop(host);
  await expect(text(joiner, /^Partial$/)).toBeVisible();
  expect(await storedRecords(joiner, 'session')).toEqual(await storedRecords(host, 'session'));
  expect(await storedClipPaths(joiner)).toEqual([]);

  expect(await blobKinds(server)).toEqual(['child', 'list', 'session']);
  const traffic = server.requests.map(({ url, headers, body }) => `${url} ${JSON.stringify(headers)} ${body}`);
  const seen = [JSON.stringify(await server.backup()), ...server.logs, ...traffic].join('\n');
  const decoded = seen.match(/[A-Za-z0-9+/]{16,}/g)!.map((run) => Buffer.from(run, 'base64').toString('latin1'));
  const secret = await host.evaluate(() => Object.entries(localStorage).find(([key]) => /^stl-secret/.test(key))![1]);
  const searched = [seen, ...decoded].join('\n');
  for (const hidden of [NAME, ...WORDS, 'durationSec', secret]) expect(searched.includes(hidden), hidden).toBe(false);
});

test('two devices end with all their children, also when one is closed in mid-sync, and a deletion reaches both', async ({
  device,
  server,
}) => {
  const sessions = Array.from({ length: 600 }, () => ({ localDate: '2026-03-03' }));
  const start = [family({ name: NAME, words: WORDS, sessions }), family({ name: 'Noah' })];
  const { host, joiner } = await twoDevices(device, ...start);
  const lift = server.interfere({ method: 'PUT', path: '/sync/blobs', loseReply: true });
  await pair(host, joiner);
  await expect.poll(() => blobKinds(server)).toContain('session');
  await host.goto('/metadata.json');
  lift();
  await host.goto('/');
  await press(joiner, 'Back', 'Back');
  for (const page of [host, joiner]) await expect(page.getByRole('group')).toHaveCount(2);
  await expect.poll(countOf(joiner, 'session'), { timeout: 40_000 }).toBe(600);

  await press(joiner, new RegExp(NAME), 'Delete child', 'Delete');
  await expect(host.getByRole('group')).toHaveText([/Noah/]);
  await expect.poll(countOf(host, 'session')).toBe(0);
  expect(await storedClipPaths(host)).toEqual([]);
  await expect.poll(() => blobKinds(server)).toEqual(['child', 'deletion']);
});

test('an unlink made offline is queued, tells the other device, and leaves both free to pair again', async ({
  device,
  server,
}) => {
  const { host, joiner } = await twoDevices(device);
  await pair(host, joiner);
  await expect.poll(countOf(joiner, 'child')).toBe(1);
  await look(host, 'family-linked');
  await host.context().setOffline(true);
  await press(host, 'Unlink', 'Unlink');
  await expect(text(host, 'Will sync when online')).toBeVisible();
  await host.context().setOffline(false);
  await expect(text(joiner, /have been unlinked/).last()).toBeVisible({ timeout: 30_000 });
  await look(joiner, 'family-ended');
  expect(await blobKinds(server)).toEqual([]);
  for (const page of [host, joiner]) expect(await storedRecords(page, 'child')).toHaveLength(1);

  await pair(joiner, host);
  await expect.poll(() => blobKinds(server)).toEqual(['child', 'list']);
  expect(await server.db.selectFrom('family_groups').select('key').execute()).toHaveLength(2);
});

test('pairing fails safely when the server swaps a key, and leaving the screen burns the code', async ({
  device,
  server,
}) => {
  const { host, joiner } = await twoDevices(device);
  const swap = (name) =>
    server.interfere({
      method: 'GET',
      path: '/pairing',
      rewrite(body) {
        const state = JSON.parse(body);
        return JSON.stringify(state[name] ? { ...state, [name]: randomBytes(32).toString('base64') } : state);
      },
    });

  const lift = swap('hostKey');
  await enterCode(joiner, await showCode(host));
  await expect(text(joiner, /could not check each other/)).toBeVisible();
  await expect(text(host, /This pairing has ended/)).toBeVisible();
  lift();

  swap('joinerKey');
  await enterCode(joiner, await showCode(host));
  expect(await digitsOn(joiner)).not.toBe(await digitsOn(host));
  await look(host, 'family-digits');
  await press(joiner, 'They match');
  await press(host, 'They differ');
  await expect(text(joiner, /This pairing has ended/)).toBeVisible();

  const code = await showCode(host);
  await look(host, 'family-code');
  await press(host, 'Back');
  await expect.poll(() => mailboxes(server)).toEqual([]);
  await enterCode(joiner, code);
  await expect(joiner.getByRole('textbox')).toHaveAttribute('aria-invalid', 'true');
  expect(server.requests.filter(({ url }) => /^\/(sync|pairing\/secret)/.test(url))).toEqual([]);
});

test("a therapist's link travels, so the second device downloads the clips by itself", async ({ device, server }) => {
  const therapist = await signInTherapist(server);
  const child = await therapist.addChild('W.');
  await therapist.assign(child.id, (await therapist.publish('Week 1', WORDS)).id);
  const { host, joiner } = await twoDevices(device, family({ name: NAME }));
  await pair(host, joiner);
  for (const page of [host, joiner]) await press(page, 'Back', 'Back');
  await linkWithCode(host, child.code, NAME);
  await expect(button(joiner, 'Start listening')).toBeVisible({ timeout: 30_000 });
  expect(await storedClipPaths(joiner)).toHaveLength(WORDS.length);
  expect(await storedRecords(joiner, 'list')).toHaveLength(1);
  await press(joiner, new RegExp(NAME));
  await expect(text(joiner, /Linked to W\./)).toBeVisible();
});
