import { expect, type Page } from '@playwright/test';
import { readWav, type Wav } from '@contract/wav';
import { button } from './screen';

/** Call before the app is opened. The page then keeps its player as `window.player`, and what it played. */
export async function watchPlayback(page: Page): Promise<void> {
  await page.context().addInitScript(`{
    const { play } = HTMLMediaElement.prototype;
    const { createObjectURL } = URL;
    const blobs = new Map();
    window.played = [];
    URL.createObjectURL = (blob) => {
      const address = createObjectURL(blob);
      blobs.set(address, blob);
      return address;
    };
    HTMLMediaElement.prototype.play = function () {
      const blob = blobs.get(this.src);
      if (blob) window.player = this;
      if (blob && !played.includes(blob)) played.push(blob);
      return play.call(this);
    };
  }`);
}

/** The last track or clip that the page played. Needs `watchPlayback`. */
export async function playedTrack(page: Page): Promise<Wav> {
  await expect.poll(() => page.evaluate('played.length')).toBeGreaterThan(0);
  const address = await page.evaluate<string>(`new Promise((done) => {
    const reader = new FileReader();
    reader.onload = () => done(reader.result);
    reader.readAsDataURL(played.at(-1));
  })`);
  return readWav(Buffer.from(address.slice(address.indexOf(',') + 1), 'base64'));
}

/** Needs `watchPlayback`. */
export async function playUntil(page: Page, seconds: number): Promise<void> {
  await expect
    .poll(() => page.evaluate('window.player?.currentTime ?? -1'), { intervals: [100], timeout: 60_000 })
    .toBeGreaterThanOrEqual(seconds);
}

/** Holds the dark screen's one button until the parent's screen is back. It stops a session, or leaves a finished one. */
export async function holdStop(page: Page): Promise<void> {
  const held = button(page, /^(Stop listening|Go back)$/);
  await held.hover();
  await page.mouse.down();
  await expect(held).toBeHidden();
  await page.mouse.up();
}
