import { useState } from 'react';

const STEP = 30;

/** Rows outside a virtual list are all drawn at once, so a long list opens with its first few. */
export function useFewAtATime<Item>(items: readonly Item[], atFirst = 12): { shown: Item[]; showMore?: () => void } {
  const [most, setMost] = useState(atFirst);
  return { shown: items.slice(0, most), showMore: items.length > most ? () => setMost(most + STEP) : undefined };
}
