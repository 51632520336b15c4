import { sessionSchema, type Session } from '@/domain/records';
import { children } from '@/stores/children';
import type { ById } from '@/stores/records/collection';
import { createFamilyCollection, type Unstamped } from '@/stores/records/familyCollection';

/** The date leads the key, so that launch can read this week alone. */
export const sessions = createFamilyCollection({
  name: 'session',
  schema: sessionSchema,
  nameOf: ({ localDate, id }) => `${localDate}/${id}`,
});

/** Sessions never change, so logging one twice is harmless. A deleted child's session is dropped. */
export async function logSession(session: Unstamped<Session>): Promise<void> {
  await sessions.load((name) => name.endsWith(session.id));
  await sessions.write(session.id, (logged) => (logged || !children.get(session.childId) ? undefined : session));
}

// Grouped once for each change, however many cards ask.
const grouped = new WeakMap<ById<Session>, Map<string, Session[]>>();
const NONE: Session[] = [];

function byChild(all: ById<Session>): Map<string, Session[]> {
  const known = grouped.get(all);
  if (known) return known;
  const groups = new Map<string, Session[]>();
  for (const session of all.values()) {
    if (!groups.get(session.childId)?.push(session)) groups.set(session.childId, [session]);
  }
  grouped.set(all, groups);
  return groups;
}

export const useSessionsOf = (childId: string): Session[] => sessions.use((all) => byChild(all).get(childId) ?? NONE);
