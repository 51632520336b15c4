// What a family stores. These shapes are a released format: change one only with a new version and a migration.
import { z } from 'zod';
import { clipInfoSchema } from '@contract/audio';
import { deviceIdSchema, deviceTokenSchema, idSchema, timeSchema } from '@contract/ids';
import { listeningSettingsSchema } from '@contract/listeningSettings';
import { typedLine } from '@contract/text';

export const childNameSchema = typedLine('name', 30);

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
const stamped = { id: idSchema, updatedAt: timeSchema, updatedBy: deviceIdSchema };

export interface Stamp {
  updatedAt: string;
  updatedBy: string;
}

/** Always later than the version it replaces, whatever this device's clock says. */
export function nextStamp(previous: Stamp | undefined, now: number, deviceId: string): Stamp {
  const time = Math.max(now, previous ? Date.parse(previous.updatedAt) + 1 : 0);
  return { updatedAt: new Date(time).toISOString(), updatedBy: deviceId };
}

export const childSchema = z.object({
  ...stamped,
  name: z.string(),
  createdAt: timeSchema,
  activeListId: idSchema.optional(),
});
export type Child = z.infer<typeof childSchema>;

const listWordSchema = z.object({
  /** A parent's clip is filed under this id, so a word with new text gets a new one. */
  id: idSchema,
  text: z.string(),
  /** The therapist's clip. */
  remoteAudio: clipInfoSchema.optional(),
});
export type ListWord = z.infer<typeof listWordSchema>;

export const wordListSchema = z.object({
  ...stamped,
  childId: idSchema,
  title: z.string(),
  source: z.enum(['parent', 'therapist']),
  remoteListId: idSchema.optional(),
  /** Lets every family device download a therapist's clips. */
  grantToken: deviceTokenSchema.optional(),
  createdAt: timeSchema,
  /** `ready` means recorded somewhere. Whether this device can play it is `readinessOf`. */
  status: z.enum(['draft', 'ready', 'archived']),
  words: z.array(listWordSchema).min(1),
});
export type WordList = z.infer<typeof wordListSchema>;

export const sessionSchema = z.object({
  ...stamped,
  childId: idSchema,
  listId: idSchema,
  startedAt: timeSchema,
  /** The date and time on the wall where the child listened. */
  localDate: z.iso.date(),
  localTime: clockTimeSchema,
  durationSec: z.number().int().nonnegative(),
  status: z.enum(['completed', 'partial']),
});
export type Session = z.infer<typeof sessionSchema>;

// A child has at most one of each record below, and it shares the child's id.

/** The parent's own choices. A therapist's settings never overwrite them. */
export const settingsSchema = listeningSettingsSchema.extend(stamped);
export type Settings = z.infer<typeof settingsSchema>;

export const reminderSchema = z.object({
  ...stamped,
  /** 0 is Sunday. */
  weekdays: z.array(z.number().int().min(0).max(6)).max(7),
  time: clockTimeSchema,
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** Written only when a parent links or unlinks, so that news from the therapist can never undo either. */
export const linkSchema = z.object({
  ...stamped,
  therapist: z.object({ token: deviceTokenSchema, label: z.string(), settings: listeningSettingsSchema }).nullable(),
});
export type Link = z.infer<typeof linkSchema>;

export const deletionSchema = z.object(stamped);
export type Deletion = z.infer<typeof deletionSchema>;

export const childIdOf = (record: { id: string; childId?: string }): string => record.childId ?? record.id;
