import { pairingStateSchema } from '@contract/pairing';
import { onEachEngine, outcome, start, tally, times } from '@server/__tests__/support';
import { MINUTE } from '@server/limits';
import { randomToken } from '@server/secrets';
import { caller, ok } from '@server/testing/callers';
import { randomUUID } from 'node:crypto';

const SECRET = { ciphertext: 'sealed', nonce: 'nonce' };

onEachEngine('the pairing mailbox', (engine) => {
  let server, host, joiner, code;
  const device = () => caller(server.url, randomToken());
  const join = (call = joiner) => call('POST /pairing/join', { code, deviceId: randomUUID() });
  const STEPS = [
    () => join().then(() => joiner('POST /pairing/reveal', { publicKey: 'joinerKey' })),
    () => host('POST /pairing/reveal', { publicKey: 'hostKey' }),
    () => host('POST /pairing/confirm'),
    () => joiner('POST /pairing/confirm'),
    () => host('POST /pairing/secret', SECRET),
  ];
  async function advance(steps) {
    for (const step of STEPS.slice(0, steps)) await ok(step());
  }
  beforeEach(async () => {
    server = await start(engine);
    [host, joiner] = [device(), device()];
    ({ code } = await ok(host('POST /pairing', { commitment: 'hash' })));
  });

  test('carries the whole exchange, and every step can be repeated', async () => {
    for (let steps = 1; steps <= STEPS.length; steps++) await advance(steps);
    expect((await ok(host('POST /pairing', { commitment: 'hash' }))).code).toBe(code);
    expect(pairingStateSchema.parse(await ok(joiner('GET /pairing')))).toMatchObject({
      commitment: 'hash',
      joinerKey: 'joinerKey',
      hostKey: 'hostKey',
      hostConfirmed: true,
      joinerConfirmed: true,
      secret: SECRET,
    });
  });

  test('takes one joiner', async () => {
    expect(tally(await Promise.all(times(4, () => outcome(join(device())))))).toEqual({ ok: 1, code_invalid: 3 });
  });

  test('keeps both confirmations when they come at once', async () => {
    await advance(2);
    await Promise.all([STEPS[2](), STEPS[3]()]);
    expect(await outcome(STEPS[4]())).toBe('ok');
  });

  test('lasts ten minutes', async () => {
    server.advanceClock(10 * MINUTE);
    expect([await outcome(join()), await outcome(host('GET /pairing'))]).toEqual(['code_invalid', 'pairing_gone']);
    await server.sweep();
    expect((await server.backup()).pairings).toEqual([]);
  });

  test.each([
    ['a reveal before anybody joined', 0, STEPS[1]],
    ['another commitment', 1, () => host('POST /pairing', { commitment: 'other' })],
    ['a confirmation before the reveal', 1, STEPS[3]],
    ['a reveal by the host before the joiner’s', 0, () => join().then(STEPS[1])],
    ['another key from the joiner', 2, () => joiner('POST /pairing/reveal', { publicKey: 'other' })],
    ['another key from the host', 2, () => host('POST /pairing/reveal', { publicKey: 'other' })],
    ['a secret before the joiner confirmed', 3, STEPS[4]],
    ['a secret from the joiner', 4, () => joiner('POST /pairing/secret', SECRET)],
    ['another secret', 5, () => host('POST /pairing/secret', { ...SECRET, nonce: 'other' })],
    ['the host’s wish', 0, () => host('DELETE /pairing')],
    ['the joiner’s wish', 2, () => joiner('DELETE /pairing')],
  ])('burns at %s', async (_, steps, misstep) => {
    await advance(steps);
    await misstep();
    expect([await outcome(host('GET /pairing')), await outcome(join(device()))]).toEqual([
      'pairing_gone',
      'code_invalid',
    ]);
  });

  test('one network can open only so many', async () => {
    const outcomes = await Promise.all(times(60, () => outcome(device()('POST /pairing', { commitment: 'hash' }))));
    expect(tally(outcomes)).toEqual({ ok: 59, rate_limited: 1 });
  });
});
