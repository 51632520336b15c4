import type { BlobKind, BlobPage, GetBlobsQuery, PutBlobsBody, PutBlobsReply } from '@contract/sync';
import { childIdOf } from '@/domain/records';
import type { GroupKeys, Random } from './keys';
import type { FamilyRecord } from './kinds';
import type { Ledger, SavedLedger } from './ledger';

export type Records = ReadonlyMap<string, FamilyRecord>;

/** This device's records, and the ledger beside them. */
export interface Home {
  deviceId: string;
  /** Every record of a kind. The map is replaced, never changed. */
  records: (kind: BlobKind) => Records;
  /** Stores what `choose` picks, in turn with this device's own edits. */
  store: (kind: BlobKind, choose: (stored: Records) => FamilyRecord[]) => Promise<void>;
  purgeDeleted: () => Promise<void>;
  saveLedger: (ledger: SavedLedger) => Promise<void>;
}

/** The server, for one group. A refusal rejects with the server's error `code`. */
export interface GroupServer {
  create: () => Promise<void>;
  read: (query: Omit<GetBlobsQuery, 'groupId'>) => Promise<BlobPage>;
  write: (body: Omit<PutBlobsBody, 'groupId'>) => Promise<PutBlobsReply>;
}

export interface SyncPorts {
  keys: GroupKeys;
  home: Home;
  server: GroupServer;
  random: Random;
  /** Awaited between slices of work and before each request. Rejecting ends the round. */
  rest: () => Promise<void>;
}

export interface Round extends SyncPorts {
  ledger: Ledger;
}

export const isOfDeletedChild = (home: Home, record: FamilyRecord): boolean =>
  home.records('deletion').has(childIdOf(record));

const SLICE_MS = 10;

/** Works through the items, resting whenever the screen has waited for a slice. */
export async function inSlices<Item>(
  { rest }: SyncPorts,
  items: Iterable<Item>,
  work: (item: Item) => void,
): Promise<void> {
  let restAt = performance.now() + SLICE_MS;
  for (const item of items) {
    work(item);
    if (performance.now() < restAt) continue;
    await rest();
    restAt = performance.now() + SLICE_MS;
  }
}
