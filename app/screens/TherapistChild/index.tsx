import { useState, type ReactElement } from 'react';
import { ChildLabelSheet } from '@/components/ChildLabelSheet';
import { SettingsEditor } from '@/components/SettingsEditor';
import { TherapistStatus } from '@/components/TherapistStatus';
import { Button, confirm, IconButton, Row, RowGroup, ScreenFrame, Section } from '@/design-system';
import { describeLink } from '@/domain/therapist/wording';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import type { TherapistScreenProps } from '@/navigators/stacks/TherapistStack/types';
import { newId } from '@/services/random';
import {
  changeCaseloadChild,
  deleteCaseloadChild,
  useCaseloadChild,
  useShelfQuery,
  type CaseloadChild,
} from '@/stores/therapist';
import { SentLists } from './SentLists';

async function confirmDeletion(child: CaseloadChild): Promise<void> {
  const message =
    'The code stops working and the family is unlinked. They keep the lists that they already have. This cannot be undone.';
  if (await confirm({ title: `Delete ${child.label}?`, message, yes: 'Delete', danger: true }))
    await deleteCaseloadChild(child);
}

export function TherapistChildScreen({ navigation, route }: TherapistScreenProps<'Child'>): ReactElement | null {
  const { childId } = route.params;
  const child = useCaseloadChild(childId);
  const [renaming, setRenaming] = useState(false);
  useShelfQuery('children');
  useLeaveWhen(!child);
  if (!child) return null;

  return (
    <ScreenFrame
      title={child.label}
      actions={<IconButton icon="edit" label="Rename" onPress={() => setRenaming(true)} />}
      footer={
        <Button
          icon="add"
          label="New list"
          onPress={() => navigation.navigate('ListBuilder', { listId: newId(), childId })}
        />
      }
    >
      <TherapistStatus />
      <RowGroup>
        <Row
          icon={child.linkedAt ? 'link' : 'qr'}
          title="Hand over"
          detail={describeLink(child)}
          onPress={() => navigation.navigate('HandOver', { childId })}
        />
      </RowGroup>
      <SentLists child={child} />
      <Section title="Listening settings">
        <SettingsEditor settings={child.settings} onChange={(settings) => changeCaseloadChild(childId, { settings })} />
      </Section>
      <Button look="danger" icon="delete" label="Delete child" onPress={() => confirmDeletion(child)} />
      {renaming && (
        <ChildLabelSheet
          initial={child.label}
          onSave={(label) => changeCaseloadChild(childId, { label })}
          onClose={() => setRenaming(false)}
        />
      )}
    </ScreenFrame>
  );
}
