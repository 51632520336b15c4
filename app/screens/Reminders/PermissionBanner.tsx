import type { ReactElement } from 'react';
import { Banner, Button } from '@/design-system';
import { openSystemSettings } from '@/services/systemSettings';
import { askToNotify, useNotificationPermission } from '@/stores/reminders/schedule';

export function PermissionBanner({ wanted }: { wanted: boolean }): ReactElement | null {
  const permission = useNotificationPermission();
  if (permission === 'unasked' && wanted) {
    return (
      <Banner kind="warning" message="Reminders need your permission to show notifications on this device.">
        <Button compact look="secondary" label="Allow notifications" onPress={askToNotify} />
      </Banner>
    );
  }
  if (permission !== 'denied') return null;
  if (!openSystemSettings) {
    const message =
      "Notifications are turned off. Allow them in the browser's site settings, or reminders show only in this page.";
    return <Banner kind="warning" message={message} />;
  }
  return (
    <Banner kind="warning" message="Notifications are turned off, so reminders cannot show on this device.">
      <Button compact look="secondary" label="Open settings" onPress={openSystemSettings} />
    </Banner>
  );
}
