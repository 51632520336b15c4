import { standsAlone, withoutAccents } from '@/domain/sounds';
import type { Target } from '@contract/sounds';
import { wordKey } from '@contract/text';
import { difficultyFor } from './difficulty';
import { remember } from './remember';
import { markTarget } from './targets';
import type { BankWord, WordBank } from './wordBank';

export interface Filters {
  /** Whether the target has another consonant beside it. */
  neighbours: 'any' | 'alone' | 'cluster';
  /** Any of 1, 2 and 3, which stands for three or more. Empty allows all. */
  syllables: readonly number[];
  recordedOnly: boolean;
  /** Phones that the word must not have, apart from the target itself. */
  without: readonly string[];
}

export const NO_FILTERS: Filters = { neighbours: 'any', syllables: [], recordedOnly: false, without: [] };
const MOST_SYLLABLES = 3;

export interface WordQuery {
  target: Target;
  filters?: Filters;
  search?: string;
}

export interface FoundWord {
  word: BankWord;
  /** The indices in `word.phones` to mark as the target. */
  marked: readonly number[];
  /** Lower is a better example. */
  difficulty: number;
}

const foundByTarget = remember<WordBank, Map<string, FoundWord[]>>(() => new Map());

function withTarget(bank: WordBank, target: Target): FoundWord[] {
  const [known, id] = [foundByTarget(bank), `${target.position} ${target.sound}`];
  let found = known.get(id);
  if (!found) {
    const difficulty = difficultyFor(bank.language, target);
    const [recorded, unrecorded]: [FoundWord[], FoundWord[]] = [[], []];
    bank.words.forEach((word) => {
      const marked = markTarget(word, target);
      if (marked) (word.recorded ? recorded : unrecorded).push({ word, marked, difficulty: difficulty(word, marked) });
    });
    const easiestFirst = (a: FoundWord, b: FoundWord): number => a.difficulty - b.difficulty;
    known.set(id, (found = recorded.sort(easiestFirst).concat(unrecorded.sort(easiestFirst))));
  }
  return found;
}

/** The words that have the target and pass the filters and the search: recorded first, then the best examples. */
export function findWords(bank: WordBank, { target, filters = NO_FILTERS, search = '' }: WordQuery): FoundWord[] {
  const { neighbours, syllables, recordedOnly, without } = filters;
  const sought = withoutAccents(wordKey(search));
  let found = withTarget(bank, target);
  if (recordedOnly) found = found.filter(({ word }) => word.recorded);
  if (syllables.length)
    found = found.filter(({ word }) => syllables.includes(Math.min(word.syllables, MOST_SYLLABLES)));
  if (neighbours !== 'any') {
    const alone = neighbours === 'alone';
    found = found.filter(({ word, marked }) => !marked.length || marked.some((at) => standsAlone(word, at) === alone));
  }
  for (const phone of without) {
    found = found.filter(
      ({ word: { phones }, marked }) =>
        !phones.includes(phone) || phones.every((other, at) => other !== phone || marked.includes(at)),
    );
  }
  if (!sought) return found;
  found = found.filter(({ word }) => withoutAccents(word.key).includes(sought));
  const exact = found.filter(({ word }) => word.key.length === sought.length);
  return exact.concat(found.filter(({ word }) => word.key.length !== sought.length));
}
