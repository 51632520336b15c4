import { withoutAccents } from '../letters';
import { joinPhones, splitPhones } from '../phones';
import type { Readings } from '../phones';
import { once } from '../table';
import { starterWord, starterWords } from '../vocabulary';
import { dutchExceptions } from './exceptions';
import { applyDutchRules } from './rules';
import { dutchStems, splitDiminutive } from './stems';

const knownStems = once(
  () =>
    new Set([...starterWords('nl').flatMap(({ parts }) => [parts.join(''), ...parts]), ...dutchExceptions().keys()]),
);

const ONSET = '(?:[bcdfgkptvw]r|[bfgkpv]l|[dtkz]w|kn|s(?:ch|[pt])r?|spl|s[lmnj]|[b-df-hj-np-tvwz])';
/** A last syllable that carries no stress, and so cannot be a word's stem: be-ker, hams-ter, lo-pen. */
const WEAK_SYLLABLE = /^[^aeiouy]*(e[lmnr]?|e[lnr]en|ig|ing)(s|e|t|d|en|je|tje)?$/;
const PREFIX = new RegExp(`^(?:be|ge|ver)(?=${ONSET}[aeiouy])|^(?:be|ge)(?=[aoëï])|^ver(?=[aeiou])`);

function isKnown(word: string): boolean {
  const known = knownStems();
  return known.has(word) || dutchStems(word).some((stem) => known.has(stem));
}

/** Splits off the longest known last part. With a known first part too, the word is no guess. */
function compoundParts(word: string): string[] {
  for (let cut = 2; cut <= word.length - 3; cut++) {
    const [first, last] = [word.slice(0, cut), word.slice(cut)];
    if (!knownStems().has(last) || WEAK_SYLLABLE.test(last) || PREFIX.exec(word)?.[0] === first) continue;
    const closedFirst = /[aeiouy].*[^aeiouy]$/.test(first) && first.length > 2 && /^[^aeiouy]/.test(last);
    if (isKnown(first) || (closedFirst && !/(c|s)h|ng|nk|sj|sch/.test(word.slice(cut - 1, cut + 1))))
      return [first, last];
  }
  return [word];
}

function byRules(part: string): string[] {
  const prefix = PREFIX.exec(part)?.[0] ?? '';
  const rest = part.slice(prefix.length);
  if (!prefix || WEAK_SYLLABLE.test(rest)) return applyDutchRules(part);
  const prefixPhones = prefix === 'ver' ? ['v', 'ə', 'r'] : [prefix === 'be' ? 'b' : 'x', 'ə'];
  return joinPhones(prefixPhones, applyDutchRules(rest));
}

const exception = (word: string): string[][] | undefined => dutchExceptions().get(word)?.split(',').map(splitPhones);

const extend = ({ variants, guessed }: Readings, ending: string[]): Readings => ({
  variants: variants.map((phones) => joinPhones(phones, ending)),
  guessed,
});

function diminutive(word: string): Readings | undefined {
  const small = splitDiminutive(word);
  if (!small) return undefined;
  const base = readDutch(small.stems.find((stem) => knownStems().has(stem)) ?? small.stems[0] ?? '');
  const { variants, guessed } = extend(base, [...small.ending.replace(/e/g, 'ə')]);
  // The /s/ of "huis" and the /j/ of "-je" melt into one sound.
  return {
    variants: variants.map((phones) =>
      phones
        .join(' ')
        .replace(/[sʃ] j (?=ə( s)?$)/, 'ʃ ')
        .split(' '),
    ),
    guessed,
  };
}

function readParts(parts: string[]): Readings {
  const readings = parts.map(readDutch);
  const phones = readings.reduce<string[]>((sofar, { variants: [next = []] }) => {
    // "handdoek" has one /d/, not /t/ and /d/.
    const merges = (sofar.at(-1) === 't' && next[0] === 'd') || (sofar.at(-1) === 's' && next[0] === 'z');
    return joinPhones(
      merges && next[0] === 'd' ? sofar.slice(0, -1) : sofar,
      merges && next[0] === 'z' ? next.slice(1) : next,
    );
  }, []);
  return { variants: [phones], guessed: readings.some(({ guessed }) => guessed) };
}

/**
 * One lower-case word, read by the rules of Dutch spelling. There is no dictionary to confirm the result, so it counts
 * as a guess unless the word is built from words whose reading has been checked.
 */
export function readDutch(written: string): Readings {
  const word = /[^a-z']/.test(written) ? written.replace(/[^éèêëïöüçñ]/g, withoutAccents) : written;
  const listed = exception(word);
  if (listed) return { variants: listed, guessed: false };
  const starter = starterWord('nl', word);
  if (starter && starter.parts.length > 1) return readParts(starter.parts);
  if (starter) return { variants: [byRules(word)], guessed: false };

  const singular = word.replace(/'?s$/, '');
  if (singular !== word && (word.endsWith("'s") || dutchExceptions().has(singular)))
    return extend(readDutch(singular), ['s']);
  const small = diminutive(word);
  if (small) return small;
  const parts = compoundParts(word);
  return parts.length > 1 ? readParts(parts) : { variants: [byRules(word)], guessed: !isKnown(word) };
}
