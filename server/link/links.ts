import type { Grant } from '@contract/link';
import type { ListeningSettings } from '@contract/listeningSettings';
import type { Context } from '@server/context';
import { compileOnce, type SlotFor } from '@server/db/compileOnce';
import type { Db } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';
import { hashToken } from '@server/secrets';

export interface Link {
  grant: Grant;
  /** The child or the list that the token opens. */
  targetId: string;
  /** The cursor of a family that has everything. */
  head: string;
  createdAt: number;
}

export function linkFinder({ db, now }: Context): (token: string) => Promise<Link> {
  const find = compileOnce(db, (slot: SlotFor<{ tokenHash: string }>) =>
    db
      .selectFrom('links')
      .leftJoin('children', 'children.id', 'links.child_id')
      .leftJoin('lists', 'lists.id', 'links.list_id')
      .select(['child_id', 'label', 'settings', 'head_stamp', 'list_id', 'title', 'expires_at', 'links.created_at'])
      .where('token_hash', '=', slot('tokenHash')),
  );

  return async (token) => {
    const [row] = await find({ tokenHash: hashToken(token) });
    if (row?.child_id && row.label && row.settings && row.head_stamp) {
      const grant: Grant = { kind: 'child', label: row.label, settings: JSON.parse(row.settings) as ListeningSettings };
      return { grant, targetId: row.child_id, head: row.head_stamp, createdAt: row.created_at };
    }
    if (row?.list_id && row.title && row.expires_at && row.expires_at > now()) {
      const grant: Grant = { kind: 'list', title: row.title, expiresAt: new Date(row.expires_at).toISOString() };
      return { grant, targetId: row.list_id, head: row.list_id, createdAt: row.created_at };
    }
    throw new Refusal('link_gone', 'The link with the therapist has ended.');
  };
}

export async function linkHoldsClip(db: Db, { grant, targetId }: Link, clipId: string): Promise<boolean> {
  const holders = db.selectFrom('list_clips').select('clip_id').where('clip_id', '=', clipId).limit(1);
  const query =
    grant.kind === 'list'
      ? holders.where('list_id', '=', targetId)
      : holders.innerJoin('assignments', 'assignments.list_id', 'list_clips.list_id').where('child_id', '=', targetId);
  return (await query.executeTakeFirst()) !== undefined;
}
