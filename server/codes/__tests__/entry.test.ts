import { from, onEachEngine, outcome, start, tally, times, tryCode } from '@server/__tests__/support';
import { DAY, MINUTE } from '@server/limits';
import { randomToken } from '@server/secrets';
import { caller, ok, signInTherapist } from '@server/testing/callers';
import { randomUUID } from 'node:crypto';

const WRONG = 'AAAAAA';

onEachEngine('code entry', (engine) => {
  let server, therapist, child;
  const enter = (code, deviceId = 'phone', headers = {}) => outcome(tryCode(server, code, deviceId, headers));
  const guess = async (count, make = () => enter(WRONG)) => tally(await Promise.all(times(count, make)));
  beforeEach(async () => {
    server = await start(engine);
    therapist = await signInTherapist(server);
    child = await therapist.addChild('M');
  });

  test('five wrong entries lock that device for ten minutes, also against the right code', async () => {
    expect(await guess(8)).toEqual({ code_invalid: 5, code_entry_locked: 3 });
    server.advanceClock(4 * MINUTE);
    const { status, body, headers } = await tryCode(server, child.code, 'phone');
    expect([status, Math.ceil(body.retryAfterSec / 60), headers.get('retry-after')]).toEqual([
      429,
      6,
      `${body.retryAfterSec}`,
    ]);
    expect(await enter(child.code, 'tablet')).toBe('ok');
    server.advanceClock(6 * MINUTE);
    expect([await enter(WRONG), await enter(child.code)]).toEqual(['code_invalid', 'ok']);
  });

  test('the ten minutes slide', async () => {
    await guess(1);
    server.advanceClock(9 * MINUTE);
    await guess(3);
    server.advanceClock(2 * MINUTE);
    await server.sweep();
    expect(await guess(3)).toEqual({ code_invalid: 2, code_entry_locked: 1 });
  });

  test('a right code does not clear the count, and a malformed one does not add to it', async () => {
    await guess(4);
    expect([await enter('000000'), await enter(child.code)]).toEqual(['bad_request', 'ok']);
    expect(await guess(2)).toEqual({ code_invalid: 1, code_entry_locked: 1 });
  });

  test('pairing codes share the lock-out', async () => {
    const join = () =>
      outcome(caller(server.url, randomToken())('POST /pairing/join', { code: WRONG, deviceId: 'phone' }));
    await guess(3);
    expect(await guess(3, join)).toEqual({ code_invalid: 2, code_entry_locked: 1 });
  });

  test('unknown, expired and revoked codes get the same answer', async () => {
    const expired = await therapist.listCode((await therapist.publish('K', ['cat'])).id);
    await ok(therapist.call(`POST /children/${child.id}/code`));
    server.advanceClock(14 * DAY);
    const answers = await Promise.all([WRONG, expired, child.code].map((code) => tryCode(server, code)));
    expect(new Set(answers.map(({ status, body }) => `${status} ${JSON.stringify(body)}`)).size).toBe(1);
  });

  test.each([
    ['an IPv4 address', (i) => (i % 2 ? '192.0.2.7' : '::ffff:192.0.2.7'), '192.0.2.8'],
    ['an IPv6 /64', (i) => `2001:db8:0:1::${i}`, '2001:db8:0:2::1'],
    ['the address that the proxy saw', (i) => `198.51.100.${i}, 192.0.2.7`, '192.0.2.8'],
  ])('changing the device id is caught by %s', async (_, address, neighbour) => {
    expect(await guess(52, (i) => enter(WRONG, randomUUID(), from(address(i))))).toEqual({
      code_invalid: 50,
      code_entry_locked: 2,
    });
    expect(await enter(child.code, 'phone', from(neighbour))).toBe('ok');
  });

  test('forwarding headers count for nothing unless the proxy is trusted', async () => {
    server = await start(engine, { trustedProxies: [] });
    expect(await guess(51, (i) => enter(WRONG, randomUUID(), from(`192.0.2.${i}`)))).toEqual({
      code_invalid: 50,
      code_entry_locked: 1,
    });
  });
});
