import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { DEFAULT_LISTENING_SETTINGS, type ListeningSettings } from '@contract/listeningSettings';
import { wordKey } from '@contract/text';
import { showFailure } from '@/design-system';
import { lookUpWord, suggestTitle, type BankWord, type WordBank } from '@/domain/builder';
import { newWorkings, storableTexts, targetOf, workingsOf, type Workings } from '@/domain/builder/draft';
import { readTyped } from '@/domain/wordLists';
import {
  useCaseloadChild,
  useLanguage,
  useListsSentTo,
  useTherapistList,
  useTherapistLists,
  useWordBank,
  type CaseloadChild,
  type Draft,
} from '@/stores/therapist';
import { keptBesideDraft } from '@/stores/typedWords/therapistDrafts';

export interface DraftAtWork {
  workings: Workings;
  /** Applies a change to the latest workings and returns the result. A change that throws changes nothing. */
  change: (next: (workings: Workings) => Workings) => Workings;
  /** What is saved and published. */
  list: Draft;
  words: BankWord[];
  bank: WordBank;
  /** Why the typed text cannot be published as it is. */
  limit?: string;
  /** The child that the list is for, with the keys of the words that they already had. */
  child?: CaseloadChild;
  had: ReadonlySet<string>;
  settings: ListeningSettings;
}

const keysOf = (texts: string[]): string => texts.map(wordKey).join('\n');

export function useDraft(id: string, childId: string | undefined): DraftAtWork {
  const [stored, child, sent] = [useTherapistList(id), useCaseloadChild(childId), useListsSentTo(childId)];
  const [usualLanguage, allLists] = [useLanguage(), useTherapistLists()];
  const [first] = useState(() =>
    stored ? workingsOf(stored) : newWorkings(sent[0]?.language ?? usualLanguage, sent[0]?.target ?? null),
  );
  const [taken] = useState(() => allLists.flatMap((list) => (list.id === id ? [] : list.title)));
  const [workings, setWorkings] = useState(first);
  const latest = useRef(first);

  const change = useCallback<DraftAtWork['change']>((next) => {
    latest.current = next(latest.current);
    setWorkings(latest.current);
    return latest.current;
  }, []);

  useEffect(() => {
    keptBesideDraft(id).then((typed) => {
      // The draft may have been edited on another device since.
      const agrees = typed && keysOf(storableTexts({ ...first, typed })) === keysOf(storableTexts(first));
      if (agrees && latest.current === first) change((now) => ({ ...now, typed }));
    }, showFailure);
  }, [id, first, change]);

  const bank = useWordBank(workings.language);
  const { words, list } = useMemo(() => {
    const { language, chosen, ownTitle } = workings;
    const found = storableTexts(workings).map((text) => lookUpWord(bank, text));
    const texts = found.map(({ text }) => text);
    const target = targetOf(chosen, found);
    const title = ownTitle ?? suggestTitle(language, target, texts, taken);
    return { words: found, list: { id, title, language, target, words: texts.map((text) => ({ text })) } };
  }, [id, workings, bank, taken]);
  const had = useMemo(() => new Set(sent.flatMap((each) => each.words.map(({ text }) => wordKey(text)))), [sent]);

  const settings = child?.settings ?? DEFAULT_LISTENING_SETTINGS;
  return { workings, change, list, words, bank, limit: readTyped(workings.typed).limit, child, had, settings };
}
