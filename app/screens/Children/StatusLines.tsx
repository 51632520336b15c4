import type { ReactElement } from 'react';
import { FamilyEndedNotice } from '@/components/FamilyEndedNotice';
import { SyncStatusLine } from '@/components/SyncStatusLine';
import { Banner } from '@/design-system';
import { count } from '@/domain/plural';
import { listArrivalNotifier } from '@/stores/arrivals';
import { useFamilySyncFailure } from '@/stores/family';
import { useNewlyKeptAside } from '@/stores/records/keptAside';

export function StatusLines(): ReactElement {
  const keptAside = useNewlyKeptAside();
  const arrivalFailure = listArrivalNotifier.useStatus(({ failure }) => failure);
  const familyFailure = useFamilySyncFailure();
  const were = keptAside === 1 ? 'was' : 'were';
  return (
    <>
      {keptAside > 0 && (
        <Banner
          kind="warning"
          message={`${count(keptAside, 'saved item')} could not be read and ${were} kept aside.`}
        />
      )}
      <FamilyEndedNotice />
      <SyncStatusLine failure={arrivalFailure ?? familyFailure} />
    </>
  );
}
