import { z } from 'zod';
import { idSchema } from '@contract/ids';
import { MAX_TEXT_LENGTH, typedWordsSchema } from '@/domain/wordLists';
import { createCollection } from '@/stores/records/collection';

const unsavedListSchema = z.object({
  /** The list that is being edited, or the child's id for a new list. */
  id: idSchema,
  childId: idSchema,
  typed: typedWordsSchema,
  /** Undefined until the person changes the suggested one. */
  title: z.string().optional(),
});
export type UnsavedList = z.infer<typeof unsavedListSchema>;

/** What was entered but not yet saved as a list. It stays on this device. */
export const unsavedLists = createCollection({ name: 'unsaved-list', schema: unsavedListSchema });

/** Android cannot read back a very large record, and a text this long can only have been pasted from elsewhere. */
const MOST_KEPT = 10 * MAX_TEXT_LENGTH;

const waiting = new Map<string, UnsavedList>();

/** Call on every change. Changes that come faster than the storage are written as one. */
export function keepUnsaved(list: UnsavedList): Promise<void> {
  waiting.set(list.id, { ...list, typed: { ...list.typed, text: list.typed.text.slice(0, MOST_KEPT) } });
  return unsavedLists.change(() => {
    const save = [...waiting.values()];
    waiting.clear();
    return { save };
  });
}
