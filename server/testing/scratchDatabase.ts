import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { DatabasePlace } from '@server/db/open';
import type { Engine } from '@server/db/tables';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const ENGINES_AT_HAND: Engine[] = POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];
export const POSTGRES_LEFT_OUT = 'PostgreSQL was left out: set TEST_DATABASE_URL, or run under .ci/postgres';

export interface ScratchDatabase {
  place: DatabasePlace;
  /** The settings that point the command at it. */
  env: Record<string, string>;
  remove(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: a temporary folder, or a schema of its own in TEST_DATABASE_URL. */
export async function scratchDatabase(engine: Engine): Promise<ScratchDatabase> {
  if (engine === 'sqlite') {
    const folder = await mkdtemp(join(tmpdir(), 'listening-'));
    return {
      place: { engine, file: join(folder, 'server.sqlite') },
      env: { DATA_DIR: folder },
      remove: () => rm(folder, { recursive: true }),
    };
  }
  if (!POSTGRES_URL) throw new Error(POSTGRES_LEFT_OUT);
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create schema ${schema}`);
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  return {
    place: { engine, url: url.href },
    env: { DATABASE_URL: url.href },
    remove: () => administer(`drop schema ${schema} cascade`),
  };
}
