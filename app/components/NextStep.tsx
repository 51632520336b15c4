import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/design-system';
import type { Child, WordList } from '@/domain/records';
import { RECORD_PROMPTS } from '@/domain/records/readiness';
import { useStartListening } from '@/hooks/useStartListening';
import type { ParentNavigation } from '@/navigators/stacks/ParentStack/types';
import { useReadiness } from '@/stores/lists';
import { DownloadProgress } from './DownloadProgress';

/** The one thing to do next for a child: enter words, finish recording them, or listen. */
export function NextStep({ child, list }: { child: Child; list: WordList | undefined }): ReactElement {
  const navigation = useNavigation<ParentNavigation>();
  if (list) return <ListStep list={list} />;
  return (
    <Button icon="add" label="Enter words" onPress={() => navigation.navigate('EnterWords', { childId: child.id })} />
  );
}

function ListStep({ list }: { list: WordList }): ReactElement {
  const navigation = useNavigation<ParentNavigation>();
  const start = useStartListening();
  const { state } = useReadiness(list);
  if (state === 'ready') return <Button icon="headphones" label="Start listening" onPress={() => start(list)} />;
  if (state === 'downloading') return <DownloadProgress list={list} />;
  return (
    <Button
      icon="microphone"
      label={RECORD_PROMPTS[state]}
      onPress={() => navigation.navigate('Record', { listId: list.id })}
    />
  );
}
