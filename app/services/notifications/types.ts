import type { Alarm, Note } from '@/domain/reminders';

export type Permission = 'granted' | 'denied' | 'unasked';

export interface Audience {
  /** While this is true, nothing is shown over the app. */
  isBusy: () => boolean;
  onTap: (childId: string) => void;
  /** A browser cannot always show a notification, so the page shows it too. */
  showInApp: (note: Note) => void;
}

export interface Notifications {
  onlyWhileOpen: boolean;
  permission: () => Promise<Permission>;
  ask: () => Promise<Permission>;
  /** Afterwards these alarms are scheduled, and no others. */
  schedule: (alarms: Alarm[]) => Promise<void>;
  show: (note: Note) => Promise<void>;
  /** Returns the function that stops listening. */
  listen: (audience: Audience) => () => void;
}
