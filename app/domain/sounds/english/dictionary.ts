import packed from '../dictionary.generated.json';

/** ARPAbet symbols. A vowel ends in 1 when it is stressed and in 0 when it is not. */
export type Arpabet = string[];

const { entries, symbols, firstCode } = packed;

/**
 * A word's pronunciations in the dictionary, the likeliest first.
 * `entries` is one sorted ASCII string, searched in place. Each entry follows a space: the word, then one character
 * for each symbol, with "!" between pronunciations. Those characters sort after an apostrophe and before any letter.
 */
export function lookUp(word: string): Arpabet[] {
  const probe = word + String.fromCharCode(firstCode);
  let [low, high] = [0, entries.length - 1];
  while (low < high) {
    const start = entries.lastIndexOf(' ', (low + high) >> 1);
    if (entries.slice(start + 1, start + 1 + probe.length) < probe) low = entries.indexOf(' ', start + 1);
    else high = start;
  }
  if (!entries.startsWith(word, low + 1)) return [];
  let variant: Arpabet = [];
  const variants = [variant];
  for (let at = low + 1 + word.length; ; at++) {
    const symbol = symbols[entries.charCodeAt(at) - firstCode];
    if (symbol) variant.push(symbol);
    else if (entries[at] === '!') variants.push((variant = []));
    else return variant.length ? variants : [];
  }
}
