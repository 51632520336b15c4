import { Kysely, PostgresDialect } from 'kysely';
import { hash } from 'node:crypto';
import pg from 'pg';
import type { Database, Prepare, Tables } from './tables';

export function connectPostgres(url: string): Database {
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

  const prepare: Prepare = ({ sql: text }) => {
    const name = hash('sha256', text, 'base64url');
    return async (values) => (await pool.query({ name, text, values })).rows;
  };
  return Object.assign(new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }), { prepare });
}
