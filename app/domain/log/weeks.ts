import { count } from '@/domain/plural';
import type { Session } from '@/domain/records';
import { addDays, weekStartOf } from './calendar';

export interface Week {
  monday: string;
  /** Newest first. */
  sessions: Session[];
}

const wallClock = (session: Session): string => session.localDate + session.localTime + session.startedAt;

/** The weeks in which the child listened, newest first. */
export function weeksOf(sessions: Session[]): Week[] {
  const weeks: Week[] = [];
  for (const session of [...sessions].sort((a, b) => (wallClock(a) < wallClock(b) ? 1 : -1))) {
    const latest = weeks.at(-1);
    if (latest && session.localDate >= latest.monday) latest.sessions.push(session);
    else weeks.push({ monday: weekStartOf(session.localDate), sessions: [session] });
  }
  return weeks;
}

/** Monday to Sunday: whether each day has a completed session. */
export function completedDays(sessions: Session[], monday: string): boolean[] {
  const dates = new Set(sessions.filter(({ status }) => status === 'completed').map(({ localDate }) => localDate));
  return Array.from({ length: 7 }, (_, day) => dates.has(addDays(monday, day)));
}

/** "3 of 5 days". */
export const describeDays = (days: boolean[], target: number): string =>
  `${days.filter(Boolean).length} of ${count(target, 'day')}`;
