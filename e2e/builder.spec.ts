import { signInTherapist } from '@server/testing/callers';
import { playedTrack, watchPlayback } from './support/listening';
import { look } from './support/look';
import { button, field, heading, press, sheet, text } from './support/screen';
import { seed } from './support/seed';
import { expect, test } from './support/test';
import { onServer, openAsTherapist, openTab, recordWords, signInAs } from './support/therapist';
import { recordWord, VOICE } from './support/voice';

const K_WORDS = 'cat key cup cow kite coat cake corn car comb cap king kiss cook'.split(' ');
const EMAIL = `Hi Sam,

Here are this week's words:
1. CAT
2. key
3. knee
4. kiten
5. cow

Kind regards,
Alex`;

const tick = (page, word) => page.getByRole('checkbox', { name: new RegExp(`^${word} /`) });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const published = async (therapist) =>
  (await onServer(therapist, 'lists')).filter(({ status }) => status === 'published');
const textsOf = (list) => list?.words.map((word) => word.text);

async function openBuilder({ device, server }, words = K_WORDS, options = {}) {
  const therapist = await signInTherapist(server);
  await recordWords(therapist, words);
  const page = await device(options);
  await watchPlayback(page);
  await openAsTherapist(page, therapist);
  await press(page, 'New list');
  return { therapist, page };
}

/** From first launch, through the real sign-in. */
async function signInAfresh(page, server, therapist) {
  await seed(page);
  await press(page, "I'm a speech therapist");
  await signInAs(page, server, therapist.email);
  await expect(heading(page, 'Lists')).toBeVisible();
}

const countTaps = (page) => page.evaluate("window.taps = 0; addEventListener('pointerup', () => taps++, true)");

test('by sound: from sign-in to a published list of 12 recorded words in five taps', async ({ device, server }) => {
  const therapist = await signInTherapist(server);
  await recordWords(therapist, K_WORDS);
  const page = await device();
  await signInAfresh(page, server, therapist);
  await countTaps(page);
  await press(page, 'New list');
  await look(page, 'builder-sounds');
  await press(page, /^k: .*14\srecorded/);
  await look(page, 'builder-tick');
  await press(page, 'Pick for me');
  await expect(text(page, /^12 words$/)).toBeVisible();
  await look(page, 'builder-picked');
  await press(page, 'Send', 'Publish without sending');
  expect(await page.evaluate('taps')).toBe(5);
  await expect(heading(page, 'Published')).toBeVisible();
  await expect
    .poll(() => published(therapist))
    .toMatchObject([{ title: '/k/ at the start', target: { sound: 'k', position: 'initial' } }]);
  const words = textsOf((await published(therapist))[0]);
  expect(words).toHaveLength(12);
  expect(K_WORDS).toEqual(expect.arrayContaining(words));
});

test('by typing: from sign-in to a published list, offline half-way and through a killed app', async ({
  device,
  server,
}) => {
  const therapist = await signInTherapist(server);
  await recordWords(therapist, ['cat', 'key', 'kitten']);
  const page = await device({ microphone: VOICE, serviceWorkers: 'allow' });
  await signInAfresh(page, server, therapist);
  await press(page, 'New list');
  await choose(page, 'Type the list');
  await look(page, 'builder-type-empty');
  await field(page, 'Words').fill(EMAIL);
  await expect(heading(page, 'Target: /k/ at the start')).toBeVisible();
  await expect(text(page, 'knee starts with /n/')).toBeVisible();
  await expect(text(page, '2 of 5 recorded')).toBeVisible();
  await look(page, 'builder-typed');

  await page.evaluate('navigator.serviceWorker.ready');
  await page.context().setOffline(true);
  await press(page, 'Use “kitten”, already recorded');
  await expect(text(page, 'Will sync when online')).toBeVisible();
  await page.reload();
  await press(page, /^\/k\/ at the start/);
  await choose(page, 'Type the list');
  await expect(field(page, 'Words')).toHaveValue('CAT\nkey\nknee\nkitten\ncow\n');
  await expect(button(page, /Bring back Hi Sam/)).toBeVisible();
  await press(page, 'Record 2 now');
  await recordWord(page);
  await recordWord(page);
  await press(page, 'Send', 'Publish without sending');
  expect(await published(therapist)).toEqual([]);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await published(therapist)).map(textsOf))
    .toEqual([['cat', 'key', 'knee', 'kitten', 'cow']]);
  expect((await onServer(therapist, 'words')).map((word) => word.text).sort()).toEqual([
    'cat',
    'cow',
    'key',
    'kitten',
    'knee',
  ]);
});

