import type { SeenWord } from '@/domain/wordLists/sheet/layout';

export interface SheetReader {
  read: (photoUri: string) => Promise<SeenWord[]>;
  close: () => void;
}
