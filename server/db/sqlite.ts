import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Database, Prepare, Tables } from './tables';

const CACHED_STATEMENTS = 200;
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  // The recordings of a deleted account must not linger in the file's free pages.
  'secure_delete = ON',
  // In kilobytes. The pages that a thousand polling families touch outgrow the default of 16 MB.
  'cache_size = -40000',
];

export function connectSqlite(path: string): Database {
  const file = new Sqlite(path);
  for (const pragma of PRAGMAS) file.pragma(pragma);

  // Kysely prepares every query afresh, which costs SQLite more than running it.
  const statements = new Map<string, Sqlite.Statement>();
  const database = {
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
    prepare(text: string) {
      if (statements.size > CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(text) ?? file.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });

  const prepare: Prepare = (query) => {
    // The driver makes arrays far faster than it makes objects.
    const statement = file.prepare<unknown[], unknown[]>(query.sql).raw();
    const names = statement.columns().map((column) => column.name);
    function named(values: unknown[]): unknown {
      const row: Record<string, unknown> = {};
      names.forEach((name, index) => (row[name] = values[index]));
      return row;
    }
    return (parameters) =>
      // There is one connection. A read must wait its turn behind a transaction, or it would see uncommitted rows.
      file.inTransaction
        ? db.executeQuery({ ...query, parameters }).then(({ rows }) => rows)
        : statement.all(parameters).map(named);
  };
  return Object.assign(db, { prepare });
}
