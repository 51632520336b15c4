import type { TherapistList } from '@contract/lists';
import { confirm } from '@/design-system';
import { deleteList } from '@/stores/therapist';

/** Asks, then deletes. Resolves to whether it did. */
export async function confirmListDeletion(list: Pick<TherapistList, 'id' | 'title' | 'status'>): Promise<boolean> {
  const families =
    list.status === 'published'
      ? 'Families who already have this list keep it, and its one-off codes stop working. '
      : '';
  const message = `${families}The words stay in your library.`;
  const agreed = await confirm({ title: `Delete “${list.title}”?`, message, yes: 'Delete', danger: true });
  if (agreed) await deleteList(list);
  return agreed;
}
