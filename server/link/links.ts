import type { Context } from '@server/context';
import { compileOnce, type SlotFor } from '@server/db/compileOnce';
import type { Db, Tables } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';
import { hashToken } from '@server/secrets';
import type { Nullable } from 'kysely';

export const GRANT_COLUMNS = ['label', 'settings', 'title', 'expires_at'] as const;

/** A link to a child has the first two, and a link to a list the last two. */
type GrantRow = Nullable<Pick<Tables['children'] & Tables['lists'] & Tables['links'], (typeof GRANT_COLUMNS)[number]>>;

type Link = GrantRow & Pick<Tables['links'], 'child_id' | 'list_id'>;

export function requireOpen<Row extends GrantRow>(link: Row | undefined, now: number): Row {
  if (link && (link.expires_at === null || link.expires_at > now)) return link;
  throw new Refusal('link_gone', 'The link with the therapist has ended.');
}

/** A Grant in JSON. */
export const grantJson = ({ label, settings, title, expires_at }: GrantRow): string =>
  expires_at === null
    ? `{"kind":"child","label":${JSON.stringify(label)},"settings":${settings}}`
    : JSON.stringify({ kind: 'list', title, expiresAt: new Date(expires_at) });

export function linkFinder({ db, now }: Context): (token: string) => Promise<Link> {
  const find = compileOnce(db, (slot: SlotFor<{ tokenHash: string }>) =>
    db
      .selectFrom('links')
      .leftJoin('children', 'children.id', 'links.child_id')
      .leftJoin('lists', 'lists.id', 'links.list_id')
      .select(['child_id', 'list_id', ...GRANT_COLUMNS])
      .where('token_hash', '=', slot('tokenHash')),
  );
  return async (token) => requireOpen((await find({ tokenHash: hashToken(token) }))[0], now());
}

export async function linkHoldsClip(db: Db, { child_id, list_id }: Link, clipId: string): Promise<boolean> {
  const holders = db.selectFrom('list_clips').select('clip_id').where('clip_id', '=', clipId).limit(1);
  const query = list_id
    ? holders.where('list_id', '=', list_id)
    : holders.innerJoin('assignments', 'assignments.list_id', 'list_clips.list_id').where('child_id', '=', child_id);
  return (await query.executeTakeFirst()) !== undefined;
}
