import { useEffect, type ReactElement } from 'react';
import { WordRecorder } from '@/components/WordRecorder';
import { clipPathOf } from '@/domain/records/clipPaths';
import { RECORD_PROMPTS } from '@/domain/records/readiness';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { readClip, saveClip, useClips } from '@/stores/clips';
import { noteRecorded, readiness, useList } from '@/stores/lists';

const MADE_ELSEWHERE = `${RECORD_PROMPTS.elsewhere}. Recordings stay on the device that made them.`;

export function RecordScreen({ navigation, route }: ParentScreenProps<'Record'>): ReactElement | null {
  const list = useList(route.params.listId);
  const clips = useClips();
  const gone = !list;
  useEffect(() => {
    if (gone) navigation.popTo('Children');
  }, [gone, navigation]);
  if (!list) return null;

  const words = list.words.map((word) => {
    const key = clipPathOf(word);
    return { key, text: word.text, recorded: clips.has(key) };
  });
  return (
    <WordRecorder
      words={words}
      note={readiness(list).state === 'elsewhere' ? MADE_ELSEWHERE : undefined}
      onClip={async ({ key }, wav) => {
        await saveClip(key, wav);
        await noteRecorded(list.id);
      }}
      loadClip={({ key }) => readClip(key)}
      onDone={navigation.goBack}
    />
  );
}
