import { starterWord, withoutAccents, withoutArticle } from '@/domain/sounds';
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

/** A word's sounds, in a long word without the vowels after the first: spelling by ear gets those wrong. */
function soundsOf({ phones, pattern }: BankWord): string {
  if (phones.length < 6) return phones.join();
  const firstVowel = pattern.indexOf('V');
  return phones.filter((_, at) => at === firstVowel || pattern[at] === 'C').join();
}

function groupBy<Name>(words: readonly BankWord[], nameOf: (word: BankWord) => Name): Map<Name, BankWord[]> {
  const groups = new Map<Name, BankWord[]>();
  words.forEach((word) => {
    const name = nameOf(word);
    if (!groups.get(name)?.push(word)) groups.set(name, [word]);
  });
  return groups;
}

// The words are sorted roughly at once, and finely only where typing leads, so that no keystroke pays for it all.
const byLength = remember(({ words, language }: WordBank) =>
  groupBy(words, (word) => lettersOf(word, language).length),
);
const byPattern = remember(({ words }: WordBank) => groupBy(words, (word) => word.pattern));
const bySounds = remember((words: BankWord[]) => groupBy(words, soundsOf));
const byEnds = remember((words: BankWord[], language: Language) => ({
  starting: groupBy(words, (word) => lettersOf(word, language).slice(0, 2)),
  ending: groupBy(words, (word) => lettersOf(word, language).slice(-2)),
}));

/** The words worth comparing: those that sound the same, and those that one slip could lead to. */
function neighboursOf(bank: WordBank, typed: BankWord): BankWord[] {
  const letters = lettersOf(typed, bank.language);
  const samePattern = byPattern(bank).get(typed.pattern);
  const groups = [samePattern && bySounds(samePattern).get(soundsOf(typed))];
  for (let length = letters.length - 1; length <= letters.length + 1; length++) {
    const words = byLength(bank).get(length);
    if (!words) continue;
    // One slip leaves the first two letters or the last two as they were, unless it swaps the middle of a short word.
    const { starting, ending } = byEnds(words, bank.language);
    groups.push(starting.get(letters.slice(0, 2)), ending.get(letters.slice(-2)));
    if (letters.length < 5) groups.push(starting.get(letters.charAt(0) + letters.charAt(2)));
  }
  return groups.flatMap((group) => group ?? []);
}

type Slip = 'none' | 'swap' | 'doubling' | 'length' | 'letter';
const SHORTEST_DUTCH_TYPO = { letter: 7, length: 6, doubling: 4, swap: 3 };
const LIKENESS = { letter: 1, length: 2, doubling: 3, swap: 3 };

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

/** Spelt by ear ("elefant", "hont"), or as in the other country ("colour"). */
function isRespelling(language: Language, typed: BankWord, meant: BankWord, slip: Slip | null): boolean {
  if (!typed.pattern || typed.pattern !== meant.pattern || soundsOf(typed) !== soundsOf(meant)) return false;
  if (typed.soundsFrom === 'guess') return true;
  if (typed.phones.join() !== meant.phones.join()) return false;
  // A short one is more likely a word of its own: "son" beside "sun".
  if (typed.grade === null) return language !== 'nl' && typed.key.length > 4 && slip !== null;
  return language !== 'nl' && (starterWord('en', meant.key)?.onlyIn ?? language) !== language;
}

/**
 * Therapists type words that are one letter apart on purpose (cat, cap), so a slip counts only where the typed word is
 * unlikely to be a word of its own. Dutch has no dictionary to tell, so short words get the benefit of the doubt.
 */
function isTypo(language: Language, typed: BankWord, meant: BankWord, slip: Exclude<Slip, 'none'>): boolean {
  const letters = lettersOf(typed, language);
  if (typed.grade !== null) return false;
  // The dictionary knows many misspellings as surnames.
  if (typed.soundsFrom !== 'guess') return slip === 'doubling' && language !== 'nl' && letters.length > 5;
  if (language !== 'nl') return letters.length > 3 || slip === 'swap';
  const other = lettersOf(meant, language);
  // "jarige" is a form of "jarig".
  if (letters[0] !== other[0] || letters.startsWith(other)) return false;
  return letters.length >= SHORTEST_DUTCH_TYPO[slip];
}

/** How sure it is that one word was meant by the other; 0 if it was not. */
function likeness(language: Language, typed: BankWord, meant: BankWord): number {
  // A word that is in the library was meant as it stands, and only a recording is worth offering for it.
  if (meant === typed || (typed.libraryWord && !meant.recorded)) return 0;
  const slip = slipBetween(lettersOf(typed, language), lettersOf(meant, language));
  if (slip === 'none') return meant.libraryWord ? 16 : 0;
  if (typed.libraryWord) return 0;
  if (isRespelling(language, typed, meant, slip)) return 4;
  return slip && isTypo(language, typed, meant, slip) ? LIKENESS[slip] : 0;
}

function nearMissOf(bank: WordBank, typed: BankWord): BankWord | null {
  if (typed.recorded) return null;
  let [best, highest]: [BankWord | null, number] = [null, 0];
  neighboursOf(bank, typed).forEach((word) => {
    const alike = likeness(bank.language, typed, word);
    const merit = alike && alike + (word.recorded ? 8 : word.libraryWord ? 4 : 0);
    if (merit > highest) [best, highest] = [word, merit];
  });
  return best;
}

const nearMisses = remember((bank: WordBank) => remember((typed: BankWord) => nearMissOf(bank, typed)));

/** Looks each typed word up, whatever its case, spacing or Unicode form, and finds what a near miss was meant to be. */
export function matchTyped(bank: WordBank, texts: readonly string[]): TypedWord[] {
  const words = texts.map((text) => ({ text, word: lookUpWord(bank, text) }));
  const typed = new Set(words.map(({ word }) => word));
  return words.map(({ text, word }) => {
    const meant = nearMisses(bank)(word);
    // With both in the list, the therapist means them as two words.
    return { text, word, nearMiss: meant && !typed.has(meant) ? meant : null };
  });
}
