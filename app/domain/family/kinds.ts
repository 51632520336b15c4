import type { ZodType } from 'zod';
import type { BlobKind } from '@contract/sync';
import {
  childSchema,
  deletionSchema,
  linkSchema,
  reminderSchema,
  sessionSchema,
  settingsSchema,
  wordListSchema,
  type Stamp,
} from '@/domain/records';

export type FamilyRecord = Stamp & { id: string; childId?: string };

/** In the order of sending and storing: a deletion before what it forbids, a list before the child who names it. */
export const SCHEMAS: Record<BlobKind, ZodType<FamilyRecord>> = {
  deletion: deletionSchema,
  list: wordListSchema,
  child: childSchema,
  settings: settingsSchema,
  reminder: reminderSchema,
  link: linkSchema,
  session: sessionSchema,
};

export const KINDS = Object.keys(SCHEMAS) as BlobKind[];
