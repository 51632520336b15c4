import { withoutAccents, withoutArticle } from '@/domain/sounds';
import type { Language } from '@contract/sounds';
import { remember } from './remember';
import { lookUpWord } from './wordBank';
import type { BankWord, WordBank } from './wordBank';

export interface TypedWord {
  /** As it was typed. */
  text: string;
  /** Its sounds, and its library word if it has one. */
  word: BankWord;
  /** The word that was probably meant, to offer in its place. */
  nearMiss: BankWord | null;
}

/** What is left of a word without its article, accents, spaces and punctuation. */
const lettersOf = remember(({ key }: BankWord, language: Language): string =>
  /^[a-z]*$/.test(key) ? key : withoutAccents(withoutArticle(language, key)).replace(/[^\p{L}\p{M}\d]/gu, '') || key,
);

/** One slip leaves a word's first two letters or its last two as they were, so only those neighbours need comparing. */
const shelvesOf = (letters: string): [string, string] => [`${letters.slice(0, 2)}<`, `>${letters.slice(-2)}`];

const shelves = remember((bank: WordBank, language: Language) => {
  const index = new Map<string, { letters: string; word: BankWord }[]>();
  bank.words.forEach((word) => {
    const entry = { letters: lettersOf(word, language), word };
    shelvesOf(entry.letters).forEach((name) => {
      const shelf = index.get(name + entry.letters.length);
      if (shelf) shelf.push(entry);
      else index.set(name + entry.letters.length, [entry]);
    });
  });
  return index;
});

type Slip = 'none' | 'swap' | 'doubling' | 'length' | 'letter';

/** The one slip of the fingers that turns one spelling into the other, or null if it takes more. */
function slipBetween(a: string, b: string): Slip | null {
  if (a === b) return 'none';
  if (a.length > b.length) return slipBetween(b, a);
  let at = 0;
  while (a[at] === b[at]) at++;
  if (a.length < b.length) return a.slice(at) !== b.slice(at + 1) ? null : b[at] === b[at - 1] ? 'doubling' : 'length';
  if (a.slice(at + 1) === b.slice(at + 1)) return 'letter';
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2) ? 'swap' : null;
}

/**
 * Therapists type words that are one letter apart on purpose (cat, cap), so a slip counts only where the typed word is
 * unlikely to be a word of its own. Dutch has no dictionary to tell, so short words get the benefit of the doubt.
 */
function isTypo(language: Language, typed: BankWord, letters: string, slip: Slip, meant: BankWord): boolean {
  if (slip === 'none') return meant.libraryWord !== null;
  if (typed.libraryWord || typed.grade !== null) return false;
  const soundsAlike = typed.phones.join() === meant.phones.join();
  if (typed.soundsFrom !== 'guess') {
    // The dictionary knows many misspellings as surnames.
    return slip === 'doubling'
      ? soundsAlike || letters.length > 5
      : soundsAlike && letters.length > 4 && meant.libraryWord !== null;
  }
  if (soundsAlike) return true;
  if (language !== 'nl') return letters.length > 3 || slip === 'swap';
  if (slip === 'swap') return true;
  return letters.length > (slip === 'letter' ? 5 : 4) && letters[0] === lettersOf(meant, language)[0];
}

function nearMissOf(bank: WordBank, typed: BankWord): BankWord | null {
  if (typed.recorded) return null;
  const { language } = bank;
  const index = shelves(bank, language);
  const letters = lettersOf(typed, language);
  let [best, highest]: [BankWord | null, number] = [null, 0];
  const consider = ({ letters: other, word }: { letters: string; word: BankWord }): void => {
    const slip = word === typed || (typed.libraryWord && !word.recorded) ? null : slipBetween(letters, other);
    if (!slip || !isTypo(language, typed, letters, slip, word)) return;
    const likeness = slip === 'none' ? 16 : slip === 'letter' ? 1 : slip === 'length' ? 2 : 3;
    const merit = likeness + (word.recorded ? 8 : word.libraryWord ? 4 : 0);
    if (merit > highest) [best, highest] = [word, merit];
  };
  // Swapping the middle letters of a short word changes both of its ends.
  const swapped = letters.length === 4 || letters.length === 3 ? [`${letters.charAt(0)}${letters.charAt(2)}<`] : [];
  for (const name of [...shelvesOf(letters), ...swapped]) {
    for (let length = letters.length - 1; length <= letters.length + 1; length++)
      index.get(name + length)?.forEach(consider);
  }
  return best;
}

const nearMisses = remember((bank: WordBank, _: null) =>
  remember((typed: BankWord, __: null) => nearMissOf(bank, typed)),
);

/** Looks each typed word up, whatever its case, spacing or Unicode form, and finds what a near miss was meant to be. */
export function matchTyped(bank: WordBank, texts: readonly string[]): TypedWord[] {
  const words = texts.map((text) => ({ text, word: lookUpWord(bank, text) }));
  const typed = new Set(words.map(({ word }) => word));
  return words.map(({ text, word }) => {
    const meant = nearMisses(bank, null)(word, null);
    // With both in the list, the therapist means them as two words.
    return { text, word, nearMiss: meant && !typed.has(meant) ? meant : null };
  });
}
