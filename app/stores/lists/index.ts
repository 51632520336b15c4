import { wordKey } from '@contract/text';
import { wordListSchema, type Child, type WordList } from '@/domain/records';
import { clipPathOf, type ClipPath } from '@/domain/records/clipPaths';
import { readinessOf, type Readiness } from '@/domain/records/readiness';
import { newId } from '@/services/random';
import { children, setActiveList } from '@/stores/children';
import { removeClips, useClips } from '@/stores/clips';
import { deviceId } from '@/stores/device';
import { createFamilyCollection, type FamilyCollection } from '@/stores/records/familyCollection';

export const lists: FamilyCollection<WordList> = createFamilyCollection({
  name: 'list',
  schema: wordListSchema,
  afterChange: (replaced) => removeClips(clipsOnlyIn(replaced, lists.all())),
});

/** The clips on this device that `leaving` uses and `staying` does not. */
export function clipsOnlyIn(leaving: WordList[], staying: WordList[]): ClipPath[] {
  if (leaving.length === 0) return [];
  const paths = new Set(leaving.flatMap((list) => list.words.map(clipPathOf)));
  for (const list of staying) for (const word of list.words) paths.delete(clipPathOf(word));
  return [...paths].filter((path) => useClips.getState().has(path));
}

export const useList = (id: string | undefined): WordList | undefined =>
  lists.use((all) => (id === undefined ? undefined : all.get(id)));

export const readiness = (list: WordList): Readiness => readinessOf(list, useClips.getState(), deviceId());

export const useReadiness = (list: WordList): Readiness => readinessOf(list, useClips(), deviceId());

export const newestFirst = (some: WordList[]): WordList[] =>
  some.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1));

/** The active list. Where a family device's choice is still downloading, or archived, the last list that can play. */
export function useListToPlay(child: Child | undefined): WordList | undefined {
  const clips = useClips();
  return lists.use((all) => {
    const active = all.get(child?.activeListId ?? '');
    if (!active) return undefined;
    const stateOf = (list: WordList): Readiness['state'] => readinessOf(list, clips, deviceId()).state;
    const chosen = active.status === 'archived' ? undefined : active;
    if (chosen && stateOf(chosen) !== 'downloading') return chosen;
    const own = [...all.values()].filter((list) => list.childId === active.childId && list.status !== 'archived');
    return newestFirst(own).find((list) => stateOf(list) === 'ready') ?? chosen;
  });
}

const statusFor = (list: Pick<WordList, 'words' | 'source'>): WordList['status'] =>
  list.source === 'therapist' || list.words.every((word) => useClips.getState().has(clipPathOf(word)))
    ? 'ready'
    : 'draft';

interface TypedList {
  /** A new id makes a new list, which becomes the active one. */
  id: string;
  childId: string;
  title: string;
  texts: string[];
}

/** A word keeps its clip for as long as it keeps its text. */
export async function saveTypedList({ id, childId, title, texts }: TypedList): Promise<void> {
  const isNew = !lists.get(id);
  await lists.write(id, (current) => {
    const ids = new Map(current?.words.map((word) => [wordKey(word.text), word.id]));
    const content = {
      source: 'parent' as const,
      words: texts.map((text) => ({ id: ids.get(wordKey(text)) ?? newId(), text })),
    };
    const status = current?.status === 'archived' ? 'archived' : statusFor(content);
    return { id, childId, createdAt: new Date().toISOString(), ...current, ...content, title, status };
  });
  if (isNew) await setActiveList(childId, id);
}

/** Call after saving a word's clip: the last one makes a draft ready. */
export const noteRecorded = (id: string): Promise<void> =>
  lists.write(id, (list) =>
    list?.status === 'draft' && statusFor(list) === 'ready' ? { ...list, status: 'ready' } : undefined,
  );

export async function archiveList({ id, childId }: WordList): Promise<void> {
  await lists.write(id, (list) => list && { ...list, status: 'archived' });
  if (children.get(childId)?.activeListId === id) await setActiveList(childId, undefined);
}

export async function activateList({ id, childId }: WordList): Promise<void> {
  await lists.write(id, (list) => (list?.status === 'archived' ? { ...list, status: statusFor(list) } : undefined));
  await setActiveList(childId, id);
}
