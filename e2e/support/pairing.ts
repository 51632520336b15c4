import { expect, type Page } from '@playwright/test';
import { field, press, text } from './screen';

export const openFamilyDevices = (page: Page): Promise<void> => press(page, 'Settings', /Family devices/);

export async function showCode(host: Page): Promise<string> {
  await press(host, 'Show pairing code');
  return host.getByTestId('code').innerText();
}

export async function enterCode(joiner: Page, code: string): Promise<void> {
  await field(joiner, 'Six-character code').fill(code);
  await press(joiner, 'Link this device');
}

export const digitsOn = (page: Page): Promise<string> => page.getByTestId('digits').innerText();

/** Both devices start and end on Family devices. */
export async function pair(host: Page, joiner: Page): Promise<void> {
  await enterCode(joiner, await showCode(host));
  expect(await digitsOn(joiner)).toBe(await digitsOn(host));
  for (const page of [joiner, host]) await press(page, 'They match');
  for (const page of [host, joiner]) await expect(text(page, /This device is linked/)).toBeVisible();
}
