//   DELETE /lists/:id   families who already have the list keep it (204, also when it is already gone)
import { z } from 'zod';
import { codeSchema } from './codes';
import { idSchema, timeSchema } from './ids';
import { languageSchema, targetSchema } from './sounds';
import { listTitleSchema, MAX_LIST_WORDS, wordTextSchema } from './text';

const TOO_MANY = `A list can have up to ${MAX_LIST_WORDS} words.`;
const common = {
  title: listTitleSchema,
  language: languageSchema,
  target: targetSchema.nullable(),
  updatedAt: timeSchema,
};

/** A draft's words find their clips in the library by `libraryKey`. */
const draftBodySchema = z.object({
  ...common,
  status: z.literal('draft'),
  words: z.array(z.object({ text: wordTextSchema })).max(MAX_LIST_WORDS, TOO_MANY),
});

const publishedBodySchema = z.object({
  ...common,
  status: z.literal('published'),
  words: z
    .array(z.object({ text: wordTextSchema, audioFileId: idSchema }))
    .min(1, 'A list needs at least one word.')
    .max(MAX_LIST_WORDS, TOO_MANY),
});

/**
 * PUT /lists/:id, answered with the TherapistList as stored. Publishing freezes it: the same list may be sent
 * again, and anything else is refused with `list_published`.
 */
export const listBodySchema = z.discriminatedUnion('status', [draftBodySchema, publishedBodySchema]);
export type ListBody = z.infer<typeof listBodySchema>;

export const draftListSchema = draftBodySchema.extend({ id: idSchema });
export type DraftList = z.infer<typeof draftListSchema>;
export const publishedListSchema = publishedBodySchema.extend({ id: idSchema });
export type PublishedList = z.infer<typeof publishedListSchema>;
export const therapistListSchema = z.discriminatedUnion('status', [draftListSchema, publishedListSchema]);
export type TherapistList = z.infer<typeof therapistListSchema>;

/** GET /lists, newest first. */
export const listsReplySchema = z.object({ lists: z.array(therapistListSchema) });
export type ListsReply = z.infer<typeof listsReplySchema>;

/** POST /lists/:id/code, for a published list. Asking again within an hour gives the same code. */
export const listCodeReplySchema = z.object({ code: codeSchema, expiresAt: timeSchema });
export type ListCodeReply = z.infer<typeof listCodeReplySchema>;
