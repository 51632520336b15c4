import { SYNC_LIMITS, type GetBlobsQuery } from '@contract/sync';
import { compileOnce, type SlotFor } from '@server/db/compileOnce';
import type { Database } from '@server/db/tables';
import { jsonArray } from '@server/http/json';
import { requireLive } from './groups';

/**
 * A cursor is the number of the last blob read, and the stamp of the group's newest write at that time. The stamp
 * covers what lay ahead too, since a blob is skipped when a later write has replaced it.
 */
const CURSOR = /^(\d{1,15})\.(.+)$/;

/** Makes the function that answers a poll, as a BlobPage in JSON. */
export function blobReader(db: Database): (key: string, query: GetBlobsQuery) => Promise<string> {
  const findGroup = compileOnce(db, (slot: SlotFor<{ key: string; stamp: string; receipt: string }>) => {
    const history = db.selectFrom('group_history').select('seq').where('group_key', '=', slot('key'));
    return db
      .selectFrom('family_groups')
      .select(['head_seq', 'head_stamp', 'ended_at'])
      .select(history.where('stamp', '=', slot('stamp')).as('cursor_seq'))
      .select(history.where('stamp', '=', slot('receipt')).as('receipt_seq'))
      .where('key', '=', slot('key'));
  });

  type Span = { key: string; after: number; upTo: number };
  const inSpan = (slot: SlotFor<Span>) =>
    db
      .selectFrom('blobs')
      .where('group_key', '=', slot('key'))
      .where('seq', '>', slot('after'))
      .where('seq', '<=', slot('upTo'))
      .orderBy('seq');
  const readSizes = compileOnce(db, (slot: SlotFor<Span>) =>
    inSpan(slot)
      .select(['seq', 'size'])
      .limit((eb) => eb.lit(SYNC_LIMITS.batchBlobs + 1)),
  );
  const readBodies = compileOnce(db, (slot: SlotFor<Span>) => inSpan(slot).select('body'));

  /** Finds where a page must end from the sizes alone, so that no more than a page is ever in memory. */
  async function pageEnd(span: Span): Promise<number> {
    if ((span.upTo - span.after) * SYNC_LIMITS.ciphertextLength < SYNC_LIMITS.batchBytes) return span.upTo;
    let bytes = 0;
    for (const [index, { seq, size }] of (await readSizes(span)).entries()) {
      bytes += size;
      if (index === SYNC_LIMITS.batchBlobs || bytes > SYNC_LIMITS.batchBytes) return seq - 1;
    }
    return span.upTo;
  }

  return async (key, { since = '', receipt = '' }) => {
    const [, position = '0', stamp = ''] = CURSOR.exec(since) ?? [];
    const group = requireLive((await findGroup({ key, stamp, receipt }))[0]);
    const cursorIsLost = since !== '' && (group.cursor_seq === null || group.cursor_seq < Number(position));
    const reset = cursorIsLost || (receipt !== '' && group.receipt_seq === null);
    const after = reset ? 0 : Number(position);
    const upTo = await pageEnd({ key, after, upTo: group.head_seq });
    const blobs = after === upTo ? [] : await readBodies({ key, after, upTo });
    return `{"blobs":${jsonArray(blobs)},"cursor":"${upTo}.${group.head_stamp}","more":${upTo < group.head_seq},"reset":${reset}}`;
  };
}
