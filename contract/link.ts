// A family's requests carry `Authorization: Bearer <token>`. A token that opens nothing gets `link_gone`.
//   DELETE /link   the family's own unlink, for every device that shares the token (204, also when it is already gone)
import { z } from 'zod';
import { clipInfoSchema } from './audio';
import { codeSchema } from './codes';
import { cursorSchema, deviceIdSchema, deviceTokenSchema, idSchema, timeSchema } from './ids';
import { listeningSettingsSchema } from './listeningSettings';

/** POST /link, answered with a Grant. The device makes a new token for each code, and keeps it for retries. */
export const linkBodySchema = z.object({ code: codeSchema, deviceId: deviceIdSchema, token: deviceTokenSchema });
export type LinkBody = z.infer<typeof linkBodySchema>;

export const grantSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('child'), label: z.string(), settings: listeningSettingsSchema }),
  /** A list code's token ends when the code does. */
  z.object({ kind: z.literal('list'), title: z.string(), expiresAt: timeSchema }),
]);
export type Grant = z.infer<typeof grantSchema>;

export const receivedListSchema = z.object({
  id: idSchema,
  title: z.string(),
  assignedAt: timeSchema,
  words: z.array(clipInfoSchema.omit({ id: true }).extend({ text: z.string(), audioFileId: idSchema })),
});
export type ReceivedList = z.infer<typeof receivedListSchema>;

/** GET /lists/since?since=CURSOR. Leave `since` out the first time. */
export const listsSinceQuerySchema = z.object({ since: cursorSchema.optional() });
export const listsSinceReplySchema = z.object({
  grant: grantSchema,
  /** In the order of assignment. After a restore from backup they all come again, so match them by id. */
  lists: z.array(receivedListSchema),
  cursor: cursorSchema,
  /** Ask again at once with the new cursor. */
  more: z.boolean(),
});
export type ListsSinceReply = z.infer<typeof listsSinceReplySchema>;
