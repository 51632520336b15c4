import { MAX_PHONES, spokenLanguage } from '@contract/sounds';
import type { Language, SpokenLanguage } from '@contract/sounds';
import { MAX_WORD_LENGTH, wordKey } from '@contract/text';
import { readDutch } from './dutch/readDutch';
import { readEnglish } from './english/readEnglish';
import { numberWords } from './numbers';
import { joinPhones } from './phones';
import type { Readings } from './phones';

export interface Pronunciation {
  /** IPA, without a leading article. Empty when the text has no letters that the language uses. */
  phones: string[];
  /** True for a name, a nonsense word or any other word that had to be read from its spelling alone. */
  guessed: boolean;
  /** Other ways to say it ("wind", "bow"), the likelier first. */
  alternatives: string[][];
}

const ARTICLE: Record<SpokenLanguage, RegExp> = {
  en: /^(?:an?|the) (?=.*[\p{L}\d])/u,
  nl: /^(?:de|het|een|'t|'n) (?=.*[\p{L}\d])/u,
};

/** A word key without its leading article: "de bal" is judged by "bal". */
export const withoutArticle = (language: Language, key: string): string =>
  key.includes(' ') ? key.replace(ARTICLE[spokenLanguage(language)], '') : key;

// Latin letters that are not a plain letter with an accent.
const SPELT_OUT: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'th',
  þ: 'th',
  ı: 'i',
};

function wordsOf(language: Language, key: string): string[] {
  const spoken = spokenLanguage(language);
  // A note in brackets is not said, unless there is nothing else.
  const said = key.replace(/\([^()]*\)|\[[^[\]]*\]/g, ' ').trim() || key;
  const text = withoutArticle(language, said.normalize('NFKC').replace(/^[^\p{L}\d']+/u, ''))
    .replace(/[ßæœøłđðþı]/g, (letter) => SPELT_OUT[letter] ?? letter)
    .replace(/\u00AD/g, '')
    .replace(/&/g, spoken === 'nl' ? ' en ' : ' and ');
  const tokens = text.match(/\d+|[\p{L}\p{M}]+(?:'[\p{L}\p{M}]+)*/gu) ?? [];
  return tokens.flatMap((token) => (/^\d/.test(token) ? numberWords(spoken, token) : token));
}

const readWord = (language: Language, word: string): Readings =>
  language === 'nl' ? readDutch(word) : readEnglish(language, word);

/** How a word or a phrase is said. */
export function pronounce(language: Language, text: string): Pronunciation {
  const key = wordKey(text.slice(0, MAX_WORD_LENGTH * 4));
  const words = (/^[a-z]+$/.test(key) ? [key] : wordsOf(language, key)).map((word) => readWord(language, word));
  const say = (changed?: Readings, variant?: string[]): string[] =>
    words
      .reduce<string[]>((phones, word) => joinPhones(phones, (word === changed ? variant : word.variants[0]) ?? []), [])
      .slice(0, MAX_PHONES);
  const phones = say();
  return {
    phones,
    guessed: !phones.length || words.some((word) => word.guessed),
    alternatives: words.flatMap((word) => word.variants.slice(1).map((variant) => say(word, variant))),
  };
}
