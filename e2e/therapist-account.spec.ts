import { signInTherapist } from '@server/testing/callers';
import { look } from './support/look';
import { button, field, heading, press, sheet, text } from './support/screen';
import { seed, storedClipPaths } from './support/seed';
import { expect, test } from './support/test';
import { addDraft, onServer, openAsTherapist, openTab, recordWords, signInAs } from './support/therapist';

const DAY = 24 * 60 * 60 * 1000;

async function addChild(page, label) {
  await openTab(page, 'Children');
  await press(page, 'Add child');
  await field(page, 'Label').fill(label);
  await press(page, 'Save', 'Back');
}

test('a refused sign-in code keeps the e-mail, and a new code signs in to empty tabs', async ({ device, server }) => {
  const page = await device();
  await seed(page);
  await press(page, "I'm a speech therapist", 'Back', "I'm a speech therapist", 'Send code');
  await expect(text(page, /Type an e-mail address/)).toBeVisible();
  await field(page, 'E-mail').fill('Ann@example.org');
  await button(page, 'Send code').dblclick({ delay: 40 });
  await expect(text(page, /printed in the server's terminal/)).toBeVisible();
  expect(server.requests.filter(({ url }) => url === '/auth/request-code')).toHaveLength(1);
  await field(page, 'Code').fill(server.signInCode('ann@example.org') === '000000' ? '111111' : '000000');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText(/code/);
  await expect(field(page, 'E-mail')).toHaveValue('Ann@example.org');
  await look(page, 'sign-in');
  await press(page, 'Send a new code');
  await expect(text(page, /There is a new code/)).toBeVisible();
  await field(page, 'Code').fill(server.signInCode('ann@example.org'));
  await field(page, 'Code').press('Enter');
  for (const [tab, prompt] of [
    ['Lists', 'Make your first list'],
    ['Library', 'Record your first word'],
    ['Children', 'Add your first child'],
  ] as const) {
    await openTab(page, tab);
    await expect(heading(page, prompt)).toBeVisible();
    await look(page, `therapist-${tab}-empty`);
  }
});

test('an ended session and a sign-out both keep unsent work for that account alone', async ({ device, server }) => {
  const page = await device();
  await openAsTherapist(page, await signInTherapist(server, 'ann@example.org'));
  server.advanceClock(200 * DAY);
  await addChild(page, 'M.K.');
  await press(page, 'Sign in again');
  await expect(field(page, 'E-mail')).toHaveValue('ann@example.org');
  await signInAs(page, server, 'ann@example.org');
  await expect(heading(page, 'Children')).toBeVisible();
  const ann = await signInTherapist(server, 'ann@example.org');
  await expect.poll(() => onServer(ann, 'children')).toHaveLength(1);

  const lift = server.interfere({ method: 'PUT', status: 500 });
  await addChild(page, 'J.B.');
  await expect(page.getByRole('status').getByText('Will sync when online')).toBeVisible();
  await press(page, 'Settings');
  await look(page, 'therapist-settings');
  await press(page, /Sign out/);
  await expect(sheet(page)).toContainText('1 change has not reached the server');
  await press(page, 'Sign out');
  await expect(heading(page, 'Therapist sign-in')).toBeVisible();
  lift();
  await signInAs(page, server, 'bob@example.org');
  await openTab(page, 'Children');
  await expect(heading(page, 'Add your first child')).toBeVisible();
  await press(page, 'Settings', /Sign out/, 'Sign out');
  await signInAs(page, server, 'ann@example.org');
  await expect.poll(() => onServer(ann, 'children')).toMatchObject([{ label: 'M.K.' }, { label: 'J.B.' }]);
});

test('Delete account clears the server and the device', async ({ device, server }) => {
  const [page, ann] = [await device(), await signInTherapist(server)];
  await recordWords(ann, ['cat']);
  await openAsTherapist(page, ann);
  await openTab(page, 'Library');
  await button(page, 'Hear cat').first().click();
  await expect.poll(() => storedClipPaths(page)).toHaveLength(1);
  await press(page, 'Settings', 'Delete account', 'Delete account');
  await expect(text(page, 'Your account is deleted.')).toBeVisible();
  await expect(heading(page, 'Therapist sign-in')).toBeVisible();
  expect(await storedClipPaths(page)).toEqual([]);
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(ann.id);
  expect(JSON.stringify(await server.backup())).not.toContain(ann.id);
});

test('a refusal is shown with its cause and a way on', async ({ device, server }) => {
  const [page, ann] = [await device(), await signInTherapist(server)];
  const words = await recordWords(ann, ['cat', 'key']);
  const id = await addDraft(ann, 'Week 1', ['cat', 'key']);
  await openAsTherapist(page, ann);
  const [draft] = await onServer<object>(ann, 'lists');
  await page.route('**/lists', (route) => route.abort());
  await ann.call(`PUT /lists/${id}`, { ...draft, status: 'published', words });
  await openTab(page, 'Library');
  await button(page, /^cat/).first().click();
  await press(page, 'Delete', 'Delete');
  await expect(page.getByRole('alert')).toContainText('“Week 1” is already published');
  await look(page, 'therapist-refusal');
  await press(page, 'Keep as a new draft');
  await expect.poll(async () => (await onServer(ann, 'lists')).map(({ words }) => words.length).sort()).toEqual([1, 2]);
  await expect(page.getByRole('alert')).toHaveCount(0);
});
