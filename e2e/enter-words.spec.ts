import type { WordList } from '@/domain/records';
import { look } from './support/look';
import { button, field, heading, press, text } from './support/screen';
import { family, seed, storedClipPaths, storedRecords } from './support/seed';
import { expect, test } from './support/test';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
const chips = (page) => page.getByRole('list', { name: 'Words found' }).getByRole('listitem');
const copy = (page, content) => page.evaluate((copied) => navigator.clipboard.writeText(copied), content);

test('Acceptance 2: pasting "bal, boot; bed" gives three chips, and saving opens Record at "1 of 3"', async ({
  device,
}) => {
  const page = await device(CLIPBOARD);
  await seed(page, family({}));
  await press(page, 'Enter words');
  await look(page, 'enter-words-empty');
  await copy(page, 'bal, boot; bed');
  await press(page, 'Paste');
  await expect(chips(page)).toHaveText(['bal', 'boot', 'bed']);
  await button(page, 'Save').dblclick();
  await expect(text(page, '1 of 3')).toBeVisible();
  expect(await storedRecords(page, 'list')).toMatchObject([
    { words: [{ text: 'bal' }, { text: 'boot' }, { text: 'bed' }] },
  ]);
  expect(await storedRecords(page, 'unsaved-list')).toEqual([]);
});

test('corrections outlast more typing, Back and a reload', async ({ device }) => {
  const page = await device();
  await seed(page, family({}));
  await press(page, 'Enter words');
  await field(page, 'Words').fill(
    'Hi Sam,\nHere are the words:\nrabit, rope, ice cream, rug\nring road rain\nThank you!',
  );
  await expect(chips(page)).toHaveText(['rabit', 'rope', 'ice cream', 'rug', 'ring road rain']);
  await look(page, 'enter-words');
  await press(page, 'Split into 3 words', 'Remove rope', 'Undo', 'Remove rug', 'Bring back Thank you!', 'Edit rabit');
  await field(page, 'Word').fill('rabbit');
  await press(page, 'Done');
  await field(page, 'Words').press('Control+End');
  await field(page, 'Words').pressSequentially('roof');
  await field(page, 'Title').fill('R words');
  const corrected = ['rabbit', 'rope', 'ice cream', 'ring', 'road', 'rain', 'Thank you', 'roof'];
  await expect(chips(page)).toHaveText(corrected);
  await press(page, 'Back', 'Enter words');
  await expect(chips(page)).toHaveText(corrected);
  await page.reload();
  await press(page, 'Enter words');
  await expect(chips(page)).toHaveText(corrected);
  await expect(field(page, 'Title')).toHaveValue('R words');
  await expect(button(page, 'Bring back Hi Sam,')).toBeVisible();
  await press(page, 'Back', /Mia/, 'Delete child', 'Delete');
  await expect.poll(() => storedRecords(page, 'unsaved-list')).toEqual([]);
});

test('a list past a limit is refused with the cause, and its text is kept', async ({ device }) => {
  const page = await device();
  await seed(page, family({}));
  await press(page, 'Enter words', 'Save');
  await expect(text(page, 'at least one word')).toBeVisible();
  for (const [typed, cause] of [
    ['cat, '.repeat(4001), 'up to 20,000 characters'],
    [Array.from({ length: 201 }, (_, at) => `word${at}`).join(', '), 'up to 200 words. This one has 201'],
    [`cat, ${'w'.repeat(61)}`, 'up to 60 characters'],
  ]) {
    await field(page, 'Words').fill(typed);
    await press(page, 'Save');
    await expect(text(page, cause).first()).toBeVisible();
    await expect(field(page, 'Words')).toHaveValue(typed);
  }
  await look(page, 'enter-words-limit');
  expect(await storedRecords(page, 'list')).toEqual([]);
});

test('Paste says when it is refused, or there is nothing to paste', async ({ device }) => {
  const page = await device({ permissions: [] });
  await seed(page, family({}));
  await press(page, 'Enter words', 'Paste');
  await expect(text(page, 'Pasting was not allowed')).toBeVisible();
  await page.context().grantPermissions(CLIPBOARD.permissions);
  await copy(page, ' ');
  await press(page, 'Paste');
  await expect(text(page, 'nothing to paste')).toBeVisible();
});

test('an edit keeps the clips of unchanged words, and warns before it drops one', async ({ device }) => {
  const page = await device();
  const start = family({ words: ['cat', 'key', 'Hi, Sam'] });
  await seed(page, start);
  await press(page, /Mia/, 'Lists', /This week/, 'Edit words');
  await expect(chips(page)).toHaveText(['cat', 'key', 'Hi, Sam']);
  await field(page, 'Title').fill('K words');
  await press(page, 'Save');
  await expect(heading(page, 'Lists')).toBeVisible();
  await press(page, /K words/, 'Edit words', 'Edit key');
  await field(page, 'Word').fill('kite');
  await press(page, 'Done');
  await expect(text(page, 'Saving deletes 1 recording. A changed word needs recording again.')).toBeVisible();
  await look(page, 'edit-words');
  await press(page, 'Save');
  await expect(text(page, '2 of 3')).toBeVisible();
  const [{ words }] = await storedRecords<WordList>(page, 'list');
  expect(words.map((word) => word.text)).toEqual(['cat', 'kite', 'Hi, Sam']);
  const [cat, , greeting] = start.lists[0].words;
  expect((await storedClipPaths(page)).sort()).toEqual([`parent/${cat.id}`, `parent/${greeting.id}`].sort());
});
