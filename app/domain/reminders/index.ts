import { WEEKDAYS } from '@/domain/log/wording';
import type { Child, Reminder } from '@/domain/records';

/** iOS keeps no more pending notifications than this. */
const MOST_ALARMS = 64;

export interface Note {
  childId: string;
  title: string;
  body: string;
}

export interface Alarm extends Note {
  id: string;
  /** 0 is Sunday. Without it, every day. */
  weekday?: number;
  hour: number;
  minute: number;
}

/** Monday first, with the numbers that reminders store. */
export const REMINDER_DAYS = WEEKDAYS.map((name, index) => ({ name, weekday: (index + 1) % 7 }));

export function nextRing({ weekday, hour, minute }: Alarm, after: Date): Date {
  for (let days = 0; ; days++) {
    const ring = new Date(after.getFullYear(), after.getMonth(), after.getDate() + days, hour, minute);
    if (ring > after && (weekday === undefined || ring.getDay() === weekday)) return ring;
  }
}

function alarmsOf({ id, name }: Child, { weekdays, time }: Reminder): Alarm[] {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const note = { childId: id, title: `Listening time for ${name}`, body: 'A few calm minutes, whenever it suits you.' };
  const days = [...new Set(weekdays)];
  if (days.length === 7) return [{ ...note, id, hour, minute }];
  return days.map((weekday) => ({ ...note, id: `${id}/${weekday}`, weekday, hour, minute }));
}

/** Every notification that should be scheduled. Where they do not all fit, the soonest. */
export function planAlarms(children: Child[], reminders: ReadonlyMap<string, Reminder>, now: Date): Alarm[] {
  return children
    .flatMap((child) => {
      const reminder = reminders.get(child.id);
      return reminder?.enabled ? alarmsOf(child, reminder) : [];
    })
    .sort((a, b) => nextRing(a, now).getTime() - nextRing(b, now).getTime())
    .slice(0, MOST_ALARMS);
}

export const rings = (reminder: Reminder | undefined): reminder is Reminder =>
  !!reminder?.enabled && reminder.weekdays.length > 0;

/** "Mon, Wed at 17:00". */
export function describeReminder(reminder: Reminder | undefined): string {
  if (!rings(reminder)) return 'Off';
  const days = REMINDER_DAYS.filter(({ weekday }) => reminder.weekdays.includes(weekday));
  return `${days.length === 7 ? 'Every day' : days.map(({ name }) => name.slice(0, 3)).join(', ')} at ${reminder.time}`;
}
