import type { ReactElement } from 'react';
import { FamilyEndedNotice } from '@/components/FamilyEndedNotice';
import { KeptAsideNotice } from '@/components/KeptAsideNotice';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { listArrivalNotifier } from '@/stores/arrivals';
import { useFamilySyncFailure } from '@/stores/family';

export function StatusLines(): ReactElement {
  const arrivalFailure = listArrivalNotifier.useStatus(({ failure }) => failure);
  const familyFailure = useFamilySyncFailure();
  return (
    <>
      <KeptAsideNotice />
      <FamilyEndedNotice />
      <SyncStatusLine failure={arrivalFailure ?? familyFailure} />
    </>
  );
}
