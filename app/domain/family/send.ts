import { SYNC_LIMITS, type BlobKind, type EncryptedBlob } from '@contract/sync';
import { sealRecord } from './blobs';
import { KINDS, type FamilyRecord } from './kinds';
import { forget, markOf, packLedger } from './ledger';
import { inSlices, isOfDeletedChild, type Round } from './ports';

/** A batch closes once it passes this much ciphertext, so that it gets through on a weak signal. */
const BATCH_LENGTH = SYNC_LIMITS.batchBytes / 4;

interface Unsent {
  kind: BlobKind;
  record: FamilyRecord;
  mark: string;
}

const knownMarks = new WeakMap<FamilyRecord, string>();

/** Also drops the marks of versions that this device no longer has, which keeps the ledger small. */
async function findUnsent(round: Round, kind: BlobKind): Promise<Unsent[]> {
  const { home, ledger } = round;
  const records = home.records(kind);
  if (ledger.allSent[kind] === records) return [];
  const unsent: Unsent[] = [];
  const inUse = new Set<string>();
  await inSlices(round, records.values(), (record) => {
    const mark = knownMarks.get(record) ?? markOf(kind, record.id, record);
    knownMarks.set(record, mark);
    if (ledger.marks[kind].has(mark)) inUse.add(mark);
    else if (kind === 'deletion' || !isOfDeletedChild(home, record)) unsent.push({ kind, record, mark });
  });
  ledger.marks[kind] = inUse;
  if (unsent.length === 0) ledger.allSent[kind] = records;
  return unsent;
}

/** Seals as many of the records as one request takes, from the first. */
async function sealBatch(round: Round, unsent: Unsent[]): Promise<EncryptedBlob[]> {
  const blobs: EncryptedBlob[] = [];
  let length = 0;
  await inSlices(round, unsent.slice(0, SYNC_LIMITS.batchBlobs), ({ kind, record }) => {
    if (length > BATCH_LENGTH) return;
    const blob = sealRecord(round.keys, kind, record, round.random);
    blobs.push(blob);
    length += blob.ciphertext.length;
  });
  return blobs;
}

/** Sends every version that the server is not known to have. False when the server turns out to have lost some. */
export async function send(round: Round): Promise<boolean> {
  const { home, server, ledger, rest } = round;
  let unsent: Unsent[] = [];
  for (const kind of KINDS) unsent = unsent.concat(await findUnsent(round, kind));
  while (unsent.length > 0) {
    const blobs = await sealBatch(round, unsent);
    await rest();
    const { receipt, reset } = await server.write({ blobs, receipt: ledger.receipt });
    if (reset) {
      forget(ledger);
      return false;
    }
    for (const { kind, mark } of unsent.splice(0, blobs.length)) ledger.marks[kind].add(mark);
    ledger.receipt = receipt;
    await home.saveLedger(packLedger(ledger));
  }
  return true;
}
