import { useState, type ReactElement } from 'react';
import { hasCode } from '@/api/http';
import { CodeCard } from '@/components/CodeCard';
import { ListChooser } from '@/components/ListChooser';
import { TherapistStatus } from '@/components/TherapistStatus';
import { Banner, confirm, Row, RowGroup, ScreenFrame, showToast, Spinner } from '@/design-system';
import { describeLink } from '@/domain/therapist/wording';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';
import type { TherapistScreenProps } from '@/navigators/stacks/TherapistStack/types';
import { replaceChildCode, unlinkFamily, useCaseloadChild, useShelfQuery } from '@/stores/therapist';

/** The family is in the room, so the screen should notice their link while they are still there. */
const WATCH_EVERY_MS = 3000;

async function confirmReplacement(childId: string): Promise<void> {
  const message = 'The current code stops working. Devices that are already linked stay linked.';
  if (!(await confirm({ title: 'Replace the code?', message, yes: 'Replace code' }))) return;
  await replaceChildCode(childId);
  showToast('The code is replaced.');
}

async function confirmUnlink(childId: string): Promise<void> {
  const message =
    'Every linked device stops getting your lists and settings, and keeps the lists that it has. The code is replaced too.';
  if (!(await confirm({ title: 'Unlink the family?', message, yes: 'Unlink', danger: true }))) return;
  await unlinkFamily(childId);
  showToast('The family is unlinked.');
}

export function HandOverScreen({ navigation, route }: TherapistScreenProps<'HandOver'>): ReactElement | null {
  const { childId } = route.params;
  const child = useCaseloadChild(childId);
  const { failureReason, isFetching } = useShelfQuery('children', WATCH_EVERY_MS);
  const [choosing, setChoosing] = useState(false);
  useLeaveWhen(!child);
  if (!child) return null;

  const offline = hasCode(failureReason, 'unreachable');
  const next = child.code ? 'This one is as this device last saw it.' : 'This one appears once you are online.';
  return (
    <ScreenFrame title="Hand over" intro={child.label}>
      <TherapistStatus />
      {offline && <Banner kind="offline" message={`Codes need a connection. ${next}`} />}
      {child.linkedAt && <Banner kind="done" message={describeLink(child)} />}
      {child.code ? (
        <CodeCard
          purpose="therapist"
          code={child.code}
          note="The parent scans or types this under Link therapist. It works until you replace it."
        />
      ) : (
        isFetching && !offline && <Spinner label="Getting the code" />
      )}
      <RowGroup>
        <Row dense icon="list" title="One-off code for a list" onPress={() => setChoosing(true)} />
        {child.code && <Row dense icon="redo" title="Replace code" onPress={() => confirmReplacement(childId)} />}
        {child.linkedAt && (
          <Row dense icon="unlink" tone="danger" title="Unlink family" onPress={() => confirmUnlink(childId)} />
        )}
      </RowGroup>
      {choosing && (
        <ListChooser
          title="One-off code"
          onChoose={({ id }) => navigation.navigate('ListCode', { listId: id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </ScreenFrame>
  );
}
