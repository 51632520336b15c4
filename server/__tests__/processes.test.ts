import { openDatabase } from '@server/db/open';
import { caller, linkFamily, ok, signInTherapist, therapistAt, toneClip } from '@server/testing/callers';
import { sql } from 'kysely';
import { hash, randomUUID } from 'node:crypto';
import {
  afterTest,
  blob,
  member,
  newGroup,
  onEachEngine,
  outcome,
  poll,
  readAll,
  realCommand,
  scratch,
  tally,
  times,
  tryCode,
} from './support';

const command = realCommand();
const KILLS = 20;

async function allLists(call, since = '') {
  const page = await poll(call, since);
  const rest = page.more ? await allLists(call, page.cursor) : { lists: [], cursor: page.cursor };
  return { lists: [...page.lists, ...rest.lists], cursor: rest.cursor };
}

onEachEngine('a killed server', (engine) => {
  test(`loses nothing that it acknowledged, and leaves nothing half-written, in ${KILLS} kills`, async () => {
    const { env } = await scratch(engine);
    let server = await command.launch(env);
    const account = await signInTherapist(server);
    const child = await account.addChild('M');
    const { token } = await linkFamily(server, child.code);
    const { groupId, proof } = await newGroup(server);
    const acknowledged = { words: [], lists: [], blobs: [] };
    const wav = toneClip(0.2);

    for (let kill = 0; kill < KILLS; kill++) {
      const [therapist, group, victim] = [therapistAt(server.url, account), member(server, groupId, proof), server];
      let writes = 0;
      const note = (kind, ...ids) => {
        acknowledged[kind].push(...ids);
        // By count and not by time, so that a slow machine is also killed in mid-write.
        if (++writes === 8 + (kill % 7)) setTimeout(() => victim.stop('SIGKILL'), kill % 5);
      };
      async function sendList() {
        const word = await therapist.record(randomUUID(), { wav });
        note('words', word.id);
        const { id } = await therapist.publish('K', [word]);
        await therapist.assign(child.id, id);
        note('lists', id);
      }
      async function syncBatch() {
        const batch = times(5, () => blob({ kind: 'session' }));
        await group.put(batch);
        note('blobs', ...batch.map((each) => each.recordId));
      }
      const untilKilled = async (write) => {
        for (;;) await write();
      };
      const ends = await Promise.allSettled([sendList, sendList, sendList, syncBatch].map(untilKilled));
      for (const { reason } of ends) expect(reason.message).toMatch(/fetch failed|terminated/);
      await victim.stop('SIGKILL');
      server = await command.launch(env);
    }

    const family = caller(server.url, token);
    const { words } = await ok(caller(server.url, account.token)('GET /library'));
    const [{ lists }, { blobs }] = [await allLists(family), await readAll(member(server, groupId, proof))];
    const held = {
      words: words.map(({ id }) => id),
      lists: lists.map(({ id }) => id),
      blobs: blobs.map(({ recordId }) => recordId),
    };
    for (const [kind, ids] of Object.entries(acknowledged)) {
      expect(ids.length).toBeGreaterThan(0);
      expect(held[kind]).toEqual(expect.arrayContaining(ids));
    }
    expect(blobs.length % 5).toBe(0);
    for (const { audioFileId } of lists.flatMap((list) => list.words)) {
      expect(hash('sha256', await ok(family(`GET /audio/${audioFileId}`)))).toBe(hash('sha256', wav));
    }
  }, 300_000);
});

onEachEngine(
  'two processes',
  (engine) => {
    let database, servers;
    const either = (index) => servers[index % 2];
    beforeEach(async () => {
      database = await scratch(engine);
      servers = await Promise.all(times(2, () => command.launch(database.env)));
    });

    test('share sign-in codes, sessions, link codes and lock-outs', async () => {
      const email = 'therapist@example.org';
      await ok(caller(servers[0].url)('POST /auth/request-code', { email }));
      const code = await servers[0].signInCode(email);
      const { token, therapist } = await ok(caller(servers[1].url)('POST /auth/verify', { email, code }));
      expect(await outcome(caller(servers[0].url)('POST /auth/verify', { email, code }))).toBe('sign_in_code_invalid');

      const child = await therapistAt(servers[0].url, { ...therapist, token }).addChild('M');
      expect(await outcome(tryCode(servers[1], child.code))).toBe('ok');
      const guesses = await Promise.all(times(20, (i) => outcome(tryCode(either(i), 'AAAAAA', 'phone'))));
      expect(tally(guesses)).toEqual({ code_invalid: 5, code_entry_locked: 15 });
    });

    test('never let a cursor skip or repeat what the other commits', async () => {
      const account = await signInTherapist(servers[0]);
      const [child, word] = [await account.addChild('M'), await account.record('cat')];
      const { token } = await linkFamily(servers[0], child.code);
      const { groupId, proof } = await newGroup(servers[0]);
      const [written, read, cursors] = [[], [], { lists: '', blobs: '' }];

      async function write(index) {
        const therapist = therapistAt(either(index).url, account);
        for (let round = 0; round < 8; round++) {
          const [list, batch] = [await therapist.publish('K', [word]), times(1 + 10 * index, () => blob())];
          await Promise.all([therapist.assign(child.id, list.id), member(either(index), groupId, proof).put(batch)]);
          written.push(list.id, ...batch.map((each) => each.recordId));
        }
      }
      async function catchUp(server) {
        const { lists, cursor } = await allLists(caller(server.url, token), cursors.lists);
        const synced = await readAll(member(server, groupId, proof), cursors.blobs);
        read.push(...lists.map((list) => list.id), ...synced.blobs.map((each) => each.recordId));
        Object.assign(cursors, { lists: cursor, blobs: synced.cursor });
      }

      let writing = true;
      const writers = Promise.all(times(6, write)).finally(() => (writing = false));
      for (let turn = 0; writing; turn++) await catchUp(either(turn));
      await writers;
      await catchUp(servers[0]);
      expect(read.sort()).toEqual(written.sort());
    });

    test('carry on when the database drops their connections', async () => {
      const therapist = await signInTherapist(servers[0]);
      const db = await openDatabase(database.place);
      afterTest(() => db.destroy());
      const { rows } = await sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity
        where application_name = current_setting('application_name') and pid <> pg_backend_pid()`.execute(db);
      expect(rows.length).toBeGreaterThan(0);
      await therapist.call('GET /lists');
      expect(await outcome(therapist.call('GET /lists'))).toBe('ok');
    });
  },
  ['postgres'],
);
