//   PUT /audio/:id   the bytes of a 48 kHz 16-bit mono WAV, as `audio/wav`; answers with ClipInfo
//   GET /audio/:id   the bytes, for the clip's owner or a link token whose lists hold it
import { z } from 'zod';
import { idSchema } from './ids';

export const AUDIO_TYPE = 'audio/wav';
export const MAX_CLIP_SECONDS = 6;

export const clipInfoSchema = z.object({
  id: idSchema,
  /** Of the whole file, in lower-case hexadecimal. */
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  /** Of the whole file, which has the plain 44-byte header. */
  bytes: z.number().int().positive(),
});
export type ClipInfo = z.infer<typeof clipInfoSchema>;
