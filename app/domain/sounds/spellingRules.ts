import { items, once } from './table';

/** A pattern whose first letter outside any look-behind is the one it reads from, and the phones it gives. */
export type SpellingRule = [pattern: string, phones: string];

/**
 * Makes a reader that walks along a word and, at each letter, applies the first rule that matches there.
 * In a pattern, V stands for any vowel letter and C for any other letter.
 */
export function spellingReader(vowelLetters: string, rules: SpellingRule[]): (word: string) => string[] {
  const byLetter = once(() => {
    const index = new Map<string, { pattern: RegExp; phones: string[] }[]>();
    for (const [source, phones] of rules) {
      const letter = source.replace(/^(\(\?<[=!][^)]*\)|\^)+/, '').charAt(0);
      const pattern = new RegExp(source.replace(/V/g, `[${vowelLetters}]`).replace(/C/g, `[^${vowelLetters}]`), 'y');
      if (!index.has(letter)) index.set(letter, []);
      index.get(letter)?.push({ pattern, phones: items(phones) });
    }
    return index;
  });

  return (word) => {
    const index = byLetter();
    const phones: string[] = [];
    for (let at = 0; at < word.length;) {
      const from = at;
      const rule = index.get(word.charAt(at))?.find(({ pattern }) => {
        pattern.lastIndex = from;
        return pattern.test(word);
      });
      at = rule ? rule.pattern.lastIndex : at + 1;
      if (rule) phones.push(...rule.phones);
    }
    return phones;
  };
}
