import { format } from 'date-fns/format';
import { describeDuration } from '@/domain/duration';
import type { Session } from '@/domain/records';
import { addDays } from './calendar';
import { completedDays, describeDays, weeksOf } from './weeks';

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
export const STATUS_LABELS = { completed: 'Completed', partial: 'Partial' } as const;

// Noon exists on every local date, whatever the clocks do.
const write = (date: string, pattern: string): string => format(new Date(`${date}T12:00:00`), pattern);

export const describeDate = (date: string): string => write(date, 'EEE d MMM');

export const describeWeek = (monday: string): string =>
  `${write(monday, 'd MMM')} – ${write(addDays(monday, 6), 'd MMM yyyy')}`;

interface Summary {
  name: string;
  sessions: Session[];
  daysPerWeek: number;
  thisMonday: string;
  titleOf: (listId: string) => string | undefined;
}

/** The log as plain text: each week's days against the target, then the sessions. */
export function summarise({ name, sessions, daysPerWeek, thisMonday, titleOf }: Summary): string {
  const weeks = weeksOf(sessions);
  const byMonday = new Map(weeks.map((week) => [week.monday, week.sessions]));
  const mondays = [...byMonday.keys(), thisMonday].sort();
  const weekLines: string[] = [];
  // A week without listening is news too, but a long break takes one line.
  for (const [index, monday] of [...new Set(mondays)].reverse().entries()) {
    const days = describeDays(completedDays(byMonday.get(monday) ?? [], monday), daysPerWeek);
    const later = mondays.find((other) => other > monday);
    if (index > 0 && later && later > addDays(monday, 7)) {
      weekLines.push(
        `${write(addDays(monday, 7), 'd MMM')} – ${write(addDays(later, -1), 'd MMM yyyy')}: no listening`,
      );
    }
    weekLines.push(`${describeWeek(monday)}: ${days}${monday === thisMonday ? ' so far' : ''}`);
  }
  const sessionLines = weeks
    .flatMap((week) => week.sessions)
    .map(({ localDate, localTime, durationSec, status, listId }) =>
      [`${write(localDate, 'EEE d MMM yyyy')} ${localTime}`, describeDuration(durationSec), status, titleOf(listId)]
        .filter(Boolean)
        .join(', '),
    );
  return [
    `Listening log for ${name}`,
    '',
    'Days with a completed session, against the current target',
    ...weekLines,
    '',
    'Sessions (completed means that at least 60 % was played)',
    ...sessionLines,
    '',
  ].join('\n');
}
