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
import { unsavedLists } from '@/stores/typedWords';

/** A deletion is stored first and kept for good, so a purge that is cut short is finished at the next launch. */
export const deletions = createFamilyCollection({ name: 'deletion', schema: deletionSchema });

type Owned = Parameters<typeof childIdOf>[0];

const isDeleted = (record: Owned): boolean => !!deletions.get(childIdOf(record));

export const removeDeletedChildren = (): Promise<void> => children.remove(deletions.all().map(({ id }) => id));

async function removeBelongings(goes: (record: Owned) => boolean): Promise<void> {
  await Promise.all([loadHistory(), unsavedLists.load()]);
  const staying = lists.all().filter((list) => !goes(list));
  await removeClips(clipsOnlyIn(lists.all().filter(goes), staying));
  for (const collection of [lists, sessions, ownSettings, reminders, links, unsavedLists]) {
    const records: Owned[] = collection.all();
    await collection.remove(records.filter(goes).map(({ id }) => id));
  }
}

/** Removes every record and clip of every deleted child. */
export async function purgeDeleted(): Promise<void> {
  if (deletions.all().length === 0) return;
  await removeDeletedChildren();
  await removeBelongings(isDeleted);
  // The token stays until the server has been told, so that the therapist stops seeing a linked family.
  await feeds.change((all) => ({
    save: [...all.values()]
      .filter((feed) => isDeleted(feed) && feed.state !== 'leaving')
      .map(({ id, childId }) => ({ id, childId, state: 'leaving', incoming: [] })),
  }));
}

export async function deleteChild(id: string): Promise<void> {
  const store = (): Promise<void> => deletions.write(id, (done) => (done ? undefined : { id }));
  // On a full device, even the deletion needs the room that it frees.
  await store().catch(() => removeBelongings((record) => childIdOf(record) === id).then(store));
  await purgeDeleted();
}
