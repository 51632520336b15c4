import { linkFamily, signInTherapist } from '@server/testing/callers';
import { look } from './support/look';
import { button, field, heading, press, sheet, text } from './support/screen';
import { expect, test } from './support/test';
import { onServer, openAsTherapist, openTab } from './support/therapist';

test('a child is added offline, set up, sent a list, renamed and deleted', async ({ device, server }) => {
  const [page, ann] = [await device(), await signInTherapist(server)];
  const list = await ann.publish('Week 1', ['cat', 'key']);
  await openAsTherapist(page, ann);
  await page.context().setOffline(true);
  await openTab(page, 'Children');
  await press(page, 'Add child');
  await expect(sheet(page)).toContainText(/family will see this label.*initials or a nickname/);
  await field(page, 'Label').fill('x'.repeat(21));
  await press(page, 'Save');
  await expect(text(page, 'A label can have up to 20 characters.')).toBeVisible();
  await field(page, 'Label').fill('M.K.');
  await button(page, 'Save').dblclick({ delay: 40 });
  await press(page, 'Days a week: more', 'Days a week: more', 'Send an existing list', /^Week 1/);
  await expect(text(page, /Waiting to be sent/)).toBeVisible();
  await expect(text(page, 'Will sync when online')).toBeVisible();
  await look(page, 'therapist-child');
  await press(page, /Hand over/);
  await expect(text(page, /Codes need a connection/)).toBeVisible();
  await look(page, 'hand-over-offline');

  await page.context().setOffline(false);
  await expect
    .poll(() => onServer(ann, 'children'))
    .toMatchObject([{ settings: { daysPerWeek: 7 }, assignedListIds: [list.id] }]);
  await expect(page.getByTestId('code')).toHaveText((await onServer(ann, 'children'))[0].code);
  await press(page, 'Back', 'Rename');
  await field(page, 'Label').fill('W'.repeat(20));
  await press(page, 'Save', 'Back');
  await look(page, 'therapist-children');
  await press(page, 'W'.repeat(20), 'Delete child', 'Delete');
  await expect(heading(page, 'Add your first child')).toBeVisible();
  await expect.poll(() => onServer(ann, 'children')).toEqual([]);
});

test('Hand over notices a link, replaces the code, unlinks, and gives a one-off code', async ({ device, server }) => {
  const [page, ann] = [await device(), await signInTherapist(server)];
  const child = await ann.addChild('M.K.');
  await ann.publish('Week 1', ['cat']);
  await openAsTherapist(page, ann);
  await openTab(page, 'Children');
  await press(page, 'M.K.', /No family linked yet/);
  const code = page.getByTestId('code').filter({ visible: true });
  await expect(code).toHaveText(child.code);
  const family = await linkFamily(server, child.code);
  await expect(text(page, /Family linked since/)).toBeVisible();
  await look(page, 'hand-over');

  await press(page, 'Replace code', 'Replace code');
  await expect(code).not.toHaveText(child.code);
  await expect(linkFamily(server, child.code)).rejects.toThrow('code_invalid');
  expect((await family.call('GET /lists/since')).status).toBe(200);
  await press(page, 'Unlink family', 'Unlink');
  await expect(text(page, /Family linked since/)).toHaveCount(0);
  expect((await family.call('GET /lists/since')).status).toBe(410);

  await page.context().setOffline(true);
  await press(page, 'One-off code for a list', /^Week 1/);
  await expect(text(page, 'Codes need a connection. Go online and try again.')).toBeVisible();
  await page.context().setOffline(false);
  await press(page, 'Try again');
  const guest = await linkFamily(server, await code.innerText());
  expect((await guest.call('GET /lists/since')).body).toMatchObject({ grant: { kind: 'list', title: 'Week 1' } });
  await look(page, 'list-code');
});
