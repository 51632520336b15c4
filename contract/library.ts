//   DELETE /library/:id   also takes the word out of every draft (204, also when it is already gone)
import { z } from 'zod';
import { clipInfoSchema } from './audio';
import { idSchema } from './ids';
import { languageSchema, ownSoundsSchema, phonesSchema, soundsFromSchema } from './sounds';
import { wordTextSchema } from './text';

export const MAX_LIBRARY_WORDS = 10_000;

/**
 * PUT /library/:id, answered with the LibraryWord as stored. It replaces any word with the same `libraryKey`,
 * and keeps that word's recording when it names none itself.
 */
export const libraryWordBodySchema = z.object({
  text: wordTextSchema,
  language: languageSchema,
  sounds: phonesSchema,
  soundsFrom: soundsFromSchema,
  ownSounds: ownSoundsSchema,
  audioFileId: idSchema.nullable(),
});
export type LibraryWordBody = z.infer<typeof libraryWordBodySchema>;

export const libraryWordSchema = libraryWordBodySchema.extend({ id: idSchema });
export type LibraryWord = z.infer<typeof libraryWordSchema>;

/** GET /library. `clips` covers published lists too, and gives each clip's length without a download. */
export const libraryReplySchema = z.object({ words: z.array(libraryWordSchema), clips: z.array(clipInfoSchema) });
export type LibraryReply = z.infer<typeof libraryReplySchema>;
