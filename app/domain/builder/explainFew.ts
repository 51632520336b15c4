import { count as counted } from '@/domain/plural';
import { transcribe } from '@/domain/sounds';
import { findWords, NO_FILTERS } from './findWords';
import type { Filters, WordQuery } from './findWords';
import { PICK_COUNT } from './pickForMe';
import { WHERE } from './targets';
import type { WordBank } from './wordBank';

export interface Shortage {
  /** One filter, all of them together, or the position. */
  cause: keyof Filters | 'filters' | 'position';
  /** "Leaving out /t/ and /d/ hides 14 words." */
  message: string;
  /** The query with the cause lifted, and how many words that gives. */
  lifted: Required<WordQuery>;
  count: number;
}

function subject(cause: Shortage['cause'], { target, filters }: Required<WordQuery>): string {
  const sounds = filters.without.map((phone) => transcribe([phone]));
  return {
    neighbours: filters.neighbours === 'alone' ? '“Alone” hides' : '“In a cluster” hides',
    syllables: 'The number of syllables hides',
    recordedOnly: '“Recorded only” hides',
    without: `Leaving out ${sounds.join(', ').replace(/, (?!.*, )/, ' and ')} hides`,
    filters: 'Together, the filters hide',
    position: `Asking for the sound ${WHERE[target.position]} hides`,
  }[cause];
}

const FILTER_NAMES = Object.keys(NO_FILTERS) as (keyof Filters)[];

/** What keeps words out when fewer than a list's worth are left, or a search finds none. Null if nothing does. */
export function explainFew(bank: WordBank, { target, filters = NO_FILTERS, search = '' }: WordQuery): Shortage | null {
  const query = { target, filters, search };
  const left = findWords(bank, query).length;
  if (left >= (search.trim() ? 1 : PICK_COUNT)) return null;

  const lift = (cause: Shortage['cause'], change: Partial<WordQuery>): Shortage | null => {
    const lifted = { ...query, ...change };
    const count = findWords(bank, lifted).length;
    const hidden = count - left;
    return hidden > 0
      ? { cause, lifted, count, message: `${subject(cause, query)} ${counted(hidden, 'word')}.` }
      : null;
  };
  const [worst] = FILTER_NAMES.filter((name) => String(filters[name]) !== String(NO_FILTERS[name]))
    .flatMap((name) => lift(name, { filters: { ...filters, [name]: NO_FILTERS[name] } }) ?? [])
    .sort((a, b) => b.count - a.count);
  return (
    worst ?? lift('filters', { filters: NO_FILTERS }) ?? lift('position', { target: { ...target, position: 'any' } })
  );
}
