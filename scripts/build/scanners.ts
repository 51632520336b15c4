import { copyFileSync, mkdirSync } from 'node:fs';
import { basename, join } from 'node:path';

/** What the libraries would otherwise fetch from a CDN. The text reader's SIMD build needs Safari 16.4 or later. */
const FILES = [
  'zxing-wasm/dist/reader/zxing_reader.wasm',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  '@tesseract.js-data/nld/4.0.0_best_int/nld.traineddata.gz',
];

export function copyScannerFiles(webFolder: string): void {
  const folder = join(webFolder, 'scanners');
  mkdirSync(folder, { recursive: true });
  for (const file of FILES) copyFileSync(join('node_modules', file), join(folder, basename(file)));
}
