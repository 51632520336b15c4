import type { TherapistList } from '@contract/lists';
import { wordKey } from '@contract/text';
import type { BankWord } from '@/domain/builder';
import { remember } from '@/domain/builder/remember';
import { withoutAccents } from '@/domain/sounds';
import type { CaseloadChild } from './overlay';

/** More rows than this get a search field. */
export const SEARCH_ABOVE = 8;

const plain = (text: string): string => withoutAccents(wordKey(text));

/** The items whose text holds what was typed, whatever the letter case or accents. */
function searchIn<Item extends object>(
  textOf: (item: Item) => string,
): (items: readonly Item[], typed: string) => readonly Item[] {
  const plainTextOf = remember((item: Item) => plain(textOf(item)));
  return (items, typed) => {
    const sought = plain(typed);
    return sought ? items.filter((item) => plainTextOf(item).includes(sought)) : items;
  };
}

export const searchLists = searchIn(({ title, words }: TherapistList) =>
  [title, ...words.map(({ text }) => text)].join(' · '),
);
export const searchChildren = searchIn(({ label }: CaseloadChild) => label);
export const searchWords = searchIn(({ key }: BankWord) => key);
