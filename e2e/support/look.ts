import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const GROUNDS = { dark: 'rgb(20, 19, 17)', light: 'rgb(247, 242, 234)' };
const SIZES = { 320: 568, 430: 932, 820: 1180 };

/** Visible text or controls that stick out at the side, and controls too small for a thumb. */
function layoutFaults(): string[] {
  const top = document.querySelector('[role=dialog]') ?? document.body;
  const controls = 'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]';
  return [...top.querySelectorAll<HTMLElement>(`${controls}, [dir=auto]`)].flatMap((element) => {
    const { left, right, width } = element.getBoundingClientRect();
    const name = element.getAttribute('aria-label') ?? element.textContent?.slice(0, 40);
    if (width === 0) return [];
    if (left < -1 || right > innerWidth + 1) return [`"${name}" sticks out`];
    const small = element.matches(controls) && Math.min(element.offsetWidth, element.offsetHeight) < 44;
    return small ? [`"${name}" is under 44 points`] : [];
  });
}

/**
 * Checks the screen on show: axe in dark and light, and the layout on a small phone, a large one, a tablet and with large text.
 * With SCREENS=folder it also saves pictures. The appearance must be System, as `seed` leaves it.
 */
export async function look(page: Page, name: string): Promise<void> {
  const size = page.viewportSize()!;
  await page.locator('button').first().waitFor({ state: 'attached' });
  const picture = async (suffix: string): Promise<void> => {
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    if (process.env.SCREENS) await page.screenshot({ path: `${process.env.SCREENS}/${name}-${suffix}.png` });
  };
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('[role=main]')).toHaveCSS('background-color', GROUNDS[colorScheme]);
    await picture(colorScheme);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const found = violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' ')}`);
    expect(found, `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
  for (const [width, height] of Object.entries(SIZES)) {
    await page.setViewportSize({ width: Number(width), height });
    await expect.poll(() => page.evaluate(layoutFaults), { message: `${name} at ${width}` }).toEqual([]);
    await picture(width);
  }
  await page.setViewportSize(size);
  // A browser has no system text size, so the text alone is enlarged.
  const larger = await page.addStyleTag({ content: '[dir=auto]:not(input, textarea) { zoom: 1.5 }' });
  await expect.poll(() => page.evaluate(layoutFaults), { message: `${name} with large text` }).toEqual([]);
  await picture('large');
  await larger.evaluate((style) => style.parentNode?.removeChild(style));
}
