import { useState, type ReactElement } from 'react';
import { LineSheet } from '@/components/LineSheet';
import { NextStep } from '@/components/NextStep';
import { SettingsEditor } from '@/components/SettingsEditor';
import { WaitingCodes } from '@/components/TherapistNews';
import { Button, confirm, IconButton, Row, RowGroup, ScreenFrame, Section, Text } from '@/design-system';
import { childNameSchema, type Child } from '@/domain/records';
import { describeReminder } from '@/domain/reminders';
import { useChildOrLeave } from '@/hooks/useChildOrLeave';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { nameChild } from '@/stores/children';
import { deleteChild } from '@/stores/deletions';
import { useLinkedTherapist } from '@/stores/links';
import { useListToPlay } from '@/stores/lists';
import { useReminder } from '@/stores/reminders';
import { changeOwnSettings, useSettings } from '@/stores/settings';
import { ActiveList } from './ActiveList';

async function confirmDeletion({ id, name }: Child): Promise<void> {
  const agreed = await confirm({
    title: `Delete ${name}?`,
    message: `This removes ${name}'s lists, recordings, log and reminders, on linked family devices too. It cannot be undone.`,
    yes: 'Delete',
    danger: true,
  });
  if (agreed) await deleteChild(id);
}

export function ChildDetailScreen({ navigation, route }: ParentScreenProps<'ChildDetail'>): ReactElement | null {
  const { childId } = route.params;
  const child = useChildOrLeave(childId);
  const list = useListToPlay(child);
  const therapist = useLinkedTherapist(childId);
  const settings = useSettings(childId);
  const reminder = useReminder(childId);
  const [renaming, setRenaming] = useState(false);
  if (!child) return null;

  return (
    <ScreenFrame
      title={child.name}
      actions={<IconButton icon="edit" label="Rename" onPress={() => setRenaming(true)} />}
      footer={<NextStep child={child} list={list} />}
    >
      <WaitingCodes childId={childId} />
      <ActiveList childId={childId} list={list} />
      <RowGroup>
        <Row dense icon="list" title="Lists" onPress={() => navigation.navigate('Lists', { childId })} />
        <Row dense icon="log" title="Log" onPress={() => navigation.navigate('Log', { childId })} />
        <Row
          dense
          icon="reminder"
          title="Reminders"
          detail={describeReminder(reminder)}
          onPress={() => navigation.navigate('Reminders', { childId })}
        />
        <Row
          dense
          icon="link"
          title="Link therapist"
          detail={therapist && `Linked to ${therapist.label}`}
          onPress={() => navigation.navigate('LinkTherapist', { childId })}
        />
      </RowGroup>
      <Section title="Listening settings">
        {therapist && (
          <Text kind="small" tone="quiet">
            Set by your therapist.
          </Text>
        )}
        <SettingsEditor
          settings={settings}
          onChange={therapist ? undefined : (changed) => changeOwnSettings(childId, changed)}
        />
      </Section>
      <Button look="danger" icon="delete" label="Delete child" onPress={() => confirmDeletion(child)} />
      {renaming && (
        <LineSheet
          title="Rename"
          label="Name"
          initial={child.name}
          autoCapitalize="words"
          schema={childNameSchema}
          onSave={(name) => nameChild(childId, name)}
          onClose={() => setRenaming(false)}
        />
      )}
    </ScreenFrame>
  );
}
