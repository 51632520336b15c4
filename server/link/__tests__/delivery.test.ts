import {
  childBody,
  onEachEngine,
  outcome,
  poll,
  start,
  storedText,
  tally,
  times,
  tryCode,
} from '@server/__tests__/support';
import { QUOTAS } from '@server/limits';
import { randomToken } from '@server/secrets';
import { caller, linkFamily, ok, signInTherapist } from '@server/testing/callers';
import { hash } from 'node:crypto';

const titles = ({ lists }) => lists.map((list) => list.title);

onEachEngine('a linked family', (engine) => {
  let server, therapist, child, word, family;
  const send = async (title) => therapist.assign(child.id, (await therapist.publish(title, [word])).id);
  beforeEach(async () => {
    server = await start(engine);
    therapist = await signInTherapist(server);
    [child, word] = [await therapist.addChild('M "1"'), await therapist.record('cat')];
    family = await linkFamily(server, child.code);
  });

  test('gets the label, the settings and checkable clips, and nothing of the therapist', async () => {
    await send('"K" \\ words');
    const reply = await ok(family.call('GET /lists/since'));
    const wav = await ok(family.call(`GET /audio/${word.audioFileId}`));
    expect(reply).toEqual({
      grant: { kind: 'child', ...childBody('M "1"') },
      lists: [
        {
          id: expect.any(String),
          title: '"K" \\ words',
          assignedAt: expect.any(String),
          words: [{ text: 'cat', audioFileId: word.audioFileId, sha256: hash('sha256', wav), bytes: wav.length }],
        },
      ],
      cursor: expect.any(String),
      more: false,
    });
  });

  test('gets each list once, also an older one that is newly assigned, and new settings with every poll', async () => {
    const older = await therapist.publish('Older', [word]);
    const empty = await poll(family.call);
    await send('Newer');
    const first = await poll(family.call, empty.cursor);
    await therapist.assign(child.id, older.id);
    const second = await poll(family.call, first.cursor);
    await ok(therapist.call(`PUT /children/${child.id}`, childBody('M', { daysPerWeek: 2 })));
    const third = await poll(family.call, second.cursor);
    expect([empty, first, second, third].map(titles)).toEqual([[], ['Newer'], ['Older'], []]);
    expect(third.grant.settings.daysPerWeek).toBe(2);
  });

  test('gets a long history in pages', async () => {
    for (let i = 0; i < 27; i++) await send(`${i}`);
    const first = await poll(family.call);
    const second = await poll(family.call, first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...titles(first), ...titles(second)]).toEqual(times(27, String));
  });

  test('with a list code gets that list once, and no list of a child', async () => {
    await send('For the child');
    const list = await therapist.publish('By code', [word]);
    const { call } = await linkFamily(server, await therapist.listCode(list.id));
    const first = await poll(call);
    expect(first).toMatchObject({ grant: { kind: 'list', title: 'By code' }, lists: [{ id: list.id }], more: false });
    expect(await poll(call, first.cursor)).toEqual({ ...first, lists: [] });
  });

  test('misses nothing that is sent after a restore from backup', async () => {
    await send('Kept');
    const backup = await server.backup();
    await send('Lost');
    const { cursor } = await poll(family.call);
    await server.restore(backup);
    await send('After');
    expect(titles(await poll(family.call, cursor))).toEqual(['Kept', 'After']);
  });

  test('can retry a link, even once the code is replaced, and it is stored once and hashed', async () => {
    const request = { code: child.code, deviceId: 'phone', token: randomToken() };
    const link = (fields = {}) => caller(server.url)('POST /link', { ...request, ...fields });
    const grants = await Promise.all(times(3, () => ok(link())));
    const { code } = await ok(therapist.call(`POST /children/${child.id}/code`));
    expect([...grants, await ok(link())]).toEqual(times(4, () => ({ kind: 'child', ...childBody('M "1"') })));
    expect(await outcome(link({ code }))).toBe('bad_request');
    expect((await server.backup()).links).toHaveLength(2);
    expect(await storedText(server)).not.toContain(request.token);
  });

  test('cannot pile up links without end', async () => {
    const outcomes = await Promise.all(times(QUOTAS.linksForAChild, () => outcome(tryCode(server, child.code))));
    expect(tally(outcomes)).toEqual({ ok: QUOTAS.linksForAChild - 1, limit_reached: 1 });
  });
});
