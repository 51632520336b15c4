// Every write but DELETE answers with the TherapistChild as stored.
//   PUT /children/:id/lists/:listId   assigns a published list; no body
//   POST /children/:id/code           replaces the code; linked devices stay linked; no body
//   DELETE /children/:id              cuts off every device (204, also when the child is already gone)
import { z } from 'zod';
import { codeSchema } from './codes';
import { idSchema, timeSchema } from './ids';
import { listeningSettingsSchema } from './listeningSettings';
import { typedLine } from './text';

const MAX_LABEL_LENGTH = 20;
export const childLabelSchema = typedLine('label', MAX_LABEL_LENGTH);

/** PUT /children/:id. It never touches the code, the links or the assigned lists. */
export const childBodySchema = z.object({ label: childLabelSchema, settings: listeningSettingsSchema });
export type ChildBody = z.infer<typeof childBodySchema>;

export const therapistChildSchema = childBodySchema.extend({
  id: idSchema,
  code: codeSchema,
  /** Oldest first. */
  assignedListIds: z.array(idSchema),
  /** Since when a family has been linked, or null while none is. */
  linkedAt: timeSchema.nullable(),
});
export type TherapistChild = z.infer<typeof therapistChildSchema>;

/** GET /children, oldest first. */
export const childrenReplySchema = z.object({ children: z.array(therapistChildSchema) });
export type ChildrenReply = z.infer<typeof childrenReplySchema>;

/**
 * POST /children/:id/unlink cuts off every device and replaces the code. A retry carries the same `requestId`,
 * so that it cannot cut off a family that has linked since.
 */
export const unlinkBodySchema = z.object({ requestId: idSchema });
export type UnlinkBody = z.infer<typeof unlinkBodySchema>;
