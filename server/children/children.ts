import type { ChildBody, TherapistChild } from '@contract/children';
import type { ListeningSettings } from '@contract/listeningSettings';
import { ownOrNew, type Account } from '@server/auth/account';
import { issueChildCode } from '@server/codes/issue';
import type { Db, Tables } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';
import { QUOTAS } from '@server/limits';
import { requirePublished } from '@server/lists/lists';
import { randomStamp } from '@server/secrets';

type ChildRow = Tables['children'];

/** All of a therapist's children, or the one with an id. */
export async function readChildren(db: Db, column: 'therapist_id' | 'id', value: string): Promise<TherapistChild[]> {
  const children = db.selectFrom('children').where(`children.${column}`, '=', value);
  const rows = await children
    .innerJoin('codes', 'codes.child_id', 'children.id')
    .select(['id', 'label', 'settings', 'code'])
    .select(({ selectFrom }) =>
      selectFrom('links')
        .select(({ fn }) => fn.min('links.created_at').as('first'))
        .whereRef('links.child_id', '=', 'children.id')
        .as('linked_at'),
    )
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  const assignments = await children
    .innerJoin('assignments', 'assignments.child_id', 'children.id')
    .innerJoin('lists', 'lists.id', 'assignments.list_id')
    .select(['child_id', 'list_id'])
    .where('status', '=', 'published')
    .orderBy('seq')
    .execute();

  const byId = new Map<string, TherapistChild>();
  for (const { settings, linked_at, ...child } of rows) {
    byId.set(child.id, {
      ...child,
      settings: JSON.parse(settings) as ListeningSettings,
      assignedListIds: [],
      linkedAt: linked_at === null ? null : new Date(linked_at).toISOString(),
    });
  }
  for (const { child_id, list_id } of assignments) byId.get(child_id)?.assignedListIds.push(list_id);
  return [...byId.values()];
}

export async function findChild(account: Account, id: string): Promise<ChildRow | undefined> {
  return ownOrNew(
    account,
    'child',
    await account.trx.selectFrom('children').selectAll().where('id', '=', id).executeTakeFirst(),
  );
}

export async function saveChild(account: Account, id: string, body: ChildBody, now: number): Promise<void> {
  const { trx, therapistId } = account;
  const columns = { label: body.label, settings: JSON.stringify(body.settings) };
  if (await findChild(account, id)) {
    await trx.updateTable('children').set(columns).where('id', '=', id).execute();
    return;
  }
  const others = await trx
    .selectFrom('children')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('therapist_id', '=', therapistId)
    .executeTakeFirstOrThrow();
  if (others.count >= QUOTAS.children) {
    throw new Refusal('limit_reached', `An account can have up to ${QUOTAS.children} children. Delete some first.`);
  }
  await trx
    .insertInto('children')
    .values({ id, therapist_id: therapistId, ...columns, head_stamp: randomStamp(), created_at: now })
    .execute();
  await issueChildCode(account, id);
}

/** Assignments are numbered under the account's lock, so they commit in order and no cursor can skip one. */
export async function assignList(account: Account, childId: string, listId: string, now: number): Promise<void> {
  const { trx } = account;
  const earlier = await trx
    .selectFrom('assignments')
    .select(['list_id', 'seq'])
    .where('child_id', '=', childId)
    .execute();
  if (earlier.some((assignment) => assignment.list_id === listId)) return;
  await requirePublished(account, listId);
  if (earlier.length >= QUOTAS.listsForAChild) {
    throw new Refusal('limit_reached', `A child can be sent up to ${QUOTAS.listsForAChild} lists.`);
  }
  const seq = Math.max(0, ...earlier.map((assignment) => assignment.seq)) + 1;
  const stamp = randomStamp();
  await trx
    .insertInto('assignments')
    .values({ child_id: childId, list_id: listId, seq, stamp, assigned_at: now })
    .execute();
  await trx.updateTable('children').set({ head_stamp: stamp }).where('id', '=', childId).execute();
}

export async function unlinkChild(account: Account, child: ChildRow, requestId: string): Promise<void> {
  if (child.last_unlink_id === requestId) return;
  await issueChildCode(account, child.id);
  await account.trx.deleteFrom('links').where('child_id', '=', child.id).execute();
  await account.trx.updateTable('children').set({ last_unlink_id: requestId }).where('id', '=', child.id).execute();
}
