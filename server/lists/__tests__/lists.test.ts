import { listsReplySchema } from '@contract/lists';
import { childBody, draftBody, onEachEngine, outcome, poll, start, times, tryCode } from '@server/__tests__/support';
import { DAY, HOUR, QUOTAS } from '@server/limits';
import { linkFamily, ok, signInTherapist } from '@server/testing/callers';
import { randomUUID } from 'node:crypto';

onEachEngine('lists', (engine) => {
  let server, therapist;
  const put = (id, body) => therapist.call(`PUT /lists/${id}`, body);
  const lists = async () => listsReplySchema.parse(await ok(therapist.call('GET /lists'))).lists;
  beforeEach(async () => {
    server = await start(engine);
    therapist = await signInTherapist(server);
  });

  test('publishing freezes a draft: a retry is harmless and any other write is refused', async () => {
    const [id, word] = [randomUUID(), await therapist.record('cat')];
    await ok(put(id, draftBody(['cat', 'key'])));
    const publishing = draftBody([], { status: 'published', words: [{ text: 'cat', audioFileId: word.audioFileId }] });
    await Promise.all(times(3, () => ok(put(id, publishing))));
    await ok(put(id, { ...publishing, updatedAt: new Date().toISOString() }));
    await therapist.record('cat');

    expect(await outcome(put(id, draftBody(['cat'])))).toBe('list_published');
    expect(await outcome(put(id, { ...publishing, title: 'Other' }))).toBe('list_published');
    expect(await lists()).toEqual([{ id, ...publishing }]);
  });

  test('publishing needs every word recorded', async () => {
    for (const texts of [['cat'], []]) {
      expect(await outcome(put(randomUUID(), draftBody(texts, { status: 'published' })))).toBe('bad_request');
    }
  });

  test.each(['🐭', ','])('the largest list of "%s" fits, and one word more is refused', async (character) => {
    const { audioFileId } = await therapist.record('cat');
    const list = (count) =>
      draftBody([], { status: 'published', words: times(count, () => ({ text: character.repeat(60), audioFileId })) });
    expect(await outcome(put(randomUUID(), list(200)))).toBe('ok');
    expect((await put(randomUUID(), list(201))).body.message).toContain('up to 200 words');
  });

  test('a draft cannot be handed over', async () => {
    const [draft, child] = [
      await ok(put(randomUUID(), draftBody(['cat']))),
      await ok(therapist.call(`PUT /children/${randomUUID()}`, childBody('M'))),
    ];
    for (const route of [`POST /lists/${draft.id}/code`, `PUT /children/${child.id}/lists/${draft.id}`]) {
      expect(await outcome(therapist.call(route))).toBe('list_not_published');
    }
  });

  test('a deleted list is handed to nobody new, and a late retry does not bring it back', async () => {
    const [list, child] = [await therapist.publish('K', ['cat']), await therapist.addChild('M')];
    await therapist.assign(child.id, list.id);
    const code = await therapist.listCode(list.id);
    await ok(therapist.call(`DELETE /lists/${list.id}`));
    await ok(put(list.id, list));
    await therapist.assign(child.id, list.id);

    expect(await lists()).toEqual([]);
    expect((await ok(therapist.call('GET /children'))).children[0].assignedListIds).toEqual([]);
    expect((await poll((await linkFamily(server, child.code)).call)).lists).toEqual([]);
    expect(await outcome(tryCode(server, code))).toBe('code_invalid');
  });

  test('a list code opens that one list for 14 days', async () => {
    const [list] = [await therapist.publish('K', ['cat']), await therapist.publish('Other', ['sun'])];
    const code = await therapist.listCode(list.id);
    expect(await therapist.listCode(list.id)).toBe(code);
    server.advanceClock(14 * DAY - HOUR);
    const { call } = await linkFamily(server, code);
    const first = await poll(call);
    expect(first).toMatchObject({ grant: { kind: 'list', title: 'K' }, lists: [{ id: list.id }], more: false });
    expect((await poll(call, first.cursor)).lists).toEqual([]);
    const later = await therapist.listCode(list.id);

    server.advanceClock(HOUR);
    expect(await outcome(call('GET /lists/since'))).toBe('link_gone');
    expect(await outcome(call(`GET /audio/${list.words[0].audioFileId}`))).toBe('link_gone');
    expect([await outcome(tryCode(server, code)), await outcome(tryCode(server, later))]).toEqual([
      'code_invalid',
      'ok',
    ]);
  });

  test('a full account takes no more lists', async () => {
    await ok(put(randomUUID(), draftBody([])));
    await server.db.updateTable('lists').set({ size: QUOTAS.listBytes }).execute();
    expect(await outcome(put(randomUUID(), draftBody([])))).toBe('limit_reached');
  });
});
