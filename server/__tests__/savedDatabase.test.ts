import { MIGRATIONS } from '@server/db/migrations';
import { caller, signInTherapist } from '@server/testing/callers';
import { startTestServer } from '@server/testing/startTestServer';
import Sqlite from 'better-sqlite3';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import saved from './fixtures/release-1.0.json';
import { afterTest, onEachEngine, outcome, scratch, tryCode } from './support';

const DUMP = readFileSync(join(__dirname, 'fixtures', 'release-1.0.sql'), 'utf8');

/** The saved rows, in the tables that the first release made on PostgreSQL. */
async function loadIntoPostgres(url: string) {
  const source = new Sqlite(':memory:').exec(DUMP);
  const client = new pg.Client(url);
  await client.connect();
  afterTest(() => client.end());
  const schema = ['create table meta (name text primary key, value text not null)', ...MIGRATIONS[0]('postgres')];
  await client.query(schema.join(';'));
  for (const [, table] of schema.join().matchAll(/create table (\w+)/g)) {
    for (const row of source.prepare(`select * from ${table}`).raw().all()) {
      await client.query(`insert into ${table} values (${row.map((_, i) => `$${i + 1}`)})`, row);
    }
  }
}

onEachEngine('the database of release 1.0', (engine) => {
  test('opens whole: every token, cursor, code and clip still works', async () => {
    const { place } = await scratch(engine);
    if (place.engine === 'sqlite') new Sqlite(place.file).exec(DUMP).close();
    else await loadIntoPostgres(place.url);
    const server = await startTestServer({ database: place });
    afterTest(server.close);
    server.advanceClock(Date.parse(saved.savedAt) - Date.now());
    await server.sweep();

    for (const { token, request, body: expected } of saved.answers) {
      const { body } = await caller(server.url, token)(request);
      expect(Buffer.isBuffer(body) ? { sha256: hash('sha256', body) } : body).toMatchObject(expected);
    }
    expect(await outcome(tryCode(server, saved.childCode))).toBe('ok');
    const therapist = await signInTherapist(server, 'therapist@example.org');
    expect((await therapist.call('GET /children')).body.children).toHaveLength(1);
  });
});
