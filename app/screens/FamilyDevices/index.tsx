import type { ReactElement } from 'react';
import { CodeEntry } from '@/components/CodeEntry';
import { FamilyEndedNotice } from '@/components/FamilyEndedNotice';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { Banner, Button, ScreenFrame, Section, Spinner } from '@/design-system';
import { useFamilySyncFailure } from '@/stores/family';
import { useMembership, useMembershipLoaded } from '@/stores/family/membership';
import { Linked } from './Linked';
import { PairingSteps } from './PairingSteps';
import { usePairing } from './usePairing';

const INTRO =
  "Share children, lists, logs and settings, encrypted so that only your family's devices can read them. Your own recordings stay on each device.";

export function FamilyDevicesScreen(): ReactElement {
  const { shown, failure, begin, confirm, giveUp } = usePairing();
  const { groupId, ending } = useMembership();
  const loaded = useMembershipLoaded();
  const syncFailure = useFamilySyncFailure();
  if (shown) return <PairingSteps shown={shown} onConfirm={confirm} onGiveUp={giveUp} />;

  const showCode = <Button look="secondary" icon="devices" label="Show pairing code" onPress={() => begin()} />;
  const alone = (
    <>
      <FamilyEndedNotice />
      {ending.length > 0 && !!syncFailure && (
        <Banner message="This device is unlinked. The others will be told once it reaches the server." />
      )}
      <SyncStatusLine failure={syncFailure} />
      {!loaded && !syncFailure && <Spinner label="Loading" />}
      {loaded && (
        <>
          <Section title="On one device">{showCode}</Section>
          <Section title="On the other">
            <CodeEntry purpose="pairing" action="Link this device" onCode={begin} />
          </Section>
        </>
      )}
    </>
  );
  return (
    <ScreenFrame title="Family devices" intro={INTRO}>
      {!!failure && <Banner kind="failure" message={failure} />}
      {groupId ? <Linked groupId={groupId} showCode={showCode} /> : alone}
    </ScreenFrame>
  );
}
