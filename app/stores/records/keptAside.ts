import { create } from 'zustand';
import { keysStartingWith, readValues, writeValues } from '@/services/keyValue';

const ASIDE = 'stl-aside/';

/** How many unreadable records this launch has newly found. */
export const useNewlyKeptAside = create<number>(() => 0);

/** Copies an unreadable record to a key that nothing else writes. The same text is copied only once. */
export async function keepAside(key: string, text: string): Promise<void> {
  const copies = await readValues(await keysStartingWith(`${ASIDE}${key}/`));
  if (copies.some(([, copy]) => copy === text)) return;
  useNewlyKeptAside.setState((found) => found + 1, true);
  await writeValues([[`${ASIDE}${key}/${copies.length}`, text]]);
}
