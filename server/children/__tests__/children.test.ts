import { childrenReplySchema } from '@contract/children';
import { childBody, onEachEngine, outcome, poll, start, storedText, times, tryCode } from '@server/__tests__/support';
import { randomToken } from '@server/secrets';
import { caller, linkFamily, ok, signInTherapist } from '@server/testing/callers';
import { randomUUID } from 'node:crypto';

onEachEngine('a therapist’s children', (engine) => {
  let server, therapist, child;
  const current = async () => childrenReplySchema.parse(await ok(therapist.call('GET /children'))).children[0];
  const unlink = (requestId = randomUUID()) => ok(therapist.call(`POST /children/${child.id}/unlink`, { requestId }));
  const isLinked = async ({ call }) => (await outcome(call('GET /lists/since'))) !== 'link_gone';
  beforeEach(async () => {
    server = await start(engine);
    therapist = await signInTherapist(server);
    child = await therapist.addChild('M');
  });

  test('only the label and settings are stored', async () => {
    await ok(
      therapist.call(`PUT /children/${child.id}`, {
        ...childBody('M.', { pauseMs: 3000, note: 'private' }),
        name: 'private',
      }),
    );
    expect(await current()).toEqual({ ...child, ...childBody('M.', { pauseMs: 3000 }) });
    expect(await storedText(server)).not.toContain('private');
  });

  test('says whether a family has linked', async () => {
    expect(child.linkedAt).toBeNull();
    const family = await linkFamily(server, child.code);
    expect((await current()).linkedAt).not.toBeNull();
    await ok(family.call('DELETE /link'));
    expect([(await current()).linkedAt, await isLinked(family)]).toEqual([null, false]);
  });

  test('a new code revokes the old one and leaves linked devices alone', async () => {
    const family = await linkFamily(server, child.code);
    const { code } = await ok(therapist.call(`POST /children/${child.id}/code`));
    expect([await outcome(tryCode(server, child.code)), await outcome(tryCode(server, code))]).toEqual([
      'code_invalid',
      'ok',
    ]);
    expect(await isLinked(family)).toBe(true);
  });

  test('unlinking cuts off every device and the code, and its retry spares a new family', async () => {
    const devices = [await linkFamily(server, child.code), await linkFamily(server, child.code)];
    const requestId = randomUUID();
    const { code, linkedAt } = await unlink(requestId);
    expect([linkedAt, await outcome(tryCode(server, child.code))]).toEqual([null, 'code_invalid']);
    const relinked = await linkFamily(server, code);
    await unlink(requestId);
    expect(await Promise.all([...devices, relinked].map(isLinked))).toEqual([false, false, true]);
  });

  test('no link slips in behind an unlink', async () => {
    for (let round = 0; round < 8; round++) {
      const [{ code }, token] = [await current(), randomToken()];
      await Promise.all([caller(server.url)('POST /link', { code, token, deviceId: randomUUID() }), unlink()]);
      expect((await current()).linkedAt).toBeNull();
    }
  });

  test('a late write from another device undoes neither an unlink nor an assignment', async () => {
    const list = await therapist.publish('K', ['cat']);
    await therapist.assign(child.id, list.id);
    const { code } = await unlink();
    await ok(therapist.call(`PUT /children/${child.id}`, child));
    expect(await current()).toEqual({ ...child, code, assignedListIds: [list.id] });
  });

  test('assigning a list several times at once gives it once', async () => {
    const list = await therapist.publish('K', ['cat']);
    await Promise.all(times(4, () => therapist.assign(child.id, list.id)));
    expect((await poll((await linkFamily(server, child.code)).call)).lists).toHaveLength(1);
  });

  test('deleting a child ends its links', async () => {
    const family = await linkFamily(server, child.code);
    await ok(therapist.call(`DELETE /children/${child.id}`));
    expect([await current(), await isLinked(family)]).toEqual([undefined, false]);
  });
});
