import { addDays, localDateOf, weekStartOf } from '@/domain/log/calendar';
import { look } from './support/look';
import { button, field, heading, press, sheet, text } from './support/screen';
import { family, seed, storedClipPaths, storedRecords } from './support/seed';
import { expect, test } from './support/test';

const monday = weekStartOf(localDateOf(new Date()));
const WORDS = ['cat', 'key', 'cup', 'cow', 'kite', 'ice cream'];

test('Acceptance 1: a parent adds Mia and sees one card, with no sign-in and no call to the server', async ({
  device,
  server,
}) => {
  const page = await device();
  await page.goto('/');
  await expect(text(page, /only listens.*not a treatment/)).toBeVisible();
  await press(page, "I'm a parent");
  await expect(heading(page, 'Add your first child')).toBeVisible();
  await press(page, 'Add child');
  await field(page, 'Name').fill('Mia');
  await press(page, 'Save');
  await expect(page.getByRole('group')).toHaveText([/Mia/]);
  await expect(page.getByText(/sign.in/i)).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole('group')).toHaveText([/Mia/]);
  expect(server.requests.filter(({ url }) => !/^\/$|\.\w+(\?.*)?$/.test(url))).toEqual([]);
});

test('a name must have 1 to 30 characters, and a refused one stays in the field', async ({ device }) => {
  const page = await device();
  await seed(page);
  await look(page, 'first-launch');
  await press(page, "I'm a parent");
  await look(page, 'children-empty');
  await press(page, 'Add child', 'Save');
  await expect(text(page, 'Type a name.')).toBeVisible();
  await field(page, 'Name').fill('M'.repeat(31));
  await field(page, 'Name').press('Enter');
  await expect(text(page, 'A name can have up to 30 characters.')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('M'.repeat(31));
  await look(page, 'add-child');
  await field(page, 'Name').fill(`<b>${'W'.repeat(27)}`);
  await press(page, 'Save');
  await expect(page.getByRole('group')).toContainText('<b>WWW');
  await look(page, 'children-long-name');
});

test('the card and the log count distinct completed days of this week', async ({ device }) => {
  const page = await device();
  const sessions = [
    { localDate: monday },
    { localDate: monday, localTime: '18:30' },
    { localDate: addDays(monday, 1), status: 'partial', durationSec: 40 },
    { localDate: addDays(monday, 2) },
    { localDate: addDays(monday, -1) },
  ];
  await seed(page, family({ words: WORDS, title: '/k/ at the start', sessions }, { name: 'Noah' }));
  await expect(page.getByRole('group', { name: 'Mia' })).toContainText('2 of 5 days this week');
  await expect(page.getByRole('group', { name: 'Noah' })).toContainText('0 of 5 days this week');
  await look(page, 'children');
  await press(page, /Mia/);
  await look(page, 'child-detail');
  await press(page, 'Log');
  await expect(text(page, '2 of 5 days this week')).toBeVisible();
  await expect(text(page, /^Completed$/)).toHaveCount(4);
  await expect(text(page, '17:05 · 40 s')).toBeVisible();
  await look(page, 'log');

  const downloading = page.waitForEvent('download');
  await press(page, 'Share');
  const chunks = await (await (await downloading).createReadStream()).toArray();
  const summary = Buffer.concat(chunks).toString();
  expect(summary).toMatch(/^Listening log for Mia\n[^]*: 2 of 5 days so far\n.*: 1 of 5 days\n/);
  expect(summary).toContain('17:05, 40 s, partial, /k/ at the start');
});

test('a parent renames a child, changes the settings, and archives and restores a list', async ({ device }) => {
  const page = await device();
  await seed(page, family({ words: WORDS }));
  await press(page, /Mia/, 'Rename');
  await field(page, 'Name').fill('Mila');
  await press(page, 'Save', 'Days a week: more', 'Days a week: more', 'Pause after a word: less');
  await expect(button(page, 'Days a week: more')).toBeDisabled();
  await expect(text(page, '1.5 seconds')).toBeVisible();
  await press(page, 'Lists', /This week/);
  await look(page, 'list-actions');
  await press(page, 'Archive');
  await expect(heading(page, 'Archived')).toBeVisible();
  await look(page, 'lists');
  await page.reload();
  await expect(page.getByRole('group', { name: 'Mila' })).toContainText(/No active list.*0 of 7 days/);
  await press(page, /Mila/, 'Lists', /This week/, 'Use this list');
  await expect(sheet(page)).toHaveCount(0);
  await page.goBack();
  await expect(heading(page, 'Mila')).toBeVisible();
  await expect(button(page, 'Start listening')).toBeVisible();
});

test("deleting a child asks first, then removes that child's records and clips alone", async ({ device }) => {
  const page = await device();
  const sessions = [{ localDate: '2025-03-03' }];
  const start = family({ words: WORDS, sessions, settings: {} }, { name: 'Noah', words: ['sun'], sessions });
  await seed(page, start);
  await press(page, /Mia/, 'Delete child');
  await look(page, 'delete-child');
  await press(page, 'Cancel');
  expect(await storedRecords(page, 'child')).toHaveLength(2);
  await press(page, 'Delete child', 'Delete');
  await expect(page.getByRole('group')).toHaveText([/Noah/]);
  const mentions = () =>
    page.evaluate(
      (id) => Object.keys(localStorage).filter((key) => localStorage[key].includes(id)),
      start.children[0].id,
    );
  await expect.poll(mentions).toEqual([`stl/deletion/${start.children[0].id}`]);
  expect(await storedClipPaths(page)).toEqual([`parent/${start.lists[1].words[0].id}`]);
  expect(await storedRecords(page, 'session')).toHaveLength(1);
});

test('the appearance is dark until it is changed, and the choice is kept', async ({ device }) => {
  const page = await device({ colorScheme: 'light' });
  await page.goto('/');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(20, 19, 17)');
  await press(page, "I'm a parent", 'Settings');
  await page.getByRole('radio', { name: 'System' }).click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(247, 242, 234)');
  await press(page, 'Settings');
  await look(page, 'settings');
});
