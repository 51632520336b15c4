// A list while it is being entered. The text is the only source of its words: a correction rewrites the text as one
// word a line, so the field and the words always agree, and typing more cannot undo anything.
import { z } from 'zod';
import { tidy, wordKey } from '@contract/text';
import { itemsOf } from './reader/items';
import { distinct, readWordList, TEXT_TOO_LONG, type WordListReading } from './readWordList';

export const typedWordsSchema = z.object({
  text: z.string(),
  /** Lines of the text that are settled as one word each, whatever they look like. */
  exact: z.array(z.string()),
  /** Lines that were set aside before the text was rewritten. */
  setAside: z.array(z.string()),
});
export type TypedWords = z.infer<typeof typedWordsSchema>;

export const NOTHING_TYPED: TypedWords = { text: '', exact: [], setAside: [] };

const readings = new WeakMap<TypedWords, WordListReading>();

/** The same value gives the same object, so this is free to call while rendering. */
export function readTyped(typed: TypedWords): WordListReading {
  let reading = readings.get(typed);
  if (!reading) {
    reading = readWordList(typed.text, typed.exact);
    reading.setAside = distinct([...typed.setAside, ...reading.setAside]);
    readings.set(typed, reading);
  }
  return reading;
}

/** Emptying the field starts afresh. */
export const withText = (typed: TypedWords, text: string): TypedWords => (text ? { ...typed, text } : NOTHING_TYPED);

/** Adds pasted or scanned text under what is there. */
export const withMoreText = (typed: TypedWords, more: string): TypedWords =>
  withText(typed, typed.text.trim() ? `${typed.text.trimEnd()}\n\n${more}` : more);

/** Makes these the words. Throws while the text is too long to read, since rewriting it would lose it. */
export function withWords(typed: TypedWords, words: string[]): TypedWords {
  const { setAside, limit } = readTyped(typed);
  if (limit === TEXT_TOO_LONG) throw new Error(limit);
  const exact = distinct(words);
  return { text: exact.map((word) => `${word}\n`).join(''), exact, setAside };
}

export const fromWords = (words: string[]): TypedWords => withWords(NOTHING_TYPED, words);

/** Puts other words in a word's place, or none to remove it. */
export function replaceWord(typed: TypedWords, word: string, ...others: string[]): TypedWords {
  const key = wordKey(word);
  return withWords(
    typed,
    readTyped(typed).words.flatMap((each) => (wordKey(each) === key ? others : each)),
  );
}

export function insertWord(typed: TypedWords, word: string, at = Infinity): TypedWords {
  const { words } = readTyped(typed);
  return withWords(typed, [...words.slice(0, at), word, ...words.slice(at)]);
}

export function bringBack(typed: TypedWords, line: string): TypedWords {
  const { words } = itemsOf(line.replace(/^[([]|[)\]]$/g, ''));
  const next = withWords(typed, [...readTyped(typed).words, ...(words.length ? words : [line])]);
  return { ...next, setAside: next.setAside.filter((other) => other !== line) };
}

const ARTICLE = /^(?:de|het|een|the|a|an|['’][st])$/i;

/** The words of a line with only spaces between them. An article stays with its word. */
export function splitAtSpaces(line: string): string[] {
  const words: string[] = [];
  for (const word of tidy(line).split(' '))
    words.push(ARTICLE.test(words.at(-1) ?? '') ? `${words.pop()} ${word}` : word);
  return words;
}

/** Entries that look like several words with only spaces between. Among other words, "ice cream" does not. */
export const splittable = (words: string[]): string[] =>
  words.filter((word) => word.includes(' ') && splitAtSpaces(word).length > (words.length === 1 ? 1 : 2));
