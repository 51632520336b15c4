import type { Db } from '@server/db/tables';
import { notFound } from '@server/http/refusal';
import { signedOut } from './sessions';

/** One therapist's data, locked for writing. */
export interface Account {
  trx: Db;
  therapistId: string;
}

/** Holds the account's row until `trx` ends. An update that changes nothing does that on both engines. */
export async function lockAccount(trx: Db, therapistId: string): Promise<boolean> {
  const row = await trx
    .updateTable('therapists')
    .set((eb) => ({ created_at: eb.ref('created_at') }))
    .where('id', '=', therapistId)
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** An account's writes run one at a time across all processes, so each can read, decide and write without a race. */
export function changeAccount<T>(db: Db, therapistId: string, change: (account: Account) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (trx) => {
    if (!(await lockAccount(trx, therapistId))) throw signedOut();
    return change({ trx, therapistId });
  });
}

/** Passes on a row that was looked up by id alone, or its absence. Another therapist's row is refused. */
export function ownOrNew<Row extends { therapist_id: string }>(
  { therapistId }: Account,
  noun: string,
  row: Row | undefined,
): Row | undefined {
  if (row && row.therapist_id !== therapistId) throw notFound(noun);
  return row;
}
