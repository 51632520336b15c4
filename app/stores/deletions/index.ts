import { childIdOf, deletionSchema } from '@/domain/records';
import { children } from '@/stores/children';
import { removeClips } from '@/stores/clips';
import { loadHistory } from '@/stores/history';
import { feeds, links } from '@/stores/links';
import { clipsOnlyIn, lists } from '@/stores/lists';
import { createFamilyCollection } from '@/stores/records/familyCollection';
import { reminders } from '@/stores/reminders';
import { sessions } from '@/stores/sessions';
import { ownSettings } from '@/stores/settings';

/** A deletion is stored first and kept for good, so a purge that is cut short is finished at the next launch. */
export const deletions = createFamilyCollection({ name: 'deletion', schema: deletionSchema });

const isDeleted = (record: { id: string; childId?: string }): boolean => !!deletions.get(childIdOf(record));

export const removeDeletedChildren = (): Promise<void> => children.remove(deletions.all().map(({ id }) => id));

/** Removes every record and clip of every deleted child. */
export async function purgeDeleted(): Promise<void> {
  if (deletions.all().length === 0) return;
  await removeDeletedChildren();
  await loadHistory();
  const staying = lists.all().filter((list) => !isDeleted(list));
  await removeClips(clipsOnlyIn(lists.all().filter(isDeleted), staying));
  for (const collection of [lists, sessions, ownSettings, reminders, links]) {
    const records: { id: string; childId?: string }[] = collection.all();
    await collection.remove(records.filter(isDeleted).map(({ id }) => id));
  }
  // The token stays until the server has been told, so that the therapist stops seeing a linked family.
  await feeds.change((all) => ({
    save: [...all.values()]
      .filter((feed) => isDeleted(feed) && feed.state !== 'leaving')
      .map(({ id, childId }) => ({ id, childId, state: 'leaving', incoming: [] })),
  }));
}

export async function deleteChild(id: string): Promise<void> {
  await deletions.write(id, (done) => (done ? undefined : { id }));
  await purgeDeleted();
}
