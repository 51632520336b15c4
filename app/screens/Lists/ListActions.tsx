import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row, RowGroup, Sheet, showToast, Text } from '@/design-system';
import type { WordList } from '@/domain/records';
import { RECORD_PROMPTS } from '@/domain/records/readiness';
import type { ParentNavigation } from '@/navigators/stacks/ParentStack/types';
import { activateList, archiveList, useReadiness } from '@/stores/lists';

interface Props {
  list: WordList;
  active: boolean;
  onClose: () => void;
}

export function ListActions({ list, active, onClose }: Props): ReactElement {
  const navigation = useNavigation<ParentNavigation>();
  const { state } = useReadiness(list);
  const { id: listId, childId } = list;
  const thenClose = (action: () => unknown) => async (): Promise<void> => {
    await action();
    onClose();
  };
  const archive = async (): Promise<void> => {
    await archiveList(list);
    showToast(`“${list.title}” is archived. Its recordings are kept.`);
  };

  return (
    <Sheet title={list.title} onClose={onClose}>
      <Text tone="quiet">{list.words.map(({ text }) => text).join(', ')}</Text>
      <RowGroup>
        {!active && <Row dense icon="headphones" title="Use this list" onPress={thenClose(() => activateList(list))} />}
        {list.source === 'parent' && (
          <Row
            dense
            icon="microphone"
            title={state === 'unfinished' || state === 'elsewhere' ? RECORD_PROMPTS[state] : 'Replay or redo words'}
            onPress={thenClose(() => navigation.navigate('Record', { listId }))}
          />
        )}
        {list.source === 'parent' && (
          <Row
            dense
            icon="edit"
            title="Edit words"
            onPress={thenClose(() => navigation.navigate('EnterWords', { childId, listId }))}
          />
        )}
        {list.status !== 'archived' && <Row dense icon="archive" title="Archive" onPress={thenClose(archive)} />}
      </RowGroup>
    </Sheet>
  );
}
