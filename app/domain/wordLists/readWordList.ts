import { MAX_LIST_WORDS, MAX_WORD_LENGTH, tidy, wordKey } from '@contract/text';
import { wordsOfBareList } from './reader/bareList';
import { linesOf } from './reader/lines';
import { piecesOf } from './reader/pieces';
import { listedPieces } from './reader/surroundings';
import { readTables } from './reader/tables';

export const MAX_TEXT_LENGTH = 20_000;

export interface WordListReading {
  /** In the order of the text, each once. */
  words: string[];
  /** Headings, notes and the message around the words. */
  setAside: string[];
  /** Why these words cannot be saved as they are. */
  limit?: string;
}

export const TEXT_TOO_LONG = 'The text can have up to 20,000 characters. Keep only the part with the words.';

/** The first spelling of each. */
export function distinct(texts: string[]): string[] {
  const byKey = new Map<string, string>();
  for (const text of texts) {
    const key = /^[a-z]+$/.test(text) ? text : wordKey(text);
    if (key && !byKey.has(key)) byKey.set(key, key === text ? text : tidy(text));
  }
  return [...byKey.values()];
}

export const isTooLong = (word: string): boolean => word.length > MAX_WORD_LENGTH && [...word].length > MAX_WORD_LENGTH;

function limitOf(words: string[]): string | undefined {
  if (words.length > MAX_LIST_WORDS)
    return `A list can have up to ${MAX_LIST_WORDS} words. This one has ${words.length}.`;
  const long = words.find(isTooLong);
  return (
    long &&
    `A word can have up to ${MAX_WORD_LENGTH} characters. Shorten or split “${[...long].slice(0, 20).join('')}…”.`
  );
}

function readingOf(found: string[], others: string[]): WordListReading {
  const words = distinct(found);
  return { words, setAside: distinct(others), limit: limitOf(words) };
}

/** Finds the words in whatever was typed, pasted or scanned. A line in `exact` is one word, just as it stands. */
export function readWordList(text: string, exact: readonly string[] = []): WordListReading {
  if (text.length > MAX_TEXT_LENGTH) return { words: [], setAside: [], limit: TEXT_TOO_LONG };
  const settled = new Set(exact);
  const bare = wordsOfBareList(text, settled);
  if (bare) return readingOf(bare, []);
  const pieces = readTables(linesOf(text, settled)).flatMap(piecesOf);
  const listed = listedPieces(pieces);
  const words = pieces.flatMap((piece) => (listed.has(piece) ? piece.words : []));
  const others = pieces.filter((piece) => !listed.has(piece) && /[\p{L}\p{N}]/u.test(piece.text));
  return readingOf(
    words,
    others.map((piece) => piece.text),
  );
}
