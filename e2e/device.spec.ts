import { look } from './support/look';
import { button, field, heading, press, text } from './support/screen';
import { family, fillStorage, seed, storedRecords } from './support/seed';
import { expect, test } from './support/test';

test('on a full device a save fails in words, keeps the typing, and works once there is room', async ({ device }) => {
  const page = await device();
  await seed(page, family({}));
  await press(page, 'Add child');
  const makeRoom = await fillStorage(page);
  await field(page, 'Name').fill('Noah');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(field(page, 'Name')).toHaveValue('Noah');
  await look(page, 'save-failed');
  await makeRoom();
  await press(page, 'Save');
  await expect(page.getByRole('group')).toHaveText([/Mia/, /Noah/]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('on a full device a child can still be deleted, which makes room', async ({ device }) => {
  const page = await device();
  await seed(page, family({ words: ['cat'], sessions: [{ localDate: '2026-01-05' }, { localDate: '2026-01-06' }] }));
  await press(page, /Mia/, 'Delete child');
  await fillStorage(page);
  await press(page, 'Delete');
  await expect(heading(page, 'Add your first child')).toBeVisible();
  await expect.poll(() => storedRecords(page, 'session')).toEqual([]);
  await expect.poll(() => storedRecords(page, 'deletion')).toHaveLength(1);
});

test('a corrupt record is kept aside and named, and everything else opens', async ({ device }) => {
  const page = await device();
  const start = family({ words: ['cat'] }, { name: 'Noah', words: ['sun'] });
  await seed(page, start);
  await expect(button(page, 'Start listening')).toHaveCount(2);
  await page.evaluate((id) => (localStorage[`stl/list/${id}`] = '{"v":1,"da'), start.lists[0].id);
  await page.reload();
  await expect(text(page, '1 saved item could not be read and was kept aside.')).toBeVisible();
  await expect(page.getByRole('group')).toHaveText([/Mia.*Enter words/, /Noah.*Start listening/]);
  expect(await page.evaluate(() => Object.values(localStorage).filter((value) => value === '{"v":1,"da'))).toHaveLength(
    2,
  );
});

test('two tabs take turns, and each sees what the other saved', async ({ device }) => {
  const first = await device();
  await seed(first, family({}));
  await heading(first, 'Children').waitFor();
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  const add = async (page, name) => {
    await press(page, 'Add child');
    await field(page, 'Name').fill(name);
    await press(page, 'Save');
    await expect(page.getByRole('group', { name })).toBeVisible();
  };
  await add(first, 'Noah');
  await press(second, 'Use here');
  await add(second, 'Eva');
  await expect(heading(first, 'Open in another tab')).toBeVisible();
  await second.close();
  await expect(first.getByRole('group')).toHaveText([/Mia/, /Noah/, /Eva/]);
});

test('a double tap does a thing once, and does not press what appears under the finger', async ({ device }) => {
  const page = await device();
  await seed(page);
  const twice = (name) =>
    button(page.locator('[role=dialog], body:not(:has([role=dialog]))'), name).dblclick({ delay: 30 });
  await twice("I'm a parent");
  await twice('Add child');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await field(page, 'Name').fill('Mia');
  await twice('Save');
  await expect(page.getByRole('group')).toHaveCount(1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await twice(/Mia/);
  await twice('Lists');
  await twice('Back');
  await expect(heading(page, 'Mia')).toBeVisible();
  await twice('Delete child');
  await expect(heading(page, 'Delete Mia?')).toBeVisible();
  expect(await storedRecords(page, 'child')).toHaveLength(1);
});
