import type { Language } from '@contract/sounds';
import { withoutAccents } from '../letters';
import { isVowel, joinPhones, splitPhones } from '../phones';
import type { Readings } from '../phones';
import { isStarterWord } from '../vocabulary';
import { toAmerican } from './american';
import { toBritish } from './british';
import { britishWords } from './britishWords';
import { lookUp } from './dictionary';
import { guessEnglish } from './guess';
import { stemSpellings } from './stems';

const inAccent = (language: Language, word: string, symbols: string[]): string[] =>
  language === 'en-GB' ? toBritish(word, symbols) : toAmerican(symbols);

const AMERICAN_SPELLINGS: [RegExp, string][] = [
  [/our/, 'or'],
  [/([bt])re(s?)$/, '$1er$2'],
  [/([iy])s(e[sd]?|ing|ation)$/, '$1z$2'],
  [/ll(ed|ing|er)/, 'l$1'],
  [/ence$/, 'ense'],
  [/[ao]e(?=..)/, 'e'],
];

const VOICELESS = new Set(['p', 't', 'k', 'f', 'θ', 's', 'ʃ', 'tʃ']);
const HISSING = new Set(['s', 'z', 'ʃ', 'ʒ', 'tʃ', 'dʒ']);
const pluralEnding = (last: string): string[] => (HISSING.has(last) ? ['ɪ', 'z'] : [VOICELESS.has(last) ? 's' : 'z']);
const pastEnding = (last: string): string[] =>
  last === 't' || last === 'd' ? ['ɪ', 'd'] : [VOICELESS.has(last) ? 't' : 'd'];

/** The plurals of these words are in the dictionary too, but with the American sound. */
function britishOwn(word: string): string[][] | undefined {
  const read = (key: string): string[][] | undefined => britishWords().get(key)?.split(',').map(splitPhones);
  const singular = word.endsWith('s') ? read(word.replace(/(?<=o)es$|s$/, '')) : undefined;
  return read(word) ?? singular?.map((phones) => phones.concat(pluralEnding(phones.at(-1) ?? '')));
}

function listed(language: Language, word: string): string[][] {
  const own = language === 'en-GB' ? britishOwn(word) : undefined;
  if (own) return own;
  const variants = lookUp(word).map((symbols) => inAccent(language, word, symbols));
  return variants.length < 2 ? variants : [...new Map(variants.map((phones) => [phones.join(), phones])).values()];
}

type Ending = [spelling: RegExp, phones: (last: string, language: Language) => string[]];
const ENDINGS: Ending[] = [
  [/ness$/, () => ['n', 'ə', 's']],
  [/(?<!s)s$/, pluralEnding],
  [/(?<=[sxzhoi])es$/, pluralEnding],
  [/ed$/, pastEnding],
  [/ing$/, () => ['ɪ', 'ŋ']],
  [/er$/, (_, language) => (language === 'en-GB' ? ['ə'] : ['ə', 'r'])],
  [/(y|ie)$/, () => ['i']],
  [/ies$/, () => ['i', 'z']],
  [/ful$/, () => ['f', 'ə', 'l']],
];

function addEnding(language: Language, stem: string, base: Readings, endingPhones: Ending[1]): Readings {
  const add = (phones: string[]): string[] => {
    const last = phones.at(-1) ?? '';
    const ending = endingPhones(last, language);
    const linkingR = /re?$/.test(stem) && isVowel(last) && isVowel(ending[0]) ? ['r'] : [];
    return [...phones, ...linkingR, ...ending];
  };
  return { variants: base.variants.map(add), guessed: base.guessed };
}

function withEnding(language: Language, word: string): Readings | undefined {
  for (const [spelling, endingPhones] of ENDINGS) {
    const match = spelling.exec(word);
    if (!match || match.index < 3) continue;
    const stems = stemSpellings(word.slice(0, match.index), match[0]);
    const familiar = stems.find((stem) => isStarterWord('en', stem));
    const stem = familiar ?? stems.find((one) => one.length > 3 && listed(language, one).length);
    const variants = stem ? listed(language, stem) : [];
    // The dictionary is full of surnames, which would lend their certainty to nonsense words.
    const guessed = !familiar && endingPhones !== pluralEnding;
    if (stem && variants.length) return addEnding(language, stem, { variants, guessed }, endingPhones);
  }
  return undefined;
}

/** Two words written as one. Only two starter words make it more than a guess. */
function compound(language: Language, word: string): Readings | undefined {
  let [best, mostFamiliar]: [Readings | undefined, number] = [undefined, -1];
  for (let cut = 3; cut <= word.length - 3; cut++) {
    const parts = [word.slice(0, cut), word.slice(cut)];
    const familiar = parts.filter(
      (part, at) => isStarterWord('en', part) || (at && isStarterWord('en', part.replace(/s$/, ''))),
    );
    if (familiar.length <= mostFamiliar || parts.some((part) => part.length < 4 && !familiar.includes(part))) continue;
    const [first, second] = parts.map((part) => listed(language, part)[0]);
    if (!first || !second) continue;
    best = { variants: [joinPhones(first, second)], guessed: familiar.length < 2 };
    mostFamiliar = familiar.length;
  }
  return best;
}

/** One lower-case word: from the dictionary, else built from words that are in it, else guessed from its letters. */
export function readEnglish(language: Language, written: string): Readings {
  const word = withoutAccents(written);
  if (!/[a-z]/.test(word)) return { variants: [[]], guessed: true };
  let variants = listed(language, word);
  for (const [british, american] of AMERICAN_SPELLINGS) {
    if (!variants.length && word.length > 4 && british.test(word))
      variants = listed(language, word.replace(british, american));
  }
  if (variants.length) return { variants, guessed: false };
  const owner = /^(.+)'s$/.exec(word)?.[1];
  if (owner) return addEnding(language, owner, readEnglish(language, owner), pluralEnding);
  const built = withEnding(language, word) ?? compound(language, word);
  return built ?? { variants: [inAccent(language, word, guessEnglish(word))], guessed: true };
}
