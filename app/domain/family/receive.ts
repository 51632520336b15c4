import { isAppendOnly, isNewer, type BlobKind, type BlobName, type EncryptedBlob } from '@contract/sync';
import type { Stamp } from '@/domain/records';
import { openRecord } from './blobs';
import { KINDS, type FamilyRecord } from './kinds';
import { forget, markOf, packLedger } from './ledger';
import { inSlices, isOfDeletedChild, type Round } from './ports';

/** Storing checks and copies records in one go, so it takes this much ciphertext at a time. */
const STORE_LENGTH = 32 * 1024;

const replaces = (kind: BlobKind, arriving: Stamp, stored: Stamp | undefined): boolean =>
  !stored || (!isAppendOnly(kind) && isNewer(arriving, stored));

/** Stores the news among blobs of one kind, and returns the names of those that belong to a deleted child. */
async function merge(round: Round, kind: BlobKind, blobs: EncryptedBlob[]): Promise<BlobName[]> {
  const { home, keys, ledger } = round;
  const isForbidden = (record: FamilyRecord): boolean => kind !== 'deletion' && isOfDeletedChild(home, record);
  const news = new Map<string, FamilyRecord>();
  const forbidden: BlobName[] = [];
  const marks: string[] = [];

  await inSlices(round, blobs, (blob) => {
    const { recordId } = blob;
    const held = news.get(recordId) ?? home.records(kind).get(recordId);
    // This device's own blobs come back to it too, and are not worth opening.
    const record = replaces(kind, blob, held) ? openRecord(keys, blob) : held;
    if (!record) return void ledger.setAside.add(`${kind} ${recordId}`);
    if (isForbidden(record)) forbidden.push({ kind, recordId });
    else marks.push(markOf(kind, recordId, blob));
    if (record === held) return;
    news.set(recordId, record);
    ledger.setAside.delete(`${kind} ${recordId}`);
  });

  const wanted = [...news.values()].filter((record) => !isForbidden(record));
  if (wanted.length > 0) {
    await home.store(kind, (stored) =>
      wanted.filter((record) => !isForbidden(record) && replaces(kind, record, stored.get(record.id))),
    );
    // Either these are deletions, or their child was deleted here while they were being stored.
    if (wanted.some((record) => isOfDeletedChild(home, record))) await home.purgeDeleted();
  }
  for (const mark of marks) ledger.marks[kind].add(mark);
  return forbidden;
}

function portionsOf(blobs: EncryptedBlob[]): EncryptedBlob[][] {
  const portions: EncryptedBlob[][] = [];
  let length = Infinity;
  for (const blob of blobs) {
    length += blob.ciphertext.length;
    if (length <= STORE_LENGTH) portions[portions.length - 1]?.push(blob);
    else {
      portions.push([blob]);
      length = blob.ciphertext.length;
    }
  }
  return portions;
}

/** Reads to the end of the group. The cursor passes a page only once all of it has been dealt with. */
export async function receive(round: Round): Promise<void> {
  const { home, server, ledger, rest } = round;
  for (let more = true; more;) {
    await rest();
    const page = await server.read({ since: ledger.cursor, receipt: ledger.receipt });
    if (page.reset) forget(ledger);
    const drop: BlobName[] = [];
    for (const kind of KINDS) {
      for (const portion of portionsOf(page.blobs.filter((blob) => blob.kind === kind))) {
        await rest();
        drop.push(...(await merge(round, kind, portion)));
      }
    }
    if (drop.length > 0) await server.write({ blobs: [], drop });
    if (page.cursor === ledger.cursor) return;
    ledger.cursor = page.cursor;
    await home.saveLedger(packLedger(ledger));
    more = page.more;
  }
}
