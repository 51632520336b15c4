import type { Db, Tables } from '@server/db/tables';

/** Every table, each after the ones that it refers to. */
const TABLES = Object.keys({
  meta: 0,
  counters: 0,
  therapists: 0,
  sessions: 0,
  sign_in_codes: 0,
  clips: 0,
  clip_data: 0,
  library_words: 0,
  lists: 0,
  list_clips: 0,
  children: 0,
  assignments: 0,
  codes: 0,
  links: 0,
  pairings: 0,
  family_groups: 0,
  group_history: 0,
  blobs: 0,
} satisfies Record<keyof Tables, 0>) as (keyof Tables)[];

export type Snapshot = { [Name in keyof Tables]: Tables[Name][] };

export async function takeSnapshot(db: Db): Promise<Snapshot> {
  const tables = TABLES.map(async (table) => [table, await db.selectFrom(table).selectAll().execute()]);
  return Object.fromEntries(await Promise.all(tables)) as Snapshot;
}

export async function restoreSnapshot(db: Db, snapshot: Snapshot): Promise<void> {
  await db.transaction().execute(async (trx) => {
    for (const table of [...TABLES].reverse()) await trx.deleteFrom(table).execute();
    for (const table of TABLES) for (const row of snapshot[table]) await trx.insertInto(table).values(row).execute();
  });
}