test('both ways edit one draft, a tick moves no row, and a removal can be undone', async ({ device, server }) => {
  const { page, therapist } = await openBuilder({ device, server });
  await press(page, /^k: /);
  await expect(tick(page, 'cow')).toBeVisible();
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  const before = await tick(page, 'cow').boundingBox();
  await tick(page, 'cow').click();
  await tick(page, 'key').click();
  await page.mouse.move(0, 0);
  await expect.poll(() => tick(page, 'cow').boundingBox()).toEqual(before);
  await choose(page, 'Type the list');
  await field(page, 'Words').fill(`${await field(page, 'Words').inputValue()}cup, Kiki`);
  await press(page, 'Remove key', 'Undo');
  await expect(field(page, 'Words')).toHaveValue('cow\nkey\ncup\nKiki\n');
  await choose(page, 'Tick words');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/^cow/, /^key/, /^cup/, /^Kiki.*Record.now/]);
  await field(page, 'Search or add a word').fill('ca');
  await expect(button(page, 'Add “ca”')).toBeVisible();
  await field(page, 'Search or add a word').press('Enter');
  await field(page, 'Search or add a word').fill('kazoodle');
  await press(page, 'Add “kazoodle”');
  await expect(tick(page, 'kazoodle')).toContainText('a guess');
  await press(page, 'Title and options', /^Title/);
  await field(page, 'Title').fill('Week 3');
  await press(page, 'Save', 'Back');
  await expect
    .poll(async () => (await onServer(therapist, 'lists')).map((list) => [list.title, ...textsOf(list)]))
    .toEqual([['Week 3', 'cow', 'key', 'cup', 'Kiki', 'kazoodle']]);
});

test('filters narrow the words and name the cause of a shortage, and Pick for me offers others', async ({
  device,
  server,
}) => {
  const { page } = await openBuilder({ device, server }, ['cat', 'key', 'kite', 'cow']);
  await press(page, /^k: /, 'Filters');
  for (const name of ['Leave out t', 'Leave out d'])
    await sheet(page).getByRole('checkbox', { name, exact: true }).click();
  await look(page, 'builder-filters');
  await press(page, /^Show \d+ words/);
  const picked = async () => {
    await press(page, 'Pick for me');
    await choose(page, 'Type the list');
    const words = (await field(page, 'Words').inputValue()).trim().split('\n');
    await choose(page, 'Tick words');
    return words;
  };
  const [first, second] = [await picked(), await picked()];
  expect(first.slice(0, 2).sort()).toEqual(['cow', 'key']);
  expect(new Set([...first, ...second]).size).toBe(24);
  expect([...first, ...second].filter((word) => /[td]/.test(word.replace(/tch|th|dge/, '')))).toEqual([]);

  await press(page, 'Filters (1)');
  await sheet(page).getByRole('switch').click();
  await press(page, 'Show 2 words');
  await expect(text(page, /“Recorded only” hides \d+ words/)).toBeVisible();
  await look(page, 'builder-few');
  await press(page, /^Show \d+ words/);
  await expect(button(page, 'Filters (1)')).toBeVisible();
});

