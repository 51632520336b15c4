import type { Page } from '@playwright/test';
import { field, press } from './screen';

export async function typeCode(page: Page, code: string): Promise<void> {
  await field(page, 'Six-character code').fill(code);
  await press(page, 'Link');
}

/** From Children. */
export async function linkWithCode(page: Page, code: string, child = 'Mia'): Promise<void> {
  await press(page, new RegExp(child), /Link therapist/);
  await typeCode(page, code);
}

/** What the app hears when a parent comes back to it. */
export const returnToApp = (page: Page): Promise<unknown> =>
  page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
