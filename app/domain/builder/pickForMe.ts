import { isClusterFamily, wordStems } from '@/domain/sounds';
import type { Language, Position } from '@contract/sounds';
import { wordKey } from '@contract/text';
import { POOR_EXAMPLE } from './difficulty';
import { findWords } from './findWords';
import type { FoundWord, WordQuery } from './findWords';
import { lookUpWord } from './wordBank';
import type { BankWord, WordBank } from './wordBank';

export const PICK_COUNT = 12;

interface PickOptions {
  /** `offered` from the last press, to get other words. Start afresh when the target changes. */
  offered?: readonly string[];
  /** Words that the child has had before. They come after the others, recorded and unrecorded alike. */
  alreadyHad?: readonly string[];
  /** Words that stay in the list. None of them, nor a word too like one, is picked. */
  keep?: readonly string[];
  count?: number;
}

export interface Picked {
  words: BankWord[];
  offered: string[];
}

// Each outweighs everything under it.
const OFFERED = 10_000;
const UNRECORDED = 1000;
const HAD = 15;
const REPEATED_VOWEL = 3;
const REPEATED_CLUSTER = 3;
const PART_OF_ANOTHER = 5;
const REPEATED_PLACE = 2;

interface Traits {
  word: BankWord;
  sounds: string;
  stems: string[];
  vowel: string | undefined;
  cluster: string | null;
  place: Position;
}

function traitsOf(language: Language, { word, marked }: Pick<FoundWord, 'word' | 'marked'>): Traits {
  const { phones, pattern } = word;
  const at = marked[0] ?? 0;
  const opensWord = pattern.lastIndexOf('V', at) < 0;
  const isCluster = marked[1] === at + 1;
  return {
    word,
    sounds: phones.join('') || word.key,
    stems: wordStems(language, word.key),
    vowel: phones[opensWord ? pattern.indexOf('V') : pattern.lastIndexOf('V', at)],
    cluster: isCluster ? marked.map((index) => phones[index]).join('') : null,
    place: opensWord ? 'initial' : pattern.includes('V', at) ? 'medial' : 'final',
  };
}

/** What a word takes from a list's variety by joining another. Homophones and forms of one word never go together. */
function clash(a: Traits, b: Traits): number {
  if (a.sounds === b.sounds || a.stems.some((stem) => b.stems.includes(stem))) return Infinity;
  const [short, long] = a.word.key.length < b.word.key.length ? [a, b] : [b, a];
  const isPart = long.word.key.includes(short.word.key) && long.sounds.includes(short.sounds);
  return (
    (a.vowel === b.vowel ? REPEATED_VOWEL : 0) +
    (a.cluster && a.cluster === b.cluster ? REPEATED_CLUSTER : 0) +
    (isPart ? PART_OF_ANOTHER : 0)
  );
}

/** Twelve good words: recorded first, familiar, short, the target next to a vowel, and the vowels varied. */
export function pickForMe(bank: WordBank, query: WordQuery, options: PickOptions = {}): Picked {
  const { offered = [], alreadyHad = [], keep = [], count = PICK_COUNT } = options;
  const found = findWords(bank, query);
  const good = found.filter(({ word, difficulty }) => word.recorded || difficulty < POOR_EXAMPLE);
  const [seen, had] = [new Set(offered), new Set(alreadyHad.map(wordKey))];
  // Going round the good words again is better than moving on to poor ones, if that gives a different list.
  const pool: { found: FoundWord; cost: number; traits?: Traits }[] = (good.length >= 2 * count ? good : found)
    .map((one) => {
      const { key, recorded } = one.word;
      return {
        found: one,
        cost: one.difficulty + (seen.has(key) ? OFFERED : 0) + (recorded ? 0 : UNRECORDED) + (had.has(key) ? HAD : 0),
      };
    })
    .sort((a, b) => a.cost - b.cost);

  const kept = keep.map((text) => traitsOf(bank.language, { word: lookUpWord(bank, text), marked: [] }));
  const picked: Traits[] = [];
  // Under Any, a consonant should be heard at the start, in the middle and at the end.
  const samePlace = query.target.position === 'any' && !isClusterFamily(query.target.sound) ? REPEATED_PLACE : 0;
  while (picked.length < count) {
    let [best, lowest]: [Traits | null, number] = [null, Infinity];
    for (const entry of pool) {
      if (entry.cost >= lowest) break;
      const traits = (entry.traits ??= traitsOf(bank.language, entry.found));
      const cost = picked.reduce(
        (sum, other) => sum + clash(traits, other) + (other.place === traits.place ? samePlace : 0),
        entry.cost,
      );
      if (cost < lowest && !kept.some((other) => clash(traits, other) === Infinity)) [best, lowest] = [traits, cost];
    }
    if (!best) break;
    picked.push(best);
  }

  const keys = picked.map(({ word }) => word.key);
  const wentRound = keys.some((key) => seen.has(key));
  return { words: picked.map(({ word }) => word), offered: wentRound ? keys : [...offered, ...keys] };
}