test('a corrected pronunciation sticks, and Dutch is judged by its sounds', async ({ device, server }) => {
  const { page, therapist } = await openBuilder({ device, server }, []);
  await choose(page, 'Type the list');
  await field(page, 'Words').fill('wind');
  await press(page, /^wind \//);
  await choose(page, '/waɪnd/');
  await press(page, 'Save');
  await expect
    .poll(() => onServer(therapist, 'words'))
    .toMatchObject([{ sounds: ['w', 'aɪ', 'n', 'd'], soundsFrom: 'therapist' }]);
  await expect(button(page, /^wind \/waɪnd\//)).toBeVisible();

  await press(page, 'Title and options');
  await look(page, 'builder-options');
  await choose(page, 'Dutch');
  await press(page, 'Close');
  await field(page, 'Words').fill('het bed, voet, de hond, kat, bal');
  await expect(heading(page, 'Target: /t/ at the end')).toBeVisible();
  await expect(text(page, 'bal ends in /l/')).toBeVisible();
});

test("from a child's page: the last target, the words already had, that child's length, sent in four taps", async ({
  device,
  server,
}) => {
  const therapist = await signInTherapist(server);
  const words = await recordWords(therapist, [...K_WORDS, 'duck']);
  const child = await therapist.addChild('M.K.', { sessionMaxMin: 1, pauseMs: 1500 });
  const last = {
    title: 'Last week',
    language: 'en-US',
    target: { sound: 'k', position: 'initial' },
    status: 'published',
  };
  const lastId = crypto.randomUUID();
  await therapist.call(`PUT /lists/${lastId}`, {
    ...last,
    words: words.slice(0, 2),
    updatedAt: new Date().toISOString(),
  });
  await therapist.assign(child.id, lastId);
  const page = await device();
  await watchPlayback(page);
  await openAsTherapist(page, therapist);
  await openTab(page, 'Children');
  await press(page, /^M\.K\./);

  await countTaps(page);
  await press(page, 'New list');
  await expect(tick(page, 'key')).toContainText('had before');
  await press(page, 'Pick for me');
  await expect(text(page, 'The 1-minute cap cuts this short (1 min 8 s in full)')).toBeVisible();
  await look(page, 'builder-for-child');
  await press(page, 'Send', 'Send to M.K.');
  expect(await page.evaluate('taps')).toBe(4);
  await expect.poll(async () => (await onServer(therapist, 'children'))[0].assignedListIds).toHaveLength(2);
  const sent = textsOf((await published(therapist)).find(({ id }) => id !== lastId));
  expect(sent.sort()).toEqual(K_WORDS.slice(2).sort());
});

test('the preview plays the words with their pauses, and stops', async ({ device, server }) => {
  const { page } = await openBuilder({ device, server });
  await choose(page, 'Type the list');
  await field(page, 'Words').fill('cat, key, cup');
  await expect(text(page, '22 s')).toBeVisible();
  await press(page, 'Preview');
  const { samples, sampleRate } = await playedTrack(page);
  expect(samples.length / sampleRate).toBeCloseTo(3 * (0.4 + 2), 1);
  await press(page, 'Stop preview');
  expect(await page.evaluate('player.paused')).toBe(true);
});

test('a list past the limit keeps its text, and cannot be sent', async ({ device, server }) => {
  const { page } = await openBuilder({ device, server }, ['cat']);
  await choose(page, 'Type the list');
  const typed = `cat\n${'k'.repeat(61)}`;
  await field(page, 'Words').fill(typed);
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(text(page, 'Draft saved')).toBeVisible();
  await page.reload();
  await press(page, /^cat/);
  await expect(field(page, 'Words')).toHaveValue(typed);
});

test('looking around saves no draft, and double taps make one list', async ({ device, server }) => {
  const { page, therapist } = await openBuilder({ device, server });
  await press(page, /^k: /, 'Back');
  await expect(heading(page, 'Make your first list')).toBeVisible();
  for (const name of ['New list', /^k: /, 'Pick for me', 'Send']) await button(page, name).dblclick({ delay: 30 });
  await button(sheet(page), 'Publish without sending').dblclick({ delay: 30 });
  await expect(heading(page, 'Published')).toBeVisible();
  await expect.poll(() => onServer(therapist, 'lists')).toMatchObject([{ status: 'published' }]);
});
