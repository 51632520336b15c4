import type { BlobKind } from '@contract/sync';
import { savedLedgerSchema, type FamilyRecord, type Home } from '@/domain/family';
import { children } from '@/stores/children';
import { deletions, purgeDeleted } from '@/stores/deletions';
import { deviceId } from '@/stores/device';
import { links } from '@/stores/links';
import { lists } from '@/stores/lists';
import type { Collection } from '@/stores/records/collection';
import { createSlot } from '@/stores/records/slot';
import { reminders } from '@/stores/reminders';
import { sessions } from '@/stores/sessions';
import { ownSettings } from '@/stores/settings';

const BY_KIND = {
  deletion: deletions,
  list: lists,
  child: children,
  settings: ownSettings,
  reminder: reminders,
  link: links,
  session: sessions,
} satisfies Record<BlobKind, unknown>;

// Each collection checks what it is given against its own schema.
const collectionOf = (kind: BlobKind): Collection<FamilyRecord> => BY_KIND[kind] as unknown as Collection<FamilyRecord>;

export const ledger = createSlot('family-ledger', savedLedgerSchema);

/** Needs `loadHistory` first. */
export const openHome = (): Home => ({
  deviceId: deviceId(),
  records: (kind) => collectionOf(kind).use.getState(),
  store: (kind, choose) => collectionOf(kind).change((stored) => ({ save: choose(stored) })),
  purgeDeleted,
  saveLedger: ledger.set,
});

/** Returns the functions that stop listening. */
export const onRecordsChanged = (listener: () => void): (() => void)[] =>
  Object.values(BY_KIND).map((collection) => collection.use.subscribe(listener));
