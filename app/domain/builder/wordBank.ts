import { pronounce, shapeOf, starterWord, starterWords, withoutArticle } from '@/domain/sounds';
import type { Shape } from '@/domain/sounds';
import { breathe } from '@/domain/turns';
import type { LibraryWord } from '@contract/library';
import { spokenLanguage } from '@contract/sounds';
import type { Language, SoundsFrom } from '@contract/sounds';
import { tidy, wordKey } from '@contract/text';
import { remember } from './remember';

export interface BankWord extends Shape {
  /** `wordKey(text)`. */
  key: string;
  text: string;
  /** Other ways to say it, as long as no stored pronunciation has settled the matter. */
  alternatives: readonly string[][];
  soundsFrom: SoundsFrom;
  ownSounds: readonly string[];
  /** Null for a word that is not in the therapist's library. */
  libraryWord: LibraryWord | null;
  recorded: boolean;
  /** How early a child knows it, from 1 to 4. Null outside the starter vocabulary. */
  grade: number | null;
}

export interface WordBank {
  language: Language;
  /** The library's words, then the starter words that it lacks. */
  words: readonly BankWord[];
  byKey: ReadonlyMap<string, BankWord>;
}

const NONE: readonly never[] = [];

function bankWord(language: Language, text: string, key: string, libraryWord: LibraryWord | null): BankWord {
  // A word that was added in the other English accent is read again in this one, unless the therapist set its sounds.
  const stored =
    libraryWord && (libraryWord.soundsFrom === 'therapist' || libraryWord.language === language) ? libraryWord : null;
  const read = stored ? null : pronounce(language, key);
  const { phones, pattern, syllables } = shapeOf(stored?.sounds ?? read?.phones ?? NONE);
  return {
    key,
    text,
    phones,
    pattern,
    syllables,
    alternatives: read?.alternatives ?? NONE,
    soundsFrom: stored?.soundsFrom ?? (read?.guessed ? 'guess' : 'dictionary'),
    ownSounds: libraryWord?.ownSounds ?? NONE,
    libraryWord,
    recorded: !!libraryWord?.audioFileId,
    grade: starterWord(spokenLanguage(language), withoutArticle(language, key))?.grade ?? null,
  };
}

const fromLibrary = remember((word: LibraryWord, language: Language) =>
  bankWord(language, word.text, wordKey(word.text), word),
);

const fromStarter = remember(({ text }: { text: string }, language: Language) =>
  bankWord(language, text, text.toLowerCase(), null),
);

const WARM_UP_SLICE = 100;

/** Does the slow part of `makeWordBank` ahead of need, in slices that leave the screen free. */
export async function warmUpWordBank(language: Language, library: readonly LibraryWord[]): Promise<void> {
  const jobs = [
    ...library.map((word) => () => fromLibrary(word, language)),
    ...starterWords(language).map((word) => () => fromStarter(word, language)),
  ];
  for (const [done, job] of jobs.entries()) {
    if (done % WARM_UP_SLICE === 0) await breathe();
    job();
  }
}

/** Library words that are the same objects as last time cost almost nothing, and give the same `BankWord`s. */
export function makeWordBank(language: Language, library: readonly LibraryWord[]): WordBank {
  const spoken = spokenLanguage(language);
  const byKey = new Map<string, BankWord>();
  library.forEach((libraryWord) => {
    if (spokenLanguage(libraryWord.language) !== spoken) return;
    const word = fromLibrary(libraryWord, language);
    byKey.set(word.key, word);
  });
  starterWords(language).forEach((starter) => {
    const word = fromStarter(starter, language);
    if (!byKey.has(word.key)) byKey.set(word.key, word);
  });
  return { language, words: [...byKey.values()], byKey };
}

// Typing asks about every line again at each keystroke.
const MAX_REMEMBERED = 2000;
const outsiders = remember<WordBank, Map<string, BankWord>>(() => new Map());

/** The bank's word for any spelling of this text, or else a new one with its sounds worked out. */
export function lookUpWord(bank: WordBank, text: string): BankWord {
  const seen = outsiders(bank);
  let word = bank.byKey.get(text) ?? seen.get(text);
  if (!word) {
    const key = wordKey(text);
    word = bank.byKey.get(key) ?? bankWord(bank.language, tidy(text), key, null);
    if (seen.size >= MAX_REMEMBERED) seen.clear();
    seen.set(text, word);
  }
  return word;
}

export const ownSoundNames = (bank: WordBank): string[] => [...new Set(bank.words.flatMap((word) => word.ownSounds))];
