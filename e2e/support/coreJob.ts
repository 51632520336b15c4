import { expect, type Page } from '@playwright/test';
import { holdStop, playUntil, watchPlayback } from './listening';
import { field, heading, press, text } from './screen';
import { recordWord } from './voice';

/** From first launch to a logged session, with nothing seeded. `thenOffline` runs once the app has loaded. */
export async function doTheCoreJob(page: Page, thenOffline: () => Promise<unknown>): Promise<void> {
  await watchPlayback(page);
  await page.goto('/');
  await press(page, "I'm a parent");
  await page.evaluate('navigator.serviceWorker.ready');
  await thenOffline();
  await page.reload();

  await press(page, 'Add child');
  await field(page, 'Name').fill('Mia');
  await press(page, 'Save', 'Enter words');
  await field(page, 'Words').fill('sock, sun');
  await press(page, /^Save/);
  await recordWord(page);
  await recordWord(page);
  await press(page, 'Done', 'Start listening');
  await playUntil(page, 12);
  await holdStop(page);
  await page.reload();
  await press(page, /^Mia/, 'Log');
  await expect(heading(page, 'Log')).toBeVisible();
  await expect(text(page, /^Completed$/)).toHaveCount(1);
}
