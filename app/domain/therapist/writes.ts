import { z } from 'zod';
import { childBodySchema } from '@contract/children';
import { errorBodySchema } from '@contract/errors';
import { idSchema } from '@contract/ids';
import { libraryWordSchema } from '@contract/library';
import { therapistListSchema } from '@contract/lists';

const about = { id: idSchema, name: z.string() };

export const writeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('child'), child: childBodySchema.extend({ id: idSchema }) }),
  z.object({ type: z.literal('childGone'), ...about }),
  z.object({ type: z.literal('word'), word: libraryWordSchema }),
  z.object({ type: z.literal('wordGone'), ...about, key: z.string() }),
  z.object({ type: z.literal('list'), list: therapistListSchema }),
  z.object({ type: z.literal('listGone'), ...about }),
  z.object({ type: z.literal('assignment'), childId: idSchema, listId: idSchema }),
]);
export type Write = z.infer<typeof writeSchema>;

/** A write in the queue. It stays there after it is sent, until the device holds a newer copy of the server's data. */
export const entrySchema = z.object({
  /** `subjectOf(write)`. */
  id: z.string(),
  order: z.number().int(),
  write: writeSchema,
  sent: z.boolean(),
  refusal: errorBodySchema.optional(),
});
export type Entry = z.infer<typeof entrySchema>;

export const SHELF_NAMES = ['library', 'lists', 'children'] as const;
export type ShelfName = (typeof SHELF_NAMES)[number];

/** Which reply of the server shows each write, and when its turn is: whatever another write names goes first. */
export const WRITE_KINDS: Record<Write['type'], { shelf: ShelfName; turn: number }> = {
  childGone: { shelf: 'children', turn: 0 },
  child: { shelf: 'children', turn: 0 },
  wordGone: { shelf: 'library', turn: 1 },
  word: { shelf: 'library', turn: 1 },
  listGone: { shelf: 'lists', turn: 2 },
  list: { shelf: 'lists', turn: 2 },
  assignment: { shelf: 'children', turn: 3 },
};

/** The id of what a write is about. A later write about the same thing takes the earlier one's place. */
export function subjectOf(write: Write): string {
  if (write.type === 'assignment') return `${write.childId}/${write.listId}`;
  if (write.type === 'child') return write.child.id;
  if (write.type === 'word') return write.word.id;
  return write.type === 'list' ? write.list.id : write.id;
}

export function clipsNamedBy(write: Write): string[] {
  if (write.type === 'word') return write.word.audioFileId ? [write.word.audioFileId] : [];
  return write.type === 'list' && write.list.status === 'published'
    ? write.list.words.map((word) => word.audioFileId)
    : [];
}

const needs = (write: Write): string[] => (write.type === 'assignment' ? [write.childId, write.listId] : []);

/** The ids of the entries that cannot be sent without this child or list. */
export const dependingOn = (entries: Iterable<Entry>, id: string): string[] =>
  [...entries].filter(({ write }) => needs(write).includes(id)).map((entry) => entry.id);

export const inTurnOrder = (entries: Iterable<Entry>): Entry[] =>
  [...entries].sort((a, b) => WRITE_KINDS[a.write.type].turn - WRITE_KINDS[b.write.type].turn || a.order - b.order);

/** A refused write holds back only the writes that need it. */
export const nextToSend = (entries: ReadonlyMap<string, Entry>): Entry | undefined =>
  inTurnOrder([...entries.values()].filter(({ sent, refusal }) => !sent && !refusal)).find(
    ({ write }) => !needs(write).some((id) => entries.get(id)?.refusal),
  );
