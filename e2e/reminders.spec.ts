import { look } from './support/look';
import { button, heading, press, text } from './support/screen';
import { family, seed } from './support/seed';
import { expect, test } from './support/test';

const HOUR = 3_600_000;

async function withNotifications(page, permission) {
  await page.addInitScript((answer) => {
    window.notes = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (Notification.permission = answer);
      constructor(title) {
        window.notes.push(title);
      }
    };
  }, permission);
}

async function chooseDays(page, ...days) {
  await press(page, /Mia/, /Reminders/);
  for (const name of days) await page.getByRole('checkbox', { name }).click();
}

test('Acceptance 10: a reminder for Monday and Wednesday at 17:00 names the child, and opens her', async ({
  device,
}) => {
  const page = await device({ timezoneId: 'Europe/Amsterdam' });
  await withNotifications(page, 'granted');
  await page.clock.install({ time: new Date('2027-01-11T16:00:00+01:00') });
  await seed(page, family({ name: 'Noah' }, { name: 'Mia' }));
  await chooseDays(page, 'Monday', 'Wednesday');
  await page.getByLabel('Time').fill('16:30');
  await page.getByLabel('Time').fill('17:00');
  await expect(page.getByRole('switch')).toContainText('Mon, Wed at 17:00');
  await expect(text(page, 'only while this page is open')).toBeVisible();
  await press(page, 'Done', 'Back');

  const notesAfter = async (ms) => {
    await page.clock.fastForward(ms);
    return page.evaluate('notes');
  };
  expect(await notesAfter(0.6 * HOUR)).toEqual([]);
  expect(await notesAfter(0.4 * HOUR)).toEqual(['Listening time for Mia']);
  await button(page, 'Open').click();
  await expect(heading(page, 'Mia')).toBeVisible();
  expect(await notesAfter(24 * HOUR)).toHaveLength(1);
  expect(await notesAfter(24 * HOUR)).toHaveLength(2);
});

test('refused notifications get a banner, and the choice is kept', async ({ device }) => {
  const page = await device();
  await withNotifications(page, 'denied');
  await seed(page, family({}));
  await chooseDays(page, 'Sunday', 'Tuesday');
  await expect(text(page, 'Notifications are turned off')).toBeVisible();
  await look(page, 'reminders');
  await page.reload();
  await press(page, /Mia/);
  await expect(button(page, /Reminders/)).toContainText('Tue, Sun at 17:00');
});
