import { SYNC_LIMITS } from '@contract/sync';
import {
  blob,
  from,
  member,
  newGroup,
  onEachEngine,
  outcome,
  readAll,
  start,
  storedText,
  tally,
  times,
} from '@server/__tests__/support';
import { ok } from '@server/testing/callers';

const LATER = '2026-03-02T10:00:00.001Z';

onEachEngine('family sync', (engine) => {
  let server, group;
  const tryPut = (blobs, more = {}) =>
    outcome(group.call('PUT /sync/blobs', { groupId: group.groupId, blobs, ...more }));
  const tryRead = ({ call, groupId } = group) => outcome(call(`GET /sync/blobs?groupId=${groupId}`));
  beforeEach(async () => {
    server = await start(engine);
    group = await newGroup(server);
  });

  test('the latest write wins and a tie goes to the greater device id, in one batch or several', async () => {
    const first = blob({ updatedBy: 'z' });
    const later = { ...first, updatedAt: LATER, updatedBy: 'B' };
    const winner = { ...later, updatedBy: 'a' };
    const sameIdOtherKind = { ...first, kind: 'settings' };
    for (const batch of [[first, sameIdOtherKind], [winner, later], [later], [first]]) await group.put(batch);
    expect((await group.read()).blobs).toEqual([sameIdOtherKind, winner]);
  });

  test.each(['session', 'deletion'])('a %s is never overwritten', async (kind) => {
    const first = blob({ kind });
    await group.put([first]);
    await group.put([{ ...first, updatedAt: LATER, ciphertext: 'other' }]);
    expect((await group.read()).blobs).toEqual([first]);
  });

  test('a cursor gives only what changed, and a retried write is no change', async () => {
    const [same, edited] = [blob(), blob()];
    await group.put([same, edited]);
    const { cursor } = await group.read();
    const { receipt } = await group.put([same, { ...edited, updatedAt: LATER }]);
    const next = await group.read({ since: cursor, receipt });
    expect(next).toMatchObject({ blobs: [{ ...edited, updatedAt: LATER }], reset: false });
    expect(await group.read({ since: next.cursor })).toEqual({
      blobs: [],
      cursor: next.cursor,
      more: false,
      reset: false,
    });
  });

  test('pages are bounded in count and in bytes, and hold everything once', async () => {
    const small = times(600, () => blob());
    const large = times(7, () => blob({ ciphertext: 'A'.repeat(SYNC_LIMITS.ciphertextLength) }));
    for (const batch of [small.slice(0, 500), small.slice(500), large.slice(0, 4), large.slice(4)])
      await group.put(batch);
    const { pages, blobs } = await readAll(group);
    expect(pages.map((page) => page.blobs.length)).toEqual([500, 105, 2]);
    expect(blobs).toEqual([...small, ...large]);
  });

  test('a device that is any number of writes behind gets just those, in order', async () => {
    const sent = times(8, () => blob());
    const cursors = [];
    for (const each of sent) {
      cursors.push((await group.read()).cursor);
      await group.put([each]);
    }
    const { cursor } = await group.read();
    for (const [index, since] of cursors.entries()) {
      expect(await group.read({ since })).toEqual({ blobs: sent.slice(index), cursor, more: false, reset: false });
    }
  });

  test('dropping removes a deleted child’s blobs and frees their space, but never the deletion', async () => {
    const [session, deletion] = [blob({ kind: 'session' }), blob({ kind: 'deletion' })];
    await group.put([session]);
    await group.put([deletion], { drop: [session, deletion] });
    await group.put([], { drop: [deletion] });
    expect((await group.read()).blobs).toEqual([deletion]);
    expect((await server.backup()).family_groups[0].size).toBe(JSON.stringify(deletion).length);
  });

  test('a full group refuses a batch whole, and still takes one that makes room', async () => {
    const held = blob({ ciphertext: 'A'.repeat(1000) });
    await group.put([held]);
    await server.db.updateTable('family_groups').set({ size: SYNC_LIMITS.groupBytes }).execute();
    expect(await tryPut([{ ...held, updatedAt: LATER }, blob()])).toBe('limit_reached');
    expect((await group.read()).blobs).toEqual([held]);
    expect(await tryPut([blob({ kind: 'deletion' })], { drop: [held] })).toBe('ok');
  });

  test('an oversized blob or batch is refused', async () => {
    expect(await tryPut([blob({ ciphertext: 'A'.repeat(SYNC_LIMITS.ciphertextLength + 1) })])).toBe('bad_request');
    expect(await tryPut(times(SYNC_LIMITS.batchBlobs + 1, () => blob()))).toBe('bad_request');
  });

  test('a restore is noticed from a cursor or a receipt, even when others have written since', async () => {
    const kept = blob();
    await group.put([kept]);
    const [backup, oldCursor] = [await server.backup(), (await group.read()).cursor];
    const { receipt } = await group.put([blob()]);
    const { cursor } = await group.read({ since: oldCursor });
    await server.restore(backup);
    const after = times(3, () => blob());
    await group.put(after);

    for (const query of [{ since: cursor }, { since: oldCursor, receipt }]) {
      expect(await group.read(query)).toMatchObject({ reset: true, blobs: [kept, ...after] });
    }
    expect((await group.put([], { receipt })).reset).toBe(true);
    expect(await group.read({ since: oldCursor })).toMatchObject({ reset: false, blobs: after });
  });

  test('a cursor from before the kept history starts again', async () => {
    const { cursor } = await group.read();
    await server.db.updateTable('family_groups').set({ head_seq: 200_000 }).execute();
    await group.put([blob()]);
    expect(await group.read({ since: cursor })).toMatchObject({ reset: true, blobs: [expect.anything()] });
    expect((await server.backup()).group_history).toHaveLength(1);
  });

  test('a group that a restore has lost is unknown, and can be made again', async () => {
    const backup = await server.backup();
    group = await newGroup(server);
    const { cursor } = await group.read();
    await server.restore(backup);
    expect([await tryRead(), await tryPut([blob()])]).toEqual(['group_unknown', 'group_unknown']);
    await ok(group.create());
    expect((await group.read({ since: cursor })).reset).toBe(true);
  });

  test('ending a group deletes its blobs for good and tells every device', async () => {
    await group.put([blob()]);
    for (let tries = 0; tries < 2; tries++) await ok(group.end());
    expect([await tryRead(), await tryPut([blob()]), await outcome(group.create())]).toEqual(
      times(3, () => 'group_ended'),
    );
    expect(await server.backup()).toMatchObject({ blobs: [], group_history: [] });
  });

  test('a group id alone neither reads, ends nor takes over a group', async () => {
    const mine = blob();
    await group.put([mine]);
    const stranger = member(server, group.groupId);
    expect(await tryRead(stranger)).toBe('group_unknown');
    await ok(stranger.create());
    expect((await stranger.read()).blobs).toEqual([]);
    await ok(stranger.end());
    expect((await group.read()).blobs).toEqual([mine]);
    expect(await storedText(server)).not.toContain(group.proof);
  });

  test('one network can create only so many groups', async () => {
    expect(tally(await Promise.all(times(50, () => outcome(member(server).create()))))).toEqual({
      ok: 49,
      rate_limited: 1,
    });
    expect([await outcome(group.create()), await outcome(member(server).create(from('192.0.2.1')))]).toEqual([
      'ok',
      'ok',
    ]);
  });
});
