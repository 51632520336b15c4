// The one draft that ticking and typing both edit.
import type { ListeningSettings } from '@contract/listeningSettings';
import type { DraftList } from '@contract/lists';
import type { Language, Target } from '@contract/sounds';
import { MAX_LIST_WORDS, wordKey } from '@contract/text';
import { describeDuration } from '@/domain/duration';
import type { SessionLength } from '@/domain/listening';
import { count } from '@/domain/plural';
import { fromWords, isTooLong, readTyped, withWords, type TypedWords } from '@/domain/wordLists';
import type { WordQuery } from './findWords';
import { inferTarget } from './listTarget';
import { PICK_COUNT, pickForMe } from './pickForMe';
import { markTarget, suggestTitle } from './targets';
import type { BankWord, WordBank } from './wordBank';

export interface Workings {
  typed: TypedWords;
  language: Language;
  /** The sound and position that words are being ticked for. */
  chosen: Target | null;
  /** Undefined while the title follows the suggestion. */
  ownTitle?: string;
  /** The keys of the words that Pick for me ticked, which its next press replaces. */
  picked: string[];
  offered: string[];
}

export function workingsOf({
  title,
  language,
  target,
  words,
}: Pick<DraftList, 'title' | 'language' | 'target' | 'words'>): Workings {
  const texts = words.map(({ text }) => text);
  const suggested = title.replace(/ \(\d+\)$/, '') === suggestTitle(language, target, texts);
  const ownTitle = suggested ? undefined : title;
  return { typed: fromWords(texts), language, chosen: target, ownTitle, picked: [], offered: [] };
}

export const newWorkings = (language: Language, target: Target | null): Workings =>
  workingsOf({ title: suggestTitle(language, target, []), language, target, words: [] });

export const textsOf = ({ typed }: Workings): string[] => readTyped(typed).words;

/** The words that a list can hold. Any others stay in the typed text, with a message. */
export const storableTexts = (workings: Workings): string[] =>
  textsOf(workings)
    .filter((text) => !isTooLong(text))
    .slice(0, MAX_LIST_WORDS);

/** The chosen target for as long as half of the words fit it, and otherwise the one that the words share. */
export function targetOf(chosen: Target | null, words: readonly BankWord[]): Target | null {
  const fitting = chosen ? words.filter((word) => markTarget(word, chosen)).length : -1;
  return 2 * fitting >= words.length ? chosen : (inferTarget(words) ?? chosen);
}

function withTexts(workings: Workings, texts: string[]): Workings {
  if (texts.length > Math.max(MAX_LIST_WORDS, textsOf(workings).length)) {
    throw new Error(`A list can have up to ${MAX_LIST_WORDS} words.`);
  }
  return { ...workings, typed: withWords(workings.typed, texts) };
}

export const placeOf = (workings: Workings, key: string): number =>
  textsOf(workings).findIndex((text) => wordKey(text) === key);

/** A word that the therapist ticks is theirs, even if Pick for me offered it first. */
export function addWords(workings: Workings, texts: string[], at = Infinity): Workings {
  const [current, keys] = [textsOf(workings), texts.map(wordKey)];
  const next = withTexts(workings, [...current.slice(0, at), ...texts, ...current.slice(at)]);
  return { ...next, picked: workings.picked.filter((key) => !keys.includes(key)) };
}

export const swapWord = (workings: Workings, key: string, ...others: string[]): Workings =>
  withTexts(
    workings,
    textsOf(workings).flatMap((text) => (wordKey(text) === key ? others : text)),
  );

const ownTexts = (workings: Workings): string[] =>
  textsOf(workings).filter((text) => !workings.picked.includes(wordKey(text)));

/** Fills the list up to twelve around the therapist's own words. A list that is that full already gets twelve more. */
export function pickWords(workings: Workings, bank: WordBank, query: WordQuery, alreadyHad: string[]): Workings {
  const keep = ownTexts(workings);
  const wanted = keep.length < PICK_COUNT ? PICK_COUNT - keep.length : PICK_COUNT;
  const { words, offered } = pickForMe(bank, query, { offered: workings.offered, alreadyHad, keep, count: wanted });
  if (words.length === 0) throw new Error('No more words fit. Try another position, or fewer filters.');
  const next = withTexts(workings, [...keep, ...words.map(({ text }) => text)]);
  return { ...next, picked: words.map(({ key }) => key), offered };
}

/** Brings back the earlier pick, and leaves whatever the therapist has ticked or typed since. */
export function undoPick(workings: Workings, before: Workings): Workings {
  const earlier = textsOf(before).filter((text) => before.picked.includes(wordKey(text)));
  return { ...withTexts(workings, [...ownTexts(workings), ...earlier]), picked: before.picked };
}

/** What the cap does to a session, or undefined when it does nothing. */
export function describeCut(
  length: SessionLength,
  { sessionMaxMin, repeatsPerWord }: ListeningSettings,
): string | undefined {
  if (!length.cutShort) return undefined;
  const effect =
    length.unplayedWords > 0
      ? `about ${count(length.unplayedWords, 'word')} would not play at all`
      : `some words play ${length.fullRounds === 1 ? 'once' : `${length.fullRounds} times`}, not ${repeatsPerWord} times`;
  return `The ${sessionMaxMin}-minute cap cuts this short (${describeDuration(length.uncappedMs / 1000)} in full): ${effect}.`;
}
