import { withoutAccents } from '../letters';
import { joinPhones, splitPhones } from '../phones';
import type { Readings } from '../phones';
import { items, once } from '../table';
import { starterWord, starterWords } from '../vocabulary';
import { EVERYDAY_WORDS } from './everydayWords';
import { dutchExceptions } from './exceptions';
import { applyDutchRules } from './rules';
import { dutchStems, splitDiminutive } from './stems';

/** Every listed word, the parts of its compounds and the stems of its verbs ("slaap"). */
const knownStems = once(() => {
  const known = new Set([...dutchExceptions().keys(), ...items(EVERYDAY_WORDS)]);
  for (const { parts } of starterWords('nl')) {
    known.add(parts.join(''));
    for (const part of parts) known.add(part);
  }
  for (const word of [...known]) if (word.endsWith('en')) known.add(dutchStems(word)[0] ?? word);
  return known;
});

const PARTICLES = new Set(items('aan achter af door in mee na om on onder op over terug toe uit voor'));
const ONSET = '(?:[bcdfgkptvw]r|[bfgkpv]l|[dtkz]w|kn|s(?:ch|[pt])r?|spl|s[lmnj]|[b-df-hj-np-tvwz])';
/** A last syllable that carries no stress, and so cannot be a word's stem: be-ker, hams-ter, lo-pen. */
const WEAK_SYLLABLE = /^[^aeiouy]*(e[lmnr]?|e[lnr]en|ig|ing)(s|e|t|d|en|je|tje)?$/;
const SURE_PARTICLE = /^(op|af|...+)$/;
const VERB = new RegExp(`^${ONSET}[aeiouy].*en$`);
const PREFIX = new RegExp(`^(?:be|ge|ver)(?=${ONSET}[aeiouy])|^(?:be|ge)(?=[aoëï])|^ver(?=[aeiou])`);

function isKnown(word: string): boolean {
  const known = knownStems();
  // Too many nonsense words end in -e for that ending to count.
  return known.has(word) || (/[^e]$|je$/.test(word) && dutchStems(word).some((stem) => known.has(stem)));
}

/** Splits off the longest known last part, or a particle: "voet-ballen", "op-ruimen". */
function compoundParts(word: string): string[] {
  const prefix = PREFIX.exec(word)?.[0];
  for (let cut = 2; cut <= word.length - 3; cut++) {
    const [first, last] = [word.slice(0, cut), word.slice(cut)];
    if (first === prefix || WEAK_SYLLABLE.test(last)) continue;
    if (PARTICLES.has(first) && SURE_PARTICLE.test(first) && VERB.test(last)) return [first, last];
    if (!isKnown(last)) continue;
    if (PARTICLES.has(first) || (first.length > 2 ? isKnown(first) : knownStems().has(first))) return [first, last];
    const betweenConsonants = /[aeiouy].*[^aeiouy]$/.test(first) && first.length > 2 && /^[^aeiouy]/.test(last);
    if (betweenConsonants && !/[cs]h|n[gk]|sj/.test(word.slice(cut - 1, cut + 1))) return [first, last];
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

function extend({ variants, guessed }: Readings, ending: string[]): Readings {
  const add = (phones: string[]): string[] =>
    // The /s/ of "huis" and the /j/ of "-je" melt into one sound.
    ending[0] === 'j' && /^[sʃ]$/.test(phones.at(-1) ?? '')
      ? [...phones.slice(0, -1), 'ʃ', ...ending.slice(1)]
      : joinPhones(phones, ending);
  return { variants: variants.map(add), guessed };
}

function diminutive(word: string): Readings | undefined {
  const small = splitDiminutive(word);
  if (!small) return undefined;
  const stem = small.stems.find((one) => knownStems().has(one)) ?? small.stems[0] ?? '';
  return extend(readDutch(stem), [...small.ending.replace(/e/g, 'ə')]);
}

/** "handdoek" has one /d/, not /t/ and /d/. */
const joinParts = (first: string[], second: string[]): string[] =>
  joinPhones(first.at(-1) === 't' && second[0] === 'd' ? first.slice(0, -1) : first, second);

function readParts(parts: string[]): Readings {
  const readings = parts.map(readDutch);
  return {
    variants: [readings.map(({ variants }) => variants[0] ?? []).reduce(joinParts)],
    guessed: readings.some(({ guessed }, at) => guessed && !PARTICLES.has(parts[at] ?? '')),
  };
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
  const takesS =
    singular.length > 3 && (dutchExceptions().has(singular) || (singular.endsWith('e') && knownStems().has(singular)));
  if (singular !== word && (word.endsWith("'s") || takesS)) return extend(readDutch(singular), ['s']);
  const small = diminutive(word);
  if (small) return small;
  const parts = compoundParts(word);
  return parts.length > 1 ? readParts(parts) : { variants: [byRules(word)], guessed: !isKnown(word) };
}
