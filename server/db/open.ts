import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type Dialect, type SqliteDatabase } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

export type DatabasePlace = { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };

const CACHED_STATEMENTS = 200;

/** Kysely prepares every query afresh, which costs SQLite more than running it. */
function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
    prepare(text) {
      const cached = statements.get(text);
      if (cached) return cached;
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      const statement = file.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

function sqliteDialect(path: string): Dialect {
  const file = new Sqlite(path);
  // With secure_delete, the recordings of a deleted account do not linger in the file's free pages.
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) {
    file.pragma(pragma);
  }
  return new SqliteDialect({ database: withStatementCache(file) });
}

function postgresDialect(url: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10_000,
    // A process that freezes in mid-write must not hold an account's lock against the others for ever.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails the query that meets it. Unheard, these events would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

export async function openDatabase(place: DatabasePlace): Promise<Db> {
  const dialect = place.engine === 'sqlite' ? sqliteDialect(place.file) : postgresDialect(place.url);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, place.engine);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
