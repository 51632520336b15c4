import { sql } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Db, Engine } from './tables';

const MIGRATION_LOCK = 7_411_001;

/** One transaction on both engines, so a kill leaves no half-made schema. Kysely's migrator uses none on SQLite. */
export async function migrate(db: Db, engine: Engine): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (engine === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
    await sql`create table if not exists meta (name text primary key, value text not null)`.execute(trx);
    const version = Number(await keepOnce(trx, 'schema_version', '0'));
    if (version > MIGRATIONS.length) throw new Error('It was written by a newer version of this server.');
    for (const statement of MIGRATIONS.slice(version).flatMap((migration) => migration(engine))) {
      await sql.raw(statement).execute(trx);
    }
    await trx
      .updateTable('meta')
      .set({ value: `${MIGRATIONS.length}` })
      .where('name', '=', 'schema_version')
      .execute();
  });
}

/** Stores a value unless the database has one already, and returns the one that it holds. */
export async function keepOnce(db: Db, name: string, value: string): Promise<string> {
  const row = await db
    .insertInto('meta')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return row.value;
}
