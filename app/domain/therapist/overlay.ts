// What the therapist sees: the server's data as last fetched, with this device's writes laid over it in order.
import type { TherapistChild } from '@contract/children';
import type { LibraryWord } from '@contract/library';
import type { TherapistList } from '@contract/lists';
import { libraryKey } from '@contract/sounds';
import type { Write } from './writes';

/** The server makes the code, so it is null until the child has reached the server. */
export type CaseloadChild = Omit<TherapistChild, 'code'> & { code: string | null };

/** By `libraryKey`. */
export function overlayWords(fetched: LibraryWord[], writes: Write[]): Map<string, LibraryWord> {
  const words = new Map(fetched.map((word) => [libraryKey(word.language, word.text), word]));
  for (const write of writes) {
    if (write.type === 'wordGone' && words.get(write.key)?.id === write.id) words.delete(write.key);
    if (write.type !== 'word') continue;
    const key = libraryKey(write.word.language, write.word.text);
    words.set(key, { ...write.word, audioFileId: write.word.audioFileId ?? words.get(key)?.audioFileId ?? null });
  }
  return words;
}

export function overlayLists(fetched: TherapistList[], writes: Write[]): Map<string, TherapistList> {
  const lists = new Map(fetched.map((list) => [list.id, list]));
  for (const write of writes) {
    if (write.type === 'listGone') lists.delete(write.id);
    if (write.type === 'list') lists.set(write.list.id, write.list);
  }
  return lists;
}

export function overlayChildren(fetched: TherapistChild[], writes: Write[]): Map<string, CaseloadChild> {
  const children = new Map<string, CaseloadChild>(fetched.map((child) => [child.id, child]));
  for (const write of writes) {
    if (write.type === 'childGone') children.delete(write.id);
    if (write.type === 'child') {
      const { id } = write.child;
      children.set(id, { code: null, assignedListIds: [], linkedAt: null, ...children.get(id), ...write.child });
    }
    if (write.type !== 'assignment') continue;
    const child = children.get(write.childId);
    if (child && !child.assignedListIds.includes(write.listId))
      children.set(child.id, { ...child, assignedListIds: [...child.assignedListIds, write.listId] });
  }
  return children;
}
