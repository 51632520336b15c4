import type { Locator, Page } from '@playwright/test';

/** The control with this name. A string must match the whole name. */
export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });

export const heading = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('heading', { name, exact: true });

export const field = (page: Page, name: string | RegExp): Locator => page.getByRole('textbox', { name, exact: true });

/** Screens under the top one stay in the page, hidden. */
export const text = (page: Page, content: string | RegExp): Locator =>
  page.getByText(content).filter({ visible: true });

export const sheet = (page: Page): Locator => page.getByRole('dialog');

/** Presses each button in turn, in the open sheet if there is one. */
export async function press(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const onTop = page.locator('[role=dialog], body:not(:has([role=dialog]))');
    await button(onTop, name).click();
  }
}
