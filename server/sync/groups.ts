import type { Context } from '@server/context';
import { countHit } from '@server/counters';
import type { Db, Tables } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';
import { hashToken, randomStamp } from '@server/secrets';

export type Group = Tables['family_groups'];

/** Hashed together, so that an id alone can neither open a group, nor show that it exists, nor take its place. */
export const groupKey = (groupId: string, proof: string): string => hashToken(`${groupId} ${proof}`);

export function requireLive<Row extends Pick<Group, 'ended_at'>>(group: Row | undefined): Row {
  if (!group) throw new Refusal('group_unknown', 'The server does not know this family group.');
  if (group.ended_at !== null) throw new Refusal('group_ended', 'These family devices have been unlinked.');
  return group;
}

/** Holds the group until `trx` ends, so that its writes commit in the order of their numbers. */
export function lockGroup(trx: Db, key: string): Promise<Group | undefined> {
  return trx
    .updateTable('family_groups')
    .set((eb) => ({ size: eb.ref('size') }))
    .where('key', '=', key)
    .returningAll()
    .executeTakeFirst();
}

async function lockOrCreate(context: Context, trx: Db, key: string, network: string): Promise<Group | undefined> {
  const stamp = randomStamp();
  const created = await trx
    .insertInto('family_groups')
    .values({ key, head_seq: 0, head_stamp: stamp, size: 0 })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!created) return lockGroup(trx, key);
  await countHit(context, trx, { groupsByNetwork: network });
  await trx.insertInto('group_history').values({ group_key: key, stamp, seq: 0 }).execute();
  return created;
}

export async function createGroup(context: Context, key: string, network: string): Promise<void> {
  requireLive(await context.db.transaction().execute((trx) => lockOrCreate(context, trx, key, network)));
}

/** The row stays to tell the other devices, also when a restored database had never heard of the group. */
export async function endGroup(context: Context, key: string, network: string): Promise<void> {
  await context.db.transaction().execute(async (trx) => {
    await lockOrCreate(context, trx, key, network);
    await trx.updateTable('family_groups').set({ ended_at: context.now(), size: 0 }).where('key', '=', key).execute();
    await trx.deleteFrom('blobs').where('group_key', '=', key).execute();
    await trx.deleteFrom('group_history').where('group_key', '=', key).execute();
  });
}
