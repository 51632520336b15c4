import type { ReactElement } from 'react';
import { ApiError } from '@/api/http';
import { Banner, messageOf } from '@/design-system';

/** Says why a sync loop's last round failed, if it did. */
export function SyncStatusLine({ failure }: { failure: unknown }): ReactElement | null {
  if (!failure) return null;
  if (failure instanceof ApiError && failure.passing) return <Banner kind="offline" message="Will sync when online" />;
  return <Banner kind="failure" message={messageOf(failure)} />;
}
