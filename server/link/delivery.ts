import type { Context } from '@server/context';
import { compileOnce, type SlotFor } from '@server/db/compileOnce';
import type { Db, Tables } from '@server/db/tables';
import { hashToken } from '@server/secrets';
import type { Nullable } from 'kysely';
import { GRANT_COLUMNS, grantJson, requireOpen } from './links';

const PAGE_LISTS = 25;

type Poll = { tokenHash: string; since: string };
type Delivery = Nullable<Pick<Tables['lists'], 'id' | 'title' | 'received_words'>> & { assigned_at: number };

const listJson = ({ id, title, assigned_at, received_words }: Delivery): string =>
  `{"id":"${id}","title":${JSON.stringify(title)},"assignedAt":"${new Date(assigned_at).toISOString()}","words":${received_words}}`;

/** The link, once beside each list that waits for it, or once with no list. A list code's stamp is its list's id. */
function pollQuery(db: Db, slot: SlotFor<Poll>) {
  return db
    .selectFrom('links')
    .leftJoin('children', 'children.id', 'links.child_id')
    .leftJoin('assignments', (join) =>
      join
        .on('head_stamp', '!=', slot('since'))
        .onRef('assignments.child_id', '=', 'children.id')
        .on((eb) => {
          // Asked for only by a family that is behind, and from the newest back, where its cursor nearly always is.
          const seen = eb
            .selectFrom('assignments as seen')
            .select('seen.seq')
            .whereRef('seen.child_id', '=', 'children.id')
            .where('head_stamp', '!=', slot('since'))
            .where('seen.stamp', '=', slot('since'))
            .orderBy('seen.seq', 'desc')
            .limit(eb.lit(1));
          return eb('assignments.seq', '>', eb.fn.coalesce(seen, eb.lit(0)));
        }),
    )
    .leftJoin('lists', (join) =>
      join.on((eb) => eb('lists.id', '=', eb.fn.coalesce('assignments.list_id', 'links.list_id'))),
    )
    .select([...GRANT_COLUMNS, 'lists.id', 'status', 'received_words'])
    .select(({ fn }) => [
      fn.coalesce('assigned_at', 'links.created_at').as('assigned_at'),
      fn.coalesce('stamp', 'head_stamp', 'links.list_id').as('stamp'),
      fn.coalesce('head_stamp', 'links.list_id').as('head'),
    ])
    .where('token_hash', '=', slot('tokenHash'))
    .orderBy('seq')
    .limit((eb) => eb.lit(PAGE_LISTS));
}

/**
 * Makes the function that answers a poll, as a ListsSinceReply in JSON. A cursor is the random stamp of the last
 * assignment that the family has seen. One that this database never gave matches nothing, so all lists come again.
 */
export function listDeliverer({ db, now }: Context): (token: string, since: string) => Promise<string> {
  const poll = compileOnce(db, (slot: SlotFor<Poll>) => pollQuery(db, slot));

  return async (token, since) => {
    const page = await poll({ tokenHash: hashToken(token), since });
    const last = requireOpen(page.at(-1), now());
    const more = page.length === PAGE_LISTS && last.stamp !== last.head;
    const lists = since === last.head ? [] : page.filter((list) => list.status === 'published').map(listJson);
    return `{"grant":${grantJson(last)},"lists":[${lists.join(',')}],"cursor":"${last.stamp}","more":${more}}`;
  };
}
