import { z } from 'zod';
import { idSchema } from './ids';

/** Every error that the server gives, with its HTTP status. Only 429 and 5xx are worth retrying unchanged. */
export const ERROR_STATUS = {
  bad_request: 400,
  bad_audio: 400,
  /** A wrong, used or expired sign-in code. Not 401, which means that a session has ended. */
  sign_in_code_invalid: 400,
  unauthorised: 401,
  /** Also the answer for something that belongs to somebody else. */
  not_found: 404,
  /** An unknown, expired or revoked therapist code or pairing code. */
  code_invalid: 404,
  /** No group has this id and proof. After a restore from backup, a member creates it again. */
  group_unknown: 404,
  /** The write names clips that the server lacks: upload `audioFileIds`, then send it again. */
  audio_missing: 409,
  /** A clip never changes, and this id already holds other sound. */
  audio_differs: 409,
  /** The list is frozen: save the changes under a new id. */
  list_published: 409,
  list_not_published: 409,
  /** An account or a family group is full. */
  limit_reached: 409,
  link_gone: 410,
  group_ended: 410,
  pairing_gone: 410,
  too_large: 413,
  unsupported_type: 415,
  /** Too many wrong codes. Comes with `retryAfterSec`. */
  code_entry_locked: 429,
  /** Comes with `retryAfterSec`. */
  rate_limited: 429,
  server_error: 500,
  mail_failed: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** A sentence for a person. */
  message: z.string(),
  retryAfterSec: z.number().optional(),
  audioFileIds: z.array(idSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
