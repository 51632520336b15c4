import { ABBREVIATIONS, PREFERRED, REPLACED } from './corrections';

export interface PackedDictionary {
  firstCode: number;
  symbols: string[];
  entries: string;
}

const FIRST_CODE = "'".charCodeAt(0) + 1;

const rows = (text: string): [word: string, sounds: string][] =>
  text.split(',').map((row) => {
    const [word = '', ...symbols] = row.trim().split(/\s+/);
    return [word, symbols.join(' ')];
  });

/** Evens out what the dictionary writes in several ways. */
function regular(word: string, sounds: string): string {
  const plain = sounds
    .replace(/ #.*/, '')
    .replace(/^HH W/, 'W')
    .replace(/ER2( Z)?$/, 'ER0$1');
  const weakEnding = /(y|ie|ies)$/.test(word) ? plain.replace(/(?:IY2|IH0)( Z)?$/, 'IY0$1') : plain;
  // The dictionary weakens the last vowel of "toothbrush" and "peanut".
  const fullEnding = /...(brush|nut|cup|bug|truck|tub)s?$/.test(word)
    ? weakEnding.replace(/AH0(?=\D*$)/, 'AH1')
    : weakEnding;
  return fullEnding
    .replace(/2/g, '1')
    .replace(/\b(\w+) \1\b/g, (both, symbol: string) => (/\d/.test(symbol) ? both : symbol));
}

/** Pronunciations that differ only in stress or in a weak vowel give a therapist nothing to choose between. */
const gist = (sounds: string): string =>
  sounds
    .replace(/AH0|IH0/g, '@')
    .replace(/AO/g, 'AA')
    .replace(/\d/g, '');

function collect(source: Record<string, string>): Map<string, string[]> {
  const words = new Map<string, string[]>();
  for (const [entry, sounds] of Object.entries(source)) {
    const word = entry.replace(/\(\d\)$/, '');
    // The app splits at hyphens and works out possessives.
    const possessive = word.endsWith("'s") && Object.hasOwn(source, word.slice(0, -2));
    if (/^[a-z]+('[a-z]+)*$/.test(word) && !possessive)
      words.set(word, [...(words.get(word) ?? []), regular(word, sounds)]);
  }
  for (const [word, sounds] of rows(PREFERRED)) words.set(word, [sounds, ...(words.get(word) ?? [])]);
  for (const [word, sounds] of rows(REPLACED)) words.set(word, [sounds]);
  for (const word of ABBREVIATIONS) words.delete(word);
  return words;
}

/** The format is described where it is read, in app/domain/sounds/english/dictionary.ts. */
export function pack(source: Record<string, string>): PackedDictionary {
  const symbols: string[] = [];
  const codeOf = (symbol: string): string => {
    if (!symbols.includes(symbol)) symbols.push(symbol);
    return String.fromCharCode(FIRST_CODE + symbols.indexOf(symbol));
  };
  const entries = [...collect(source)].map(([word, variants]) => {
    const distinct = variants.filter((sounds, at) => !variants.slice(0, at).map(gist).includes(gist(sounds)));
    return word + distinct.map((sounds) => sounds.split(' ').map(codeOf).join('')).join('!');
  });
  if (FIRST_CODE + symbols.length > 'a'.charCodeAt(0))
    throw new Error(`Too many symbols to pack: ${symbols.join(' ')}`);
  return { firstCode: FIRST_CODE, symbols, entries: ` ${entries.sort().join(' ')} ` };
}
