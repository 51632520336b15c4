import { writeWav } from '@contract/wav';
import { draftBody, onEachEngine, outcome, start, wordBody } from '@server/__tests__/support';
import { DAY, QUOTAS } from '@server/limits';
import { linkFamily, ok, signInTherapist, toneClip } from '@server/testing/callers';
import { hash, randomUUID } from 'node:crypto';

onEachEngine('clips', (engine) => {
  let server, therapist;
  const upload = (wav, id = randomUUID()) => therapist.call(`PUT /audio/${id}`, wav);
  const isStored = async (id) => (await outcome(therapist.call(`GET /audio/${id}`))) === 'ok';
  async function sweepFor(days) {
    await server.sweep();
    server.advanceClock(days * DAY);
    await server.sweep();
  }
  beforeEach(async () => {
    server = await start(engine);
    therapist = await signInTherapist(server);
  });

  test('six seconds come back byte for byte, and a retry stores nothing twice', async () => {
    const [id, wav] = [randomUUID(), toneClip(6)];
    const info = { id, sha256: hash('sha256', wav), bytes: wav.length };
    expect(await Promise.all([ok(upload(wav, id)), ok(upload(wav, id))])).toEqual([info, info]);
    const { body, headers } = await therapist.call(`GET /audio/${id}`);
    expect([body.equals(wav), headers.get('content-type')]).toEqual([true, 'audio/wav']);
    expect((await ok(therapist.call('GET /library'))).clips).toEqual([info]);
    expect(await outcome(upload(toneClip(1), id))).toBe('audio_differs');
  });

  test('nothing but the sound is kept', async () => {
    const { id } = await ok(upload(Buffer.concat([toneClip(), Buffer.from('a note after the sound')])));
    expect((await ok(therapist.call(`GET /audio/${id}`))).equals(toneClip())).toBe(true);
  });

  test.each([
    ['up to 6 seconds', toneClip(6.001)],
    ['up to 6 seconds', writeWav(new Int16Array(7 * 8000), 8000)],
    ['48000 Hz', writeWav(new Int16Array(100), 16000)],
    ['empty', toneClip(0)],
    ['cut short', toneClip().subarray(0, 1000)],
    ['not a WAV', Buffer.from('<html></html>')],
  ])('refuses with "%s"', async (cause, wav) => {
    expect((await upload(wav)).body).toEqual({ error: 'bad_audio', message: expect.stringContaining(cause) });
  });

  test('a full account takes no more', async () => {
    await ok(upload(toneClip()));
    await server.db
      .updateTable('clips')
      .set({ bytes: QUOTAS.clipBytes - 1 })
      .execute();
    expect(await outcome(upload(toneClip()))).toBe('limit_reached');
  });

  test('an unused clip waits 90 days for a queued write, and one that is named stays', async () => {
    const [named, forgotten] = [await ok(upload(toneClip())), await ok(upload(toneClip()))];
    await sweepFor(89);
    await ok(therapist.call(`PUT /library/${randomUUID()}`, wordBody('cat', { audioFileId: named.id })));
    await sweepFor(91);
    expect([await isStored(named.id), await isStored(forgotten.id)]).toEqual([true, false]);
  });

  test('a write that names a missing clip says which, and changes nothing', async () => {
    const audioFileId = randomUUID();
    const list = draftBody([], { status: 'published', words: [{ text: 'cat', audioFileId }] });
    for (const [path, body] of [
      ['library', wordBody('cat', { audioFileId })],
      ['lists', list],
    ]) {
      const answer = await therapist.call(`PUT /${path}/${randomUUID()}`, body);
      expect(answer.body).toMatchObject({ error: 'audio_missing', audioFileIds: [audioFileId] });
    }
    expect(await server.backup()).toMatchObject({ library_words: [], lists: [] });
  });

  test('a published clip outlives its word and its list, until no family can ask for it', async () => {
    const word = await therapist.record('cat');
    const [list, child] = [await therapist.publish('K', [word]), await therapist.addChild('M')];
    await therapist.assign(child.id, list.id);
    const family = await linkFamily(server, child.code);
    for (const path of [`library/${word.id}`, `lists/${list.id}`]) {
      await ok(therapist.call(`DELETE /${path}`));
      await sweepFor(91);
      await ok(therapist.call('GET /lists'));
      expect(await outcome(family.call(`GET /audio/${word.audioFileId}`))).toBe('ok');
    }
    await ok(therapist.call(`DELETE /children/${child.id}`));
    await sweepFor(91);
    expect(await server.backup()).toMatchObject({ lists: [], clips: [], clip_data: [] });
  });
});
