import { isTerm, mayBeLabel } from './headings';
import { isTickGridHeader } from './tables';

/** The usual case while typing, which needs no rules: nothing but settled lines and ordinary lower-case words. */
export function wordsOfBareList(text: string, exact: ReadonlySet<string>): string[] | undefined {
  const words: string[] = [];
  for (const line of text.split('\n')) {
    if (exact.has(line)) {
      words.push(line);
      continue;
    }
    const cells = line.split(',');
    if (cells.length > 2 && isTickGridHeader(line.slice(0, 30))) return undefined;
    for (const cell of cells) {
      const word = cell.trim();
      if (word === '') continue;
      if (!/^[a-z]{2,}$/.test(word) || word === 'etc' || word === 'enz' || isTerm(word) || mayBeLabel(word))
        return undefined;
      words.push(word);
    }
  }
  return words;
}
