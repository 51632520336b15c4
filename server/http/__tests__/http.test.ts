import { from, member, outcome, scratch, start, tally, times } from '@server/__tests__/support';
import { MINUTE, REQUESTS_A_MINUTE } from '@server/limits';
import { caller } from '@server/testing/callers';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { throttle } from '../throttle';

describe('the web app', () => {
  let get;
  beforeEach(async () => {
    const folder = (await scratch('sqlite')).env.DATA_DIR;
    const files = {
      'beside.txt': 'outside the build',
      'web/index.html': 'the app',
      'web/_expo/app-1a2b.js': 'plain',
      'web/_expo/app-1a2b.js.br': brotliCompressSync('from brotli'),
      'web/_expo/app-1a2b.js.gz': gzipSync('from gzip'),
      'web/eng.traineddata.gz': gzipSync('letters'),
    };
    for (const [name, contents] of Object.entries(files)) {
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      writeFileSync(join(folder, name), contents);
    }
    const { url } = await start('sqlite', { webRoot: join(folder, 'web') });
    get = (path, encodings = 'gzip, br') => caller(url)(`GET ${path}`, undefined, { 'accept-encoding': encodings });
  });

  test('may use no other origin, and no inline or evaluated script', async () => {
    const policy = (await get('/')).headers.get('content-security-policy');
    expect(policy).toContain("default-src 'self'; script-src 'self' 'wasm-unsafe-eval';");
    expect(policy).not.toMatch(/\*|https?:|\/\//);
  });

  test('hashed files are cached for good, and nothing else is', async () => {
    const caching = async (path) => (await get(path)).headers.get('cache-control');
    expect(await Promise.all(['/_expo/app-1a2b.js', '/', '/_expo/missing.js', '/lists'].map(caching))).toEqual([
      'public, max-age=31536000, immutable',
      'no-cache',
      'no-cache',
      'no-store',
    ]);
  });

  test.each([
    ['gzip, deflate, br', 'from brotli'],
    ['gzip', 'from gzip'],
    ['identity', 'plain'],
  ])('a client that accepts %s gets "%s"', async (encodings, text) => {
    const { body, headers } = await get('/_expo/app-1a2b.js', encodings);
    expect([`${body}`, headers.get('content-type')]).toEqual([text, expect.stringContaining('javascript')]);
  });

  test('a file that is itself named .gz arrives still packed', async () => {
    expect((await get('/eng.traineddata.gz')).body).toEqual(gzipSync('letters'));
  });

  test('nothing outside the build is served', async () => {
    for (const path of ['/..%2fbeside.txt', '/_expo/', '/%00', '/missing']) {
      expect(await outcome(get(path))).toMatch(/not_found|bad_request/);
    }
  });
});

test('a fault is logged by its route, without anything that the caller sent', async () => {
  const server = await start();
  await server.db.schema.dropTable('group_history').execute();
  const group = member(server);
  const { status, body } = await group.create(from('192.0.2.1'));
  expect([status, body.message]).toEqual([500, 'Something went wrong on the server. Try again.']);
  expect(server.logs).toEqual([expect.stringContaining('PUT /sync/groups/:groupId failed')]);
  for (const sent of [group.groupId, group.proof, '192.0.2.1']) expect(server.logs[0]).not.toContain(sent);
});

test('a flood from one network is refused until the next minute', () => {
  let now = 0;
  const hook = throttle(() => now);
  const ask = (ip) => {
    let answer;
    hook({ ip }, {}, (refusal) => (answer = refusal?.body.error ?? 'ok'));
    return answer;
  };
  expect(tally(times(REQUESTS_A_MINUTE + 1, (i) => ask(`2001:db8::${i % 9}`)))).toEqual({
    ok: REQUESTS_A_MINUTE,
    rate_limited: 1,
  });
  expect(ask('192.0.2.1')).toBe('ok');
  now += MINUTE;
  expect(ask('2001:db8::1')).toBe('ok');
});
