import type { ReactElement } from 'react';
import { Banner } from '@/design-system';
import { count } from '@/domain/plural';
import { useNewlyKeptAside } from '@/stores/records/keptAside';

export function KeptAsideNotice(): ReactElement | null {
  const found = useNewlyKeptAside();
  if (found === 0) return null;
  const were = found === 1 ? 'was' : 'were';
  return <Banner kind="warning" message={`${count(found, 'saved item')} could not be read and ${were} kept aside.`} />;
}
