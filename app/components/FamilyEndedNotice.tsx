import type { ReactElement } from 'react';
import { Banner, Button } from '@/design-system';
import { dismissEnded, useMembership } from '@/stores/family/membership';

/** Tells a device that another one has unlinked the family, until somebody has read it. */
export function FamilyEndedNotice(): ReactElement | null {
  if (!useMembership().endedElsewhere) return null;
  return (
    <Banner message="Your family devices have been unlinked. Everything is still on this device, and you can pair again under Family devices.">
      <Button compact look="secondary" label="OK" onPress={dismissEnded} />
    </Banner>
  );
}
