import { compileOnce, type SlotFor } from '@server/db/compileOnce';
import type { Database, Tables } from '@server/db/tables';
import type { Link } from './links';

const PAGE_LISTS = 25;
const LIST_COLUMNS = ['lists.id', 'title', 'status', 'received_words'] as const;

type Delivery = Pick<Tables['lists'], 'id' | 'title' | 'status' | 'received_words'> & {
  assigned_at: number;
  stamp: string;
};

const listJson = ({ id, title, assigned_at, received_words }: Delivery): string =>
  `{"id":"${id}","title":${JSON.stringify(title)},"assignedAt":"${new Date(assigned_at).toISOString()}","words":${received_words}}`;

/**
 * Makes the function that answers a poll, as a ListsSinceReply in JSON. A cursor is the random stamp of the last
 * assignment that the family has seen. One that this database never gave matches nothing, so all lists come again.
 */
export function listDeliverer(db: Database): (link: Link, since: string) => Promise<string> {
  const assignedAfter = compileOnce(db, (slot: SlotFor<{ childId: string; since: string }>) => {
    const ofChild = db.selectFrom('assignments').where('child_id', '=', slot('childId'));
    const seen = ofChild.select('seq').where('stamp', '=', slot('since'));
    return ofChild
      .innerJoin('lists', 'lists.id', 'assignments.list_id')
      .select([...LIST_COLUMNS, 'assigned_at', 'stamp'])
      .where((eb) => eb('seq', '>', eb.fn.coalesce(seen, eb.lit(0))))
      .orderBy('seq')
      .limit((eb) => eb.lit(PAGE_LISTS));
  });

  async function pending(link: Link, since: string): Promise<Delivery[]> {
    if (link.grant.kind === 'child') return assignedAfter({ childId: link.targetId, since });
    const lists = await db.selectFrom('lists').select(LIST_COLUMNS).where('id', '=', link.targetId).execute();
    return lists.map((list) => ({ ...list, assigned_at: link.createdAt, stamp: link.head }));
  }

  return async (link, since) => {
    const page = since === link.head ? [] : await pending(link, since);
    const cursor = page.at(-1)?.stamp ?? link.head;
    const more = page.length === PAGE_LISTS && cursor !== link.head;
    const lists = page.filter((list) => list.status === 'published').map(listJson);
    return `{"grant":${JSON.stringify(link.grant)},"lists":[${lists.join(',')}],"cursor":"${cursor}","more":${more}}`;
  };
}
