import type { Word, Worker } from 'tesseract.js';
import type { SeenWord } from '@/domain/wordLists/sheet/layout';
import { cleanPhoto } from './cleanPhoto';
import { ScannerNotLoaded, type SheetReader } from './types';

/** A speck is easily read as a letter or two, so those must be clearer. */
const isClear = ({ text, confidence }: Word): boolean => confidence >= (text.length > 2 ? 45 : 60);

async function startWorker(): Promise<Worker> {
  const { createWorker, OEM, PSM } = await import('tesseract.js');
  const worker = await new Promise<Worker>((started, failed) => {
    createWorker(['eng', 'nld'], OEM.LSTM_ONLY, {
      workerPath: '/scanners/worker.min.js',
      corePath: '/scanners/tesseract-core-simd-lstm.js',
      langPath: '/scanners',
      workerBlobURL: false,
      // The service worker keeps the files already.
      cacheMethod: 'none',
      // A language that fails to load is reported only here: the promise would never settle.
      errorHandler: failed,
    }).then(started, failed);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: '200',
    tessedit_do_invert: '0',
  });
  return worker;
}

function seen({ text, bbox: { x0, y0, x1, y1 } }: Word): SeenWord {
  const corners = [
    { x: x0, y: y0 },
    { x: x1, y: y0 },
    { x: x1, y: y1 },
    { x: x0, y: y1 },
  ] as const;
  return { text, corners };
}

export function openSheetReader(): SheetReader {
  const running = startWorker().catch(() => undefined);
  return {
    async read(photoUri) {
      const [worker, page] = await Promise.all([running, cleanPhoto(photoUri)]);
      if (!worker) throw new ScannerNotLoaded();
      const { data } = await worker.recognize(page, {}, { text: false, blocks: true });
      const lines = (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap((paragraph) => paragraph.lines);
      return lines.flatMap(({ words }) => words.filter(isClear).map(seen));
    },
    close: () => void running.then((worker) => worker?.terminate()),
  };
}
