import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';
import { button } from './screen';

/** "socks", spoken by espeak-ng over faint room noise, then a pause. Pass it as a device's `microphone`. */
export const VOICE = join(__dirname, '../fixtures/socks.wav');

/** Waits until the live level shows a word with quiet on both sides, since the voice plays in a loop. */
export async function hearWord(page: Page): Promise<void> {
  await page.getByTestId('level').waitFor();
  // Also ends when the take does, after its five seconds.
  await page.evaluate(`new Promise((done) => {
    const watch = setInterval(() => {
      const bars = document.querySelector('[data-testid=level] path')?.getAttribute('d').match(/v[\\d.]+/g);
      const heard = bars?.map((bar) => (Number(bar.slice(1)) > 10 ? '#' : '_')).join('');
      if (!heard || /_{3}#[#_]*#_{6}/.test(heard)) done(clearInterval(watch));
    }, 25);
  })`);
}

/** Records the word on show with two taps, and waits until it is saved. */
export async function recordWord(page: Page): Promise<void> {
  const word = await page.locator('[aria-live=polite] h2').filter({ visible: true }).textContent();
  const stillOnShow = page.locator('[aria-live=polite] h2').getByText(word!, { exact: true }).filter({ visible: true });
  await button(page, 'Start recording').click();
  await hearWord(page);
  // On a very busy machine the five seconds may run out first, which saves the word too.
  await page.evaluate(`document.querySelector('[aria-label="Stop recording"]')?.click()`);
  await expect(stillOnShow).toHaveCount(0);
}
