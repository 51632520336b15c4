import { nextRing, type Alarm, type Note } from '@/domain/reminders';
import type { Audience, Notifications, Permission } from './types';

const CHECK_MS = 10_000;
/** A computer that wakes later than this has missed the moment. */
const LATEST_MS = 30 * 60_000;
const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' } as const;

let audience: Audience | undefined;
let scheduled: Alarm[] = [];
let checkedAt = Date.now();

// Safari on an iPhone has no notifications, and the message in the page needs no permission.
const permission = (): Permission => ('Notification' in window ? PERMISSIONS[Notification.permission] : 'granted');

async function show(note: Note): Promise<void> {
  if (!audience || audience.isBusy()) return;
  audience.showInApp(note);
  if (permission() !== 'granted') return;
  try {
    new Notification(note.title, { body: note.body }).onclick = () => {
      focus();
      audience?.onTap(note.childId);
    };
  } catch {
    // Phone browsers refuse a page's own notifications.
  }
}

function ringDue(): void {
  const now = Date.now();
  const since = new Date(Math.max(checkedAt, now - LATEST_MS));
  checkedAt = now;
  for (const alarm of scheduled) if (nextRing(alarm, since).getTime() <= now) void show(alarm);
}

export const notifications: Notifications = {
  onlyWhileOpen: true,
  permission: async () => permission(),
  async ask() {
    if ('Notification' in window) await Notification.requestPermission();
    return permission();
  },
  async schedule(alarms) {
    ringDue();
    scheduled = alarms;
  },
  show,
  listen(listener) {
    audience = listener;
    const timer = setInterval(ringDue, CHECK_MS);
    return () => {
      audience = undefined;
      clearInterval(timer);
    };
  },
};
