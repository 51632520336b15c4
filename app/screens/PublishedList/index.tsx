import { useState, type ReactElement } from 'react';
import { groupedRows } from '@/components/groupedRows';
import { confirmListDeletion } from '@/components/listDeletion';
import { SendSheet } from '@/components/SendSheet';
import { TherapistStatus } from '@/components/TherapistStatus';
import { Button, Icon, IconButton, Row, RowGroup, ScreenFrame } from '@/design-system';
import { count } from '@/domain/plural';
import { nameAll } from '@/domain/therapist/wording';
import { useHearing } from '@/hooks/useHearing';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import type { TherapistScreenProps } from '@/navigators/stacks/TherapistStack/types';
import { draftFrom, duplicateList, useCaseload, useTherapistList } from '@/stores/therapist';

export function PublishedListScreen({ navigation, route }: TherapistScreenProps<'PublishedList'>): ReactElement | null {
  const { listId } = route.params;
  const list = useTherapistList(listId);
  const holders = useCaseload().filter(({ assignedListIds }) => assignedListIds.includes(listId));
  const hear = useHearing();
  const [sending, setSending] = useState(false);
  useLeaveWhen(list?.status !== 'published');
  if (list?.status !== 'published') return null;

  const build = async (draft: Promise<string>): Promise<void> =>
    navigation.replace('ListBuilder', { listId: await draft });
  const sentTo = holders.length ? `Sent to ${nameAll(holders.map(({ label }) => label))}` : 'Not sent to a child yet';
  const items = list.words.map((word, index) => ({ ...word, id: String(index) }));

  return (
    <ScreenFrame
      title={list.title}
      intro={sentTo}
      actions={
        <>
          <IconButton icon="duplicate" label="Duplicate" onPress={() => build(duplicateList(list))} />
          <IconButton icon="delete" label="Delete list" onPress={() => confirmListDeletion(list)} />
        </>
      }
      list={groupedRows([{ title: count(items.length, 'word'), note: 'Tap a word to hear it', items }], (word) => (
        <Row
          dense
          title={word.text}
          label={`Hear ${word.text}`}
          trailing={<></>}
          leading={<Icon name="play" tone="accent" />}
          onPress={() => hear([word.audioFileId])}
        />
      ))}
      footer={<Button icon="send" label="Send to children" onPress={() => setSending(true)} />}
    >
      <TherapistStatus />
      <RowGroup>
        <Row dense icon="edit" title="Edit as a new draft" onPress={() => build(draftFrom(list))} />
        <Row dense icon="qr" title="One-off code" onPress={() => navigation.navigate('ListCode', { listId })} />
      </RowGroup>
      {sending && <SendSheet list={list} onSent={() => setSending(false)} onClose={() => setSending(false)} />}
    </ScreenFrame>
  );
}
