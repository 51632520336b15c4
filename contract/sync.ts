// A family's requests carry the group's proof, which has the form of a device token, as `Authorization: Bearer <proof>`.
// The server files a group under a hash of id and proof together, so an id with any other proof is `group_unknown`.
//   PUT /sync/groups/:groupId      creates the group (204, also when it exists; `group_ended` once it has ended)
//   DELETE /sync/groups/:groupId   ends it for good and deletes its blobs (204, also when it has already ended)
import { z } from 'zod';
import { base64Schema, cursorSchema, deviceIdSchema, idSchema, timeSchema } from './ids';

export const SYNC_LIMITS = {
  /** Base64 characters in one blob. */
  ciphertextLength: 192 * 1024,
  /** Blobs in one PUT, and names in its `drop`. */
  batchBlobs: 500,
  /** The whole JSON body of one PUT. */
  batchBytes: 1024 * 1024,
  /** All of a group's blobs, as JSON. */
  groupBytes: 64 * 1024 * 1024,
} as const;

export const groupIdSchema = z.string().regex(/^[\w-]{16,64}$/, 'A group id is 16 to 64 letters, digits and dashes.');
export const groupParamsSchema = z.object({ groupId: groupIdSchema });

export const blobKindSchema = z.enum(['child', 'list', 'session', 'settings', 'reminder', 'link', 'deletion']);
export type BlobKind = z.infer<typeof blobKindSchema>;

export const isAppendOnly = (kind: BlobKind): boolean => kind === 'session' || kind === 'deletion';

const blobNameSchema = z.object({ kind: blobKindSchema, recordId: idSchema });
export type BlobName = z.infer<typeof blobNameSchema>;

export const blobSchema = blobNameSchema.extend({
  ciphertext: base64Schema(SYNC_LIMITS.ciphertextLength),
  nonce: base64Schema(64),
  updatedAt: timeSchema,
  updatedBy: deviceIdSchema,
});
export type EncryptedBlob = z.infer<typeof blobSchema>;

type Version = Pick<EncryptedBlob, 'updatedAt' | 'updatedBy'>;

/** The latest write wins, and a tie goes to the greater device id. */
export const isNewer = (a: Version, b: Version): boolean =>
  a.updatedAt === b.updatedAt ? a.updatedBy > b.updatedBy : a.updatedAt > b.updatedAt;

/** PUT /sync/blobs, all or nothing. A blob is kept if it is new, or newer and not append-only. */
export const putBlobsBodySchema = z.object({
  groupId: groupIdSchema,
  blobs: z.array(blobSchema).max(SYNC_LIMITS.batchBlobs),
  /** Blobs of a deleted child, to remove. A `deletion` is never removed. */
  drop: z.array(blobNameSchema).max(SYNC_LIMITS.batchBlobs).optional(),
  receipt: cursorSchema.optional(),
});
export type PutBlobsBody = z.infer<typeof putBlobsBodySchema>;

export const putBlobsReplySchema = z.object({
  /** Send the latest with every later PUT and GET: it shows when a restore has lost writes that were not yet read back. */
  receipt: cursorSchema,
  /** The `receipt` sent is not in this database's history. This batch is stored; send everything else again. */
  reset: z.boolean(),
});
export type PutBlobsReply = z.infer<typeof putBlobsReplySchema>;

/** GET /sync/blobs?groupId&since&receipt. Leave `since` out the first time. */
export const getBlobsQuerySchema = z.object({
  groupId: groupIdSchema,
  since: cursorSchema.optional(),
  receipt: cursorSchema.optional(),
});
export type GetBlobsQuery = z.infer<typeof getBlobsQuerySchema>;

export const blobPageSchema = z.object({
  blobs: z.array(blobSchema),
  cursor: cursorSchema,
  /** Ask again at once with the new cursor. */
  more: z.boolean(),
  /**
   * `since` or `receipt` is not in this database's history, so this page starts from the beginning.
   * Forget the receipt, go on from the new cursor, and send every record again.
   */
  reset: z.boolean(),
});
export type BlobPage = z.infer<typeof blobPageSchema>;
