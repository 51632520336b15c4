import { errorBodySchema } from '@contract/errors';
import { MEGABYTE } from '@server/limits';
import { caller, signInTherapist, toneClip } from '@server/testing/callers';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { everyRoute } from './everyRoute';
import { onEachEngine, outcome, realCommand, scratch, start, times } from './support';

const command = realCommand();

/** Writes a request by hand, so that its headers can lie, and returns whatever came back. */
async function sendRaw(url: string, head: string[], chunks: (string | Uint8Array)[]) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  let answer = '';
  socket.on('data', (data) => (answer += data)).on('error', () => {});
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'connect');
  socket.write(`${head[0]} HTTP/1.1\r\n${[...head.slice(1), 'host: test', 'connection: close'].join('\r\n')}\r\n\r\n`);
  let sent = 0;
  for (const chunk of chunks) {
    if (socket.destroyed || answer) break;
    await new Promise((resolve) => socket.write(chunk, () => setImmediate(resolve)));
    sent += chunk.length;
  }
  return { socket, sent, answer: () => closed.then(() => answer) };
}

test('oversized, truncated and malformed bodies are refused by a server with a 64 MB heap', async () => {
  const server = await command.launch({ ...(await scratch('sqlite')).env, NODE_OPTIONS: '--max-old-space-size=64' });
  const therapist = await signInTherapist(server);
  const authorization = `authorization: Bearer ${therapist.token}`;
  const json = ['PUT /sync/blobs', 'content-type: application/json'];
  const clipPath = `/audio/${randomUUID()}`;
  const wav = [`PUT ${clipPath}`, authorization, 'content-type: audio/wav'];
  const answerTo = async (head, body) =>
    (await sendRaw(server.url, [...head, `content-length: ${body.length}`], [body])).answer();

  for (const head of [json, wav]) {
    const announced = await sendRaw(server.url, [...head, `content-length: ${4096 * MEGABYTE}`], []);
    expect(await announced.answer()).toMatch(/^HTTP\/1.1 413.*"too_large".*The limit is \d+ KB/s);
    const chunk = `10000\r\n${'A'.repeat(0x10000)}\r\n`;
    const endless = await sendRaw(
      server.url,
      [...head, 'transfer-encoding: chunked'],
      times(8192, () => chunk),
    );
    expect(endless.sent).toBeLessThan(64 * MEGABYTE);
    endless.socket.destroy();
  }

  const truncated = await sendRaw(
    server.url,
    [...wav, `content-length: ${toneClip().length}`],
    [toneClip().subarray(0, 999)],
  );
  truncated.socket.end();
  await truncated.answer();
  expect(await outcome(therapist.call(`GET ${clipPath}`))).toBe('not_found');

  const batchOf = (count) => `{"groupId":"${randomUUID()}","blobs":[${times(count, () => '{}')}]}`;
  const cases = [
    [json, '{"groupId":', 'not valid JSON'],
    [json, '', 'bad_request'],
    [json, '['.repeat(400_000) + ']'.repeat(400_000), 'too many values'],
    [json, batchOf(300_000), 'too many values'],
    [json, batchOf(7000), 'bad_request'],
    [json, Buffer.from([0x22, 0xff, 0xfe, 0x22]), 'bad_request'],
    [['PUT /sync/blobs', 'content-type: text/plain'], 'hello', 'unsupported_type'],
    [[wav[0], authorization, 'content-type: application/json'], '{}', 'unsupported_type'],
    [wav, Buffer.from(toneClip()).fill(0x7f, 40, 44), 'cut short'],
    [wav, Buffer.concat([Buffer.from('RIFF\0\0\0\0WAVE'), Buffer.alloc(500_000)]), 'cut short'],
    [['GET /audio/%E0%A4%A'], '', 'bad_request'],
    [[`GET /audio/${'a'.repeat(5000)}`], '', '"error":'],
    [['GET /lists/since?since=%00'], '', 'bad_request'],
  ];
  for (const [head, body, cause] of cases) {
    for (const answer of await Promise.all(times(10, () => answerTo(head, body)))) expect(answer).toContain(cause);
  }

  expect(await outcome(therapist.call(`PUT ${clipPath}`, toneClip()))).toBe('ok');
  expect(server.output()).not.toContain('failed');
});

function pathsIn(value, path = []) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, replacement) });
}

onEachEngine('bad input', (engine) => {
  test('no value in any field of any body is a fault of the server', async () => {
    const server = await start(engine);
    const { tokens, request } = await everyRoute(server);
    const awkward = [undefined, null, '', '\0', '\ud800', 'x'.repeat(3000), -1, 1e300, [], { constructor: 1 }];
    const values = [...awkward, ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 3, numRuns: 6 })];
    const tokenFor = (route) =>
      route.includes('/sync') ? tokens.member : route.includes('/pairing') ? tokens.host : tokens.owner;
    let refusals = 0;
    for (const route of server.routes) {
      const { line, body } = request(route);
      if (!body || ArrayBuffer.isView(body)) continue;
      for (const path of pathsIn(body)) {
        const answers = await Promise.all(
          values.map((value) => caller(server.url, tokenFor(route))(line, replaced(body, path, value))),
        );
        for (const answer of answers.filter(({ status }) => status >= 300)) {
          expect([route, path, errorBodySchema.parse(answer.body).error]).not.toContain('server_error');
          refusals++;
        }
      }
    }
    expect(refusals).toBeGreaterThan(500);
  });
});
