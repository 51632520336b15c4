import { DEFAULT_LISTENING_SETTINGS } from '@contract/listeningSettings';
import { listsSinceReplySchema } from '@contract/link';
import { blobPageSchema, putBlobsReplySchema } from '@contract/sync';
import type { Engine } from '@server/db/tables';
import { randomToken } from '@server/secrets';
import { caller, ok, type Answer, type Call } from '@server/testing/callers';
import { ENGINES_AT_HAND, POSTGRES_LEFT_OUT, scratchDatabase } from '@server/testing/scratchDatabase';
import { bundleServer, startServerProcess } from '@server/testing/serverProcess';
import { startTestServer, type TestServer, type TestServerOptions } from '@server/testing/startTestServer';
import { randomUUID } from 'node:crypto';

const undoing: (() => unknown)[] = [];
afterEach(async () => {
  for (const undo of undoing.splice(0).reverse()) await undo();
});
export const afterTest = (undo: () => unknown) => void undoing.push(undo);

export function onEachEngine(
  title: string,
  suite: (engine: Engine) => void,
  engines: Engine[] = ['sqlite', 'postgres'],
) {
  for (const engine of engines) {
    describe(`${title} on ${engine}`, () =>
      ENGINES_AT_HAND.includes(engine) ? suite(engine) : test.todo(POSTGRES_LEFT_OUT));
  }
}

export async function scratch(engine: Engine) {
  const database = await scratchDatabase(engine);
  afterTest(database.remove);
  return database;
}

export async function start(engine: Engine = 'sqlite', options: TestServerOptions = {}) {
  const database = engine === 'postgres' ? (await scratch(engine)).place : undefined;
  const server = await startTestServer({ database, webRoot: undefined, trustedProxies: ['127.0.0.1'], ...options });
  afterTest(server.close);
  return server;
}

/** Bundles the real command once for a test file. */
export function realCommand() {
  const bundle = bundleServer();
  afterAll(bundle.remove);
  return {
    file: bundle.file,
    async launch(env: Record<string, string>) {
      const server = await startServerProcess(bundle.file, env);
      afterTest(() => server.stop('SIGKILL'));
      return server;
    },
  };
}

/** An answer in one word: its error code, or "ok". */
export async function outcome(answer: Promise<Answer>) {
  const { status, body } = await answer;
  return status < 300 ? 'ok' : body.error;
}

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export function tally(outcomes: string[]) {
  const counts: Record<string, number> = {};
  for (const each of outcomes) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}

/** The header with which a proxy names the client. The address is only ever text. */
export const from = (address: string) => ({ 'x-forwarded-for': address });

export const storedText = async (server: TestServer) => JSON.stringify(await server.backup());

const TIME = '2026-03-02T10:00:00.000Z';

export const wordBody = (text: string, fields = {}) => ({
  text,
  language: 'en-US',
  sounds: ['k'],
  soundsFrom: 'dictionary',
  ownSounds: [],
  audioFileId: null,
  ...fields,
});

export const draftBody = (texts: string[], fields = {}) => ({
  title: 'Week one',
  language: 'en-US',
  target: { sound: 'k', position: 'initial' },
  status: 'draft',
  words: texts.map((text) => ({ text })),
  updatedAt: TIME,
  ...fields,
});

export const childBody = (label: string, settings = {}) => ({
  label,
  settings: { ...DEFAULT_LISTENING_SETTINGS, ...settings },
});

export const blob = (fields = {}) => ({
  kind: 'child',
  recordId: randomUUID(),
  ciphertext: 'c2VhbGVk',
  nonce: 'bm9uY2U=',
  updatedAt: TIME,
  updatedBy: 'device-a',
  ...fields,
});

export const tryCode = ({ url }, code: string, deviceId: string = randomUUID(), headers = {}) =>
  caller(url)('POST /link', { code, deviceId, token: randomToken() }, headers);

export const poll = async (call: Call, since = '') =>
  listsSinceReplySchema.parse(await ok(call(`GET /lists/since?since=${since}`)));

export function member({ url }, groupId: string = randomUUID(), proof = randomToken()) {
  const call = caller(url, proof);
  return {
    groupId,
    proof,
    call,
    create: (headers = {}) => call(`PUT /sync/groups/${groupId}`, undefined, headers),
    end: () => call(`DELETE /sync/groups/${groupId}`),
    put: async (blobs, more = {}) =>
      putBlobsReplySchema.parse(await ok(call('PUT /sync/blobs', { groupId, blobs, ...more }))),
    read: async (query = {}) =>
      blobPageSchema.parse(await ok(call(`GET /sync/blobs?${new URLSearchParams({ groupId, ...query })}`))),
  };
}

export async function newGroup(server: { url: string }) {
  const group = member(server);
  await ok(group.create());
  return group;
}

export async function readAll(group: ReturnType<typeof member>, since = '') {
  const pages = [await group.read({ since })];
  while (pages.at(-1).more) pages.push(await group.read({ since: pages.at(-1).cursor }));
  return { pages, blobs: pages.flatMap((page) => page.blobs), cursor: pages.at(-1).cursor };
}
