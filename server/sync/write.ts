import {
  isAppendOnly,
  isNewer,
  SYNC_LIMITS,
  type BlobName,
  type EncryptedBlob,
  type PutBlobsBody,
  type PutBlobsReply,
} from '@contract/sync';
import type { Db } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';
import { randomStamp } from '@server/secrets';
import { lockGroup, requireLive, type Group } from './groups';

/** A cursor from further back than this many blob writes is treated like one from a lost history. */
const HISTORY_WRITES = 100_000;

type Held = Pick<EncryptedBlob, 'updatedAt' | 'updatedBy'> & { seq: number; size: number };

const nameOf = ({ kind, recordId }: BlobName): string => `${kind} ${recordId}`;

async function readHeld(trx: Db, key: string, names: BlobName[]): Promise<Map<string, Held>> {
  if (names.length === 0) return new Map();
  const rows = await trx
    .selectFrom('blobs')
    .select(['kind', 'record_id as recordId', 'updated_at as updatedAt', 'updated_by as updatedBy', 'seq', 'size'])
    .where('group_key', '=', key)
    .where(
      'record_id',
      'in',
      names.map((name) => name.recordId),
    )
    .execute();
  return new Map(rows.map((row) => [nameOf(row), row]));
}

function winners(sent: EncryptedBlob[], held: Map<string, Held>, dropped: Set<string>): Map<string, EncryptedBlob> {
  const kept = new Map<string, EncryptedBlob>();
  for (const blob of sent) {
    const name = nameOf(blob);
    const rival = kept.get(name) ?? held.get(name);
    if (!dropped.has(name) && (!rival || (!isAppendOnly(blob.kind) && isNewer(blob, rival)))) kept.set(name, blob);
  }
  return kept;
}

async function advanceHead(trx: Db, { key }: Group, seq: number, size: number): Promise<string> {
  const stamp = randomStamp();
  await trx
    .updateTable('family_groups')
    .set({ head_seq: seq, head_stamp: stamp, size })
    .where('key', '=', key)
    .execute();
  await trx.insertInto('group_history').values({ group_key: key, stamp, seq }).execute();
  if (seq > HISTORY_WRITES) {
    await trx
      .deleteFrom('group_history')
      .where('group_key', '=', key)
      .where('seq', '<', seq - HISTORY_WRITES)
      .execute();
  }
  return stamp;
}

/** Stores a batch and returns the stamp of the group's newest write. */
async function store(trx: Db, group: Group, { blobs, drop = [] }: PutBlobsBody): Promise<string> {
  const dropped = new Set(drop.filter((name) => name.kind !== 'deletion').map(nameOf));
  const held = await readHeld(trx, group.key, [...blobs, ...drop]);
  const kept = winners(blobs, held, dropped);
  const outgoing = [...dropped, ...kept.keys()].flatMap((name) => held.get(name) ?? []);
  const incoming = [...kept.values()].map((blob, index) => {
    const body = JSON.stringify(blob);
    return {
      group_key: group.key,
      kind: blob.kind,
      record_id: blob.recordId,
      seq: group.head_seq + index + 1,
      updated_at: blob.updatedAt,
      updated_by: blob.updatedBy,
      size: body.length,
      body,
    };
  });
  if (outgoing.length + incoming.length === 0) return group.head_stamp;

  const total = (rows: { size: number }[]): number => rows.reduce((sum, row) => sum + row.size, 0);
  const size = group.size - total(outgoing) + total(incoming);
  if (size > SYNC_LIMITS.groupBytes) {
    throw new Refusal('limit_reached', 'Your family’s shared space is full. Everything is still kept on this device.');
  }
  if (outgoing.length > 0) {
    const seqs = outgoing.map((blob) => blob.seq);
    await trx.deleteFrom('blobs').where('group_key', '=', group.key).where('seq', 'in', seqs).execute();
  }
  if (incoming.length > 0) await trx.insertInto('blobs').values(incoming).execute();
  return advanceHead(trx, group, group.head_seq + Math.max(1, incoming.length), size);
}

async function isInHistory(trx: Db, key: string, stamp: string): Promise<boolean> {
  const write = trx.selectFrom('group_history').select('seq').where('group_key', '=', key).where('stamp', '=', stamp);
  return (await write.executeTakeFirst()) !== undefined;
}

export function writeBlobs(db: Db, key: string, body: PutBlobsBody): Promise<PutBlobsReply> {
  return db.transaction().execute(async (trx) => {
    const group = requireLive(await lockGroup(trx, key));
    const reset = body.receipt ? !(await isInHistory(trx, key, body.receipt)) : false;
    return { receipt: await store(trx, group, body), reset };
  });
}
