import type { DraftList, ListCodeReply, PublishedList, TherapistList } from '@contract/lists';
import { libraryKey } from '@contract/sounds';
import { MAX_TITLE_LENGTH } from '@contract/text';
import { postListCode } from '@/api/lists';
import { remember } from '@/domain/builder/remember';
import { dependingOn, type Write } from '@/domain/therapist/writes';
import { newId } from '@/services/random';
import { forgetBesideDraft } from '@/stores/typedWords/therapistDrafts';
import { callAs } from './account';
import { afterSending } from './codes';
import { change, useView } from './desk';
import type { View } from './view';

export type Draft = Omit<DraftList, 'status' | 'updatedAt'>;

const newestFirst = remember((lists: View['lists']) =>
  [...lists.values()].sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt)),
);

/** Newest first. */
export const useTherapistLists = (): readonly TherapistList[] => useView(({ lists }) => newestFirst(lists));
export const useTherapistList = (id: string): TherapistList | undefined => useView(({ lists }) => lists.get(id));

export const asDraft = ({ id, title, language, target, words }: Draft): Write => ({
  type: 'list',
  list: { id, title, language, target, words, status: 'draft', updatedAt: new Date().toISOString() },
});

/** Resolves once the draft is safe on the device. */
export const saveDraft = (draft: Draft): Promise<void> =>
  change(({ lists }) => {
    if (lists.get(draft.id)?.status === 'published')
      throw new Error('This list is already published. Open it from Lists to edit it as a new draft.');
    return { writes: [asDraft(draft)], gather: true };
  });

function frozen({ words: library }: View, draft: Draft): PublishedList {
  const words = draft.words.map(({ text }) => {
    const audioFileId = library.get(libraryKey(draft.language, text))?.audioFileId;
    if (!audioFileId) throw new Error(`Record “${text}” before publishing this list.`);
    return { text, audioFileId };
  });
  return { ...draft, words, status: 'published', updatedAt: new Date().toISOString() };
}

/** Publishes the list, unless it is published already, and sends it to these children. */
export async function publishList(list: Draft, childIds: readonly string[] = []): Promise<void> {
  await change((view) => {
    const writes = childIds
      .filter((childId) => !view.children.get(childId)?.assignedListIds.includes(list.id))
      .map((childId): Write => ({ type: 'assignment', childId, listId: list.id }));
    const published = view.lists.get(list.id)?.status === 'published';
    return { writes: published ? writes : [{ type: 'list', list: frozen(view, list) }, ...writes] };
  });
  await forgetBesideDraft(list.id);
}

/** Makes a draft with the same words and returns its id. This is also how a published list is edited. */
export async function draftFrom(list: Draft, title = list.title): Promise<string> {
  const id = newId();
  await change(() => ({ writes: [asDraft({ ...list, id, title })] }));
  return id;
}

const COPY = ' (copy)';
export const duplicateList = (list: Draft): Promise<string> =>
  draftFrom(list, [...list.title].slice(0, MAX_TITLE_LENGTH - COPY.length).join('') + COPY);

/** Families who already have the list keep it. */
export async function deleteList({ id, title }: Pick<Draft, 'id' | 'title'>): Promise<void> {
  await change(({ entries }) => ({
    writes: [{ type: 'listGone', id, name: title }],
    drop: dependingOn(entries.values(), id),
  }));
  await forgetBesideDraft(id);
}

export const requestListCode = (id: string): Promise<ListCodeReply> =>
  afterSending(id, (desk) => callAs(desk, (token) => postListCode(token, id)));
