import { dependingOn, SHELF_NAMES, type Entry, type Write } from '@/domain/therapist/writes';
import { remember } from '@/domain/builder/remember';
import { newId } from '@/services/random';
import { change, currentDesk, useView } from './desk';
import { asDraft } from './lists';
import { refreshShelf } from './shelves';
import type { View } from './view';

const refusedIn = remember((entries: View['entries']) => [...entries.values()].filter(({ refusal }) => refusal));

/** The writes that the server turned down. Each stays until the therapist decides about it. */
export const useRefused = (): Entry[] => refusedIn(useView(({ entries }) => entries));

/** Says what did not happen. */
export function describeRefused(write: Write): string {
  const { lists, children } = currentDesk().view.getState();
  if (write.type === 'word') return `The word “${write.word.text}” is only on this device.`;
  if (write.type === 'list') return `Your version of “${write.list.title}” is only on this device.`;
  if (write.type === 'child') return `Your changes for ${write.child.label} are only on this device.`;
  if (write.type !== 'assignment') return `“${write.name}” was not deleted.`;
  const [list, child] = [lists.get(write.listId), children.get(write.childId)];
  return `${list ? `“${list.title}”` : 'A list'} was not sent to ${child?.label ?? 'a child'}.`;
}

export const retryRefused = (): Promise<void> =>
  change(({ entries }) => ({ writes: refusedIn(entries).map(({ write }) => write) }));

async function giveUp(id: string, instead: (write: Write) => Write[]): Promise<void> {
  const desk = currentDesk();
  await change(({ entries, fetched }) => {
    const entry = entries.get(id);
    if (!entry?.refusal) return {};
    const childStays = fetched.children?.children.some((child) => child.id === id);
    return { writes: instead(entry.write), drop: [id, ...(childStays ? [] : dependingOn(entries.values(), id))] };
  });
  // The entry may have covered an earlier write that the server did take. Failing that, the next refresh shows it.
  void Promise.allSettled(SHELF_NAMES.map((name) => refreshShelf(desk, name)));
}

export const discardRefused = (id: string): Promise<void> => giveUp(id, () => []);

/** The way on for a list that another device published first, or that has lost a recording. */
export const keepAsNewDraft = (id: string): Promise<void> =>
  giveUp(id, (write) => (write.type === 'list' ? [asDraft({ ...write.list, id: newId() })] : []));
