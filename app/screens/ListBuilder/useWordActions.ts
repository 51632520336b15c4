import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { showFailure, showToast } from '@/design-system';
import type { BankWord } from '@/domain/builder';
import { addWords, placeOf, swapWord, textsOf } from '@/domain/builder/draft';
import { useHearing } from '@/hooks/useHearing';
import type { TherapistNavigation } from '@/navigators/stacks/TherapistStack/types';
import { feelTick } from '@/services/haptics';
import type { DraftAtWork } from './useDraft';

export interface WordActions {
  /** Adds the word, or removes it with an offer to undo. */
  toggle: (word: BankWord) => void;
  swap: (word: BankWord, other: BankWord) => void;
  hear: (word: BankWord) => void;
  record: (words: BankWord[]) => void;
  /** Opens a word's sounds, or closes them. */
  showSounds: (text: string | undefined) => void;
}

/** The actions stay the same object, so that a tick redraws one row and no others. */
export function useWordActions({ change, workings: { language } }: DraftAtWork): [WordActions, soundsOf?: string] {
  const navigation = useNavigation<TherapistNavigation>();
  const play = useHearing();
  const [soundsOf, showSounds] = useState<string>();

  const actions = useMemo<WordActions>(
    () => ({
      showSounds,
      toggle: ({ key, text }) =>
        change((workings) => {
          feelTick();
          const place = placeOf(workings, key);
          const removed = textsOf(workings)[place];
          if (removed === undefined) return addWords(workings, [text]);
          const undo = (): unknown => change((now) => addWords(now, [removed], place));
          showToast(`Removed “${removed}”`, { label: 'Undo', onPress: undo });
          return swapWord(workings, key);
        }),
      swap: ({ key }, { text }) => change((workings) => swapWord(workings, key, text)),
      hear: ({ libraryWord }) => void play([libraryWord?.audioFileId ?? '']).catch(showFailure),
      record: (words) => navigation.navigate('RecordWords', { language, texts: words.map(({ text }) => text) }),
    }),
    [change, language, navigation, play],
  );
  return [actions, soundsOf];
}
