import { cameraShowing } from './support/camera';
import { look } from './support/look';
import { button, field, press, sheet, text } from './support/screen';
import { family, seed } from './support/seed';
import { PHOTO_SIZE, photograph, WORKSHEET } from './support/sheets';
import { expect, test } from './support/test';

const chips = (page) => page.getByRole('list', { name: 'Words found' }).getByRole('listitem');
const READING = { timeout: 120_000 };

async function startScanning(page) {
  await seed(page, family({}));
  await press(page, 'Enter words');
  await field(page, 'Words').fill('bal');
  await press(page, 'Scan sheet');
}

test('a tilted, unevenly lit sheet in columns gives its words, and the camera is then off', async ({
  device,
  server,
}, testInfo) => {
  const studio = await device();
  const camera = await cameraShowing(
    studio,
    await photograph(studio, WORKSHEET),
    testInfo.outputPath('sheet.y4m'),
    PHOTO_SIZE,
  );
  const page = await device({ camera });
  await startScanning(page);
  await expect(button(page, 'Take photo')).toBeEnabled();
  await look(page, 'scan-sheet');
  const track = await page.locator('video').evaluateHandle((video) => video.srcObject.getVideoTracks()[0]);
  await press(page, 'Take photo');
  await expect(chips(page)).toHaveText(['bal', ...WORKSHEET.words], READING);
  expect(await track.evaluate(({ readyState }) => readyState)).toBe('ended');
  expect(server.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
  await look(page, 'scanned');
});

test('without a camera a photo can be chosen, and one with no words keeps what was typed', async ({ device }) => {
  const page = await device({ deny: true });
  await startScanning(page);
  await expect(text(page, /camera is not allowed.*choose a photo/)).toBeVisible();
  await look(page, 'scan-denied');
  for (const buffer of [await photograph(page, { ...WORKSHEET, words: [] }), Buffer.from('not a picture')]) {
    const choosing = page.waitForEvent('filechooser');
    await press(page, 'Choose a photo');
    await (await choosing).setFiles({ name: 'sheet.jpg', mimeType: 'image/jpeg', buffer });
    await expect(sheet(page)).toHaveCount(0, READING);
    await expect(text(page, 'No words found, type them instead')).toBeVisible();
    await expect(field(page, 'Words')).toHaveValue('bal');
    await press(page, 'Scan sheet');
  }
});

test('the camera and the readers are fetched only once a scan begins', async ({ device }) => {
  const page = await device();
  const scripts: Promise<string>[] = [];
  page.on('response', (response) => /\.js$|scanners/.test(response.url()) && scripts.push(response.text()));
  await seed(page, family({}));
  await press(page, 'Enter words');
  await expect(button(page, 'Scan sheet')).toBeVisible();
  const loaded = (await Promise.all(scripts)).join();
  expect(loaded).toContain('Scan sheet');
  for (const sign of ['ERR_CAMERA_NOT_READY', 'ZXing_', 'tesseract.js@', 'TesseractCore'])
    expect(loaded.includes(sign), sign).toBe(false);
});
