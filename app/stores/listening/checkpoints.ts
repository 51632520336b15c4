import { sessionSchema, type Session } from '@/domain/records';
import { createCollection } from '@/stores/records/collection';
import type { Unstamped } from '@/stores/records/familyCollection';
import { logSession } from '@/stores/sessions';

export type Entry = Unstamped<Session>;

/** Each session as it would be logged if the app were killed now. One stays until the log has it. */
const checkpoints = createCollection<Entry>({
  name: 'checkpoint',
  schema: sessionSchema.omit({ updatedAt: true, updatedBy: true }),
});

/** This launch's sessions that the log does not have yet. One that is still under way has no entry. */
const unlogged = new Map<string, Entry | undefined>();

/** A refused checkpoint must not disturb the child. If the device is still full at the end, the parent is told then. */
export function saveCheckpoint(entry: Entry): Promise<void> {
  if (!unlogged.has(entry.id)) unlogged.set(entry.id, undefined);
  return checkpoints.save(entry).catch(() => undefined);
}

async function moveToLog(entry: Entry): Promise<void> {
  await logSession(entry).catch((cause: unknown) => {
    const message = 'The session is not in the log yet. The device may be full: free some space, and it will be added.';
    throw new Error(message, { cause });
  });
  await checkpoints.remove([entry.id]).catch(() => undefined);
  unlogged.delete(entry.id);
}

export async function logEnded(entry: Entry): Promise<void> {
  unlogged.set(entry.id, entry);
  await saveCheckpoint(entry);
  await moveToLog(entry);
}

/** Logs what a killed app or a full device left behind. */
export async function logLeftovers(): Promise<void> {
  await checkpoints.load();
  const fromEarlierLaunches = checkpoints.all().filter(({ id }) => !unlogged.has(id));
  for (const entry of [...fromEarlierLaunches, ...unlogged.values()]) if (entry) await moveToLog(entry);
}
