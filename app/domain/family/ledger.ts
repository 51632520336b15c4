import { z } from 'zod';
import { cursorSchema } from '@contract/ids';
import { blobKindSchema, isAppendOnly, type BlobKind } from '@contract/sync';
import type { Stamp } from '@/domain/records';
import { KINDS } from './kinds';

/**
 * What a device knows of the server's copy. A record is unsent for as long as its mark is missing here, so an edit
 * needs no write of its own to be remembered, and a lost ledger costs only one full read.
 */
export const savedLedgerSchema = z.object({
  groupId: z.string(),
  cursor: cursorSchema.optional(),
  receipt: cursorSchema.optional(),
  /** For each kind, the marks of the versions that the server has been given, between spaces. */
  marks: z.record(blobKindSchema, z.string()),
  /** How many children this device had deleted when it last read the group from its beginning. */
  ownDeletions: z.number(),
  /** The blobs that could not be read. */
  setAside: z.array(z.string()),
});
export type SavedLedger = z.infer<typeof savedLedgerSchema>;

export interface Ledger extends Omit<SavedLedger, 'marks' | 'setAside'> {
  marks: Record<BlobKind, Set<string>>;
  setAside: Set<string>;
  /** The records of each kind when none of them was last found unsent, so that an idle round looks at nothing. */
  allSent: Partial<Record<BlobKind, unknown>>;
}

const MOST_SET_ASIDE = 100;

const forEachKind = <Value>(make: (kind: BlobKind) => Value): Record<BlobKind, Value> =>
  Object.fromEntries(KINDS.map((kind) => [kind, make(kind)])) as Record<BlobKind, Value>;

export const blankLedger = (groupId: string, ownDeletions: number): Ledger => ({
  groupId,
  cursor: undefined,
  receipt: undefined,
  marks: forEachKind(() => new Set()),
  ownDeletions,
  setAside: new Set(),
  allSent: {},
});

/** Starts again from knowing nothing: the next read begins at the beginning, and whatever it lacks is sent. */
export const forget = (ledger: Ledger): void =>
  void Object.assign(ledger, blankLedger(ledger.groupId, ledger.ownDeletions));

export const unpackLedger = (saved: SavedLedger): Ledger => ({
  ...saved,
  marks: forEachKind((kind) => new Set(saved.marks[kind].match(/\S+/g))),
  setAside: new Set(saved.setAside),
  allSent: {},
});

export const packLedger = ({ allSent: _, marks, setAside, ...rest }: Ledger): SavedLedger => ({
  ...rest,
  marks: forEachKind((kind) => [...marks[kind]].join(' ')),
  setAside: [...setAside].slice(-MOST_SET_ASIDE),
});

/** Names one version of a record in 52 bits, as about ten characters. An append-only record has one version. */
export function markOf(kind: BlobKind, id: string, { updatedAt, updatedBy }: Stamp): string {
  const version = isAppendOnly(kind) ? id : id + updatedAt + updatedBy;
  let low = 0x811c9dc5;
  let high = 0;
  for (let index = 0; index < version.length; index++) {
    low = Math.imul(low ^ version.charCodeAt(index), 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ low, 0x9e3779b1);
  }
  return ((high >>> 12) * 2 ** 32 + (low >>> 0)).toString(36);
}
