import type { ReactElement } from 'react';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { Banner, Button, confirm, Section, Text } from '@/design-system';
import { count } from '@/domain/plural';
import { unlinkDevices, useFamilySyncFailure, useSetAsideCount, useSyncedGroupId } from '@/stores/family';

async function askToUnlink(): Promise<void> {
  const agreed = await confirm({
    title: 'Unlink all family devices?',
    message: 'Sharing stops on every device, and the copy on the server is deleted. Each device keeps what it has.',
    yes: 'Unlink',
    danger: true,
  });
  if (agreed) await unlinkDevices();
}

export function Linked({ groupId, showCode }: { groupId: string; showCode: ReactElement }): ReactElement {
  const failure = useFamilySyncFailure();
  const synced = useSyncedGroupId() === groupId;
  const setAside = useSetAsideCount();
  return (
    <>
      <Banner kind="done" message={`This device is linked.${failure ? '' : synced ? ' Up to date.' : ' Syncing…'}`} />
      <SyncStatusLine failure={failure} />
      {setAside > 0 && (
        <Banner
          kind="warning"
          message={`${count(setAside, 'shared item')} could not be read and ${setAside === 1 ? 'was' : 'were'} set aside. To share everything afresh, unlink and pair again.`}
        />
      )}
      <Section title="Add another device">
        <Text tone="quiet">Show a code here, and enter it on the new device.</Text>
        {showCode}
      </Section>
      <Section title="Stop sharing">
        <Text tone="quiet">Unlink if a device is lost, or before entering a code from another device here.</Text>
        <Button look="danger" icon="unlink" label="Unlink" onPress={askToUnlink} />
      </Section>
    </>
  );
}
