import { from, onEachEngine, outcome, start, storedText, tally, times } from '@server/__tests__/support';
import { DAY, MINUTE } from '@server/limits';
import { caller, linkFamily, ok, signInTherapist } from '@server/testing/callers';

const EMAIL = 'therapist@example.org';
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

onEachEngine('signing in', (engine) => {
  let server;
  const ask = (email = EMAIL, headers = {}) => caller(server.url)('POST /auth/request-code', { email }, headers);
  const verify = (code, email = EMAIL) => outcome(caller(server.url)('POST /auth/verify', { email, code }));
  const freshCode = async () => (await ok(ask()), server.signInCode(EMAIL));
  beforeEach(async () => void (server = await start(engine)));

  test('an address is one account, whatever its letter case', async () => {
    const first = await signInTherapist(server, EMAIL);
    expect(await signInTherapist(server, EMAIL.toUpperCase())).toMatchObject({ id: first.id, email: EMAIL });
  });

  test('known and unknown addresses get the same answer', async () => {
    await signInTherapist(server, EMAIL);
    for (const email of [EMAIL, 'new@example.org']) {
      expect(await ask(email)).toMatchObject({ status: 200, body: { delivery: 'terminal' } });
    }
  });

  test('a code works once, even when sent several times at once', async () => {
    const code = await freshCode();
    expect(tally(await Promise.all(times(4, () => verify(code))))).toEqual({ ok: 1, sign_in_code_invalid: 3 });
  });

  test('a code opens only its own address', async () => {
    expect(await verify(await freshCode(), 'other@example.org')).toBe('sign_in_code_invalid');
  });

  test.each([
    [9, 'ok'],
    [10, 'sign_in_code_invalid'],
  ])('after %i minutes: %s', async (minutes, expected) => {
    const code = await freshCode();
    server.advanceClock(minutes * MINUTE);
    expect(await verify(code)).toBe(expected);
  });

  test.each([
    [4, 'ok'],
    [5, 'sign_in_code_invalid'],
  ])('the right code after %i wrong tries: %s', async (tries, expected) => {
    const code = await freshCode();
    await Promise.all(times(tries, () => verify(otherThan(code))));
    expect(await verify(code)).toBe(expected);
  });

  test('mails to one address are limited, from any network', async () => {
    const outcomes = await Promise.all(times(7, (i) => outcome(ask(EMAIL, from(`192.0.2.${i}`)))));
    expect(tally(outcomes)).toEqual({ ok: 5, rate_limited: 2 });
    server.advanceClock(15 * MINUTE);
    expect(await outcome(ask())).toBe('ok');
  });

  test('mails and wrong codes from one network are limited, to any address', async () => {
    expect(tally(await Promise.all(times(61, (i) => outcome(ask(`${i}@example.org`)))))).toEqual({
      ok: 60,
      rate_limited: 1,
    });
    expect(await outcome(ask(EMAIL, from('192.0.2.1')))).toBe('ok');
    const guesses = await Promise.all(times(51, (i) => verify('000000', `unasked${i}@example.org`)));
    expect(tally(guesses)).toEqual({ sign_in_code_invalid: 50, rate_limited: 1 });
  });

  test('the database holds no code, token or address of somebody who only asked', async () => {
    const { token } = await signInTherapist(server);
    const code = await freshCode();
    const stored = await storedText(server);
    for (const secret of [`"${code}"`, token.slice(-64), EMAIL, '127.0.0.1']) expect(stored).not.toContain(secret);
  });

  test('signing out ends that session only', async () => {
    const [phone, laptop] = [await signInTherapist(server, EMAIL), await signInTherapist(server, EMAIL)];
    await ok(phone.call('POST /auth/sign-out'));
    expect(await outcome(phone.call('GET /lists'))).toBe('unauthorised');
    expect(await outcome(laptop.call('GET /lists'))).toBe('ok');
  });

  test('a session lasts while it is used, and ends after 180 idle days', async () => {
    const { call } = await signInTherapist(server);
    for (const [days, expected] of [
      [179, 'ok'],
      [179, 'ok'],
      [180, 'unauthorised'],
    ]) {
      server.advanceClock(days * DAY);
      expect(await outcome(call('GET /lists'))).toBe(expected);
    }
  });

  test('deleting an account removes all of it and nothing else', async () => {
    await (await signInTherapist(server)).publish('Stays', ['sun']);
    const before = await server.backup();
    const leaving = await signInTherapist(server);
    const [list, child] = [await leaving.publish('Goes', ['cat']), await leaving.addChild('M')];
    await leaving.assign(child.id, list.id);
    const families = [await linkFamily(server, child.code), await linkFamily(server, await leaving.listCode(list.id))];

    await ok(leaving.call('DELETE /auth/account'));
    expect({ ...(await server.backup()), counters: [] }).toEqual({ ...before, counters: [] });
    for (const { call } of families) expect(await outcome(call('GET /lists/since'))).toBe('link_gone');
  });
});
