import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner, Button, confirm } from '@/design-system';
import { count } from '@/domain/plural';
import type { Entry } from '@/domain/therapist/writes';
import type { TherapistNavigation } from '@/navigators/stacks/TherapistStack/types';
import {
  describeRefused,
  discardRefused,
  keepAsNewDraft,
  retryRefused,
  useRefused,
  useSendFailure,
  useSessionExpired,
} from '@/stores/therapist';
import { SyncStatusLine } from './SyncStatusLine';

async function confirmDiscard({ id, write }: Entry): Promise<void> {
  const message = `${describeRefused(write)} Discarding the change cannot be undone.`;
  if (await confirm({ title: 'Discard this change?', message, yes: 'Discard', danger: true })) await discardRefused(id);
}

function Refusal({ entry, others }: { entry: Entry; others: number }): ReactElement {
  const { id, write, refusal } = entry;
  const asDraft = write.type === 'list' && refusal?.error !== 'limit_reached';
  const more = others > 0 ? ` ${count(others, 'other change was', 'other changes were')} refused too.` : '';
  return (
    <Banner kind="failure" message={`${describeRefused(write)} ${refusal?.message}${more}`}>
      {asDraft ? (
        <Button compact look="secondary" label="Keep as a new draft" onPress={() => keepAsNewDraft(id)} />
      ) : (
        <Button compact look="secondary" label="Try again" onPress={retryRefused} />
      )}
      <Button compact look="plain" label="Discard" onPress={() => confirmDiscard(entry)} />
    </Banner>
  );
}

/** Says when a therapist's changes are not reaching the server, and what to do about it. Otherwise it draws nothing. */
export function TherapistStatus(): ReactElement {
  const navigation = useNavigation<TherapistNavigation>();
  const failure = useSendFailure();
  const [refused, ...others] = useRefused();
  return (
    <>
      {useSessionExpired() ? (
        <Banner kind="warning" message="Please sign in again to sync. Everything on this device is kept.">
          <Button compact look="secondary" label="Sign in again" onPress={() => navigation.navigate('SignInAgain')} />
        </Banner>
      ) : (
        <SyncStatusLine failure={failure} />
      )}
      {refused && <Refusal entry={refused} others={others.length} />}
    </>
  );
}
