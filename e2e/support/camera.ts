import type { Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

/**
 * Writes a video in which the fake camera sees a PNG or JPEG, centred on white and in grey, and returns its path for
 * the `camera` option of a device. Any open page will do: it only decodes the picture.
 */
export async function cameraShowing(
  page: Page,
  picture: Buffer,
  path: string,
  [width, height] = [640, 480],
): Promise<string> {
  // A string, because the bench's compiler adds helpers to functions that the page does not have.
  const luma = await page.evaluate<string>(`(async () => {
    const bytes = Uint8Array.from(atob('${picture.toString('base64')}'), (letter) => letter.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes]));
    const pen = new OffscreenCanvas(${width}, ${height}).getContext('2d');
    const scale = Math.min(${width} / image.width, ${height} / image.height);
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, ${width}, ${height});
    pen.setTransform(scale, 0, 0, scale, ${width / 2}, ${height / 2});
    pen.drawImage(image, -image.width / 2, -image.height / 2);
    const { data } = pen.getImageData(0, 0, ${width}, ${height});
    let text = '';
    for (let at = 0; at < data.length; at += 4)
      text += String.fromCharCode(16 + 0.257 * data[at] + 0.504 * data[at + 1] + 0.098 * data[at + 2]);
    return btoa(text);
  })()`);
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, Buffer.concat([header, Buffer.from(luma, 'base64'), Buffer.alloc((width * height) / 2, 128)]));
  return path;
}
