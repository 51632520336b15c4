import { useState, type ReactElement } from 'react';
import { wordKey } from '@contract/text';
import { WordRecorder } from '@/components/WordRecorder';
import type { TherapistScreenProps } from '@/navigators/stacks/TherapistStack/types';
import { readClip } from '@/stores/clips';
import { fetchClip, saveRecording, useWordBank } from '@/stores/therapist';

export function RecordWordsScreen({ navigation, route }: TherapistScreenProps<'RecordWords'>): ReactElement {
  const { texts, language } = route.params;
  const bank = useWordBank(language);
  const words = [...new Map(texts.map((text) => [wordKey(text), text]))].map(([key, text]) => {
    const audioId = bank.byKey.get(key)?.libraryWord?.audioFileId ?? '';
    return { key, text, audioId, recorded: !!audioId };
  });
  const [startAt] = useState((words.find(({ recorded }) => !recorded) ?? words[0])?.key);

  return (
    <WordRecorder
      words={words}
      startAt={startAt}
      doneByItself={words.length > 1}
      onClip={({ text }, wav) => saveRecording(language, text, wav)}
      loadClip={async ({ audioId }) => readClip(await fetchClip(audioId))}
      onDone={() => navigation.goBack()}
    />
  );
}
