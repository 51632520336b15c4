import type { SeenWord } from '@/domain/wordLists/sheet/layout';

export class ScannerNotLoaded extends Error {
  override message = 'The scanner could not be loaded. It needs a connection the first time.';
}

export interface SheetReader {
  /** Rejects with `ScannerNotLoaded` when the photo is not to blame. */
  read: (photoUri: string) => Promise<SeenWord[]>;
  close: () => void;
}
