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

/** So many blobs fit a page whatever their sizes. */
const FEW_BLOBS = Math.floor(SYNC_LIMITS.batchBytes / SYNC_LIMITS.ciphertextLength);

type Poll = { key: string; stamp: string; receipt: string; after: number; fewUpTo: number };

/** Makes the function that answers a poll, as a BlobPage in JSON. */
export function blobReader(db: Database): (key: string, query: GetBlobsQuery) => Promise<string> {
  // Most polls find nothing or a few blobs, and those come with the group in one query.
  const findGroup = compileOnce(db, (slot: SlotFor<Poll>) =>
    db
      .selectFrom('family_groups')
      .leftJoin('blobs', (join) =>
        join.onRef('group_key', '=', 'key').on('seq', '>', slot('after')).on('seq', '<=', slot('fewUpTo')),
      )
      .select(['head_seq', 'head_stamp', 'ended_at', 'body'])
      .select((eb) => {
        const history = eb.selectFrom('group_history').select('seq').whereRef('group_key', '=', 'key');
        const seqOf = (name: 'stamp' | 'receipt') =>
          eb
            .case()
            .when('head_stamp', '=', slot(name))
            .then(eb.ref('head_seq'))
            .else(history.where('stamp', '=', slot(name)))
            .end();
        return [seqOf('stamp').as('cursor_seq'), seqOf('receipt').as('receipt_seq')];
      })
      .where('key', '=', slot('key'))
      .orderBy('seq'),
  );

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
    let bytes = 0;
    for (const [index, { seq, size }] of (await readSizes(span)).entries()) {
      bytes += size;
      if (index === SYNC_LIMITS.batchBlobs || bytes > SYNC_LIMITS.batchBytes) return seq - 1;
    }
    return span.upTo;
  }

  return async (key, { since = '', receipt = '' }) => {
    const [, position = '0', stamp = ''] = CURSOR.exec(since) ?? [];
    const fewUpTo = Number(position) + FEW_BLOBS;
    const rows = await findGroup({ key, stamp, receipt, after: Number(position), fewUpTo });
    const group = requireLive(rows[0]);
    const cursorIsLost = since !== '' && (group.cursor_seq === null || group.cursor_seq < Number(position));
    const reset = cursorIsLost || (receipt !== '' && group.receipt_seq === null);
    const pageJson = (blobs: { body: string | null }[], upTo: number): string =>
      `{"blobs":${jsonArray(blobs)},"cursor":"${upTo}.${group.head_stamp}","more":${upTo < group.head_seq},"reset":${reset}}`;
    if (!reset && group.head_seq <= fewUpTo) return pageJson(rows, group.head_seq);

    const after = reset ? 0 : Number(position);
    const upTo = await pageEnd({ key, after, upTo: group.head_seq });
    return pageJson(await readBodies({ key, after, upTo }), upTo);
  };
}
