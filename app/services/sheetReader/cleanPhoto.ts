// Browsers only. Tesseract reads scans, so a photo is first made to look like one.
import { breathe } from '@/domain/turns';
import { eraseRules, eraseTickBoxes, evenLight, tiltOf, type Grey } from '@/domain/wordLists/sheet/picture';

const LONG_SIDE = 2000;

function greyOf(image: HTMLImageElement, tilt: number, longSide: number): Grey {
  const scale = longSide / Math.max(image.width, image.height);
  const [cos, sin] = [Math.cos(tilt), Math.abs(Math.sin(tilt))];
  const width = Math.ceil(scale * (image.width * cos + image.height * sin));
  const height = Math.ceil(scale * (image.width * sin + image.height * cos));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d', { willReadFrequently: true })!;
  // Paper lies under a screenshot's clear parts, and in the corners that turning adds.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.translate(width / 2, height / 2);
  pen.rotate(-tilt);
  pen.scale(scale, scale);
  pen.translate(-image.width / 2, -image.height / 2);
  pen.drawImage(image, 0, 0);
  const { data } = pen.getImageData(0, 0, width, height);
  const pixels = new Uint8ClampedArray(width * height);
  for (let at = 0; at < pixels.length; at++)
    pixels[at] = (data[4 * at]! + 2 * data[4 * at + 1]! + data[4 * at + 2]!) >> 2;
  return { width, height, pixels };
}

/** The photo upright, evenly lit and without lines or boxes, as a PGM file, which needs no encoding. */
export async function cleanPhoto(uri: string): Promise<Blob> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const tilt = tiltOf(evenLight(greyOf(image, 0, LONG_SIDE / 2)));
  await breathe();
  const upright = greyOf(image, tilt, LONG_SIDE);
  await breathe();
  const { width, height, pixels } = eraseTickBoxes(eraseRules(evenLight(upright)));
  return new Blob([`P5\n${width} ${height}\n255\n`, pixels]);
}
