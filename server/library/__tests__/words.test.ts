import { libraryReplySchema, MAX_LIBRARY_WORDS } from '@contract/library';
import { draftBody, onEachEngine, outcome, start, times, wordBody } from '@server/__tests__/support';
import { ok, signInTherapist } from '@server/testing/callers';
import { randomUUID } from 'node:crypto';

onEachEngine('the library', (engine) => {
  let server, therapist;
  const put = (body, id = randomUUID()) => therapist.call(`PUT /library/${id}`, body);
  const words = async () => libraryReplySchema.parse(await ok(therapist.call('GET /library'))).words;
  beforeEach(async () => {
    server = await start(engine);
    therapist = await signInTherapist(server);
  });

  test('holds one word for each spelling and spoken language, also under parallel writes', async () => {
    const spellings = [wordBody('café'), wordBody(' CAFE\u0301 '), wordBody('Café', { language: 'en-GB' })];
    await Promise.all([...spellings, wordBody('café', { language: 'nl' })].map((body) => ok(put(body))));
    expect((await words()).map((word) => word.language.slice(0, 2))).toEqual(['en', 'nl']);
  });

  test('a correction without a recording keeps the recording of that word', async () => {
    const { audioFileId } = await therapist.record('wind');
    const corrected = await ok(put(wordBody('wind', { sounds: ['w', 'aɪ', 'n', 'd'], soundsFrom: 'therapist' })));
    expect(await words()).toEqual([{ ...corrected, audioFileId, soundsFrom: 'therapist' }]);
    expect(await ok(put(wordBody('window'), corrected.id))).toMatchObject({ audioFileId: null });
    expect(await words()).toHaveLength(1);
  });

  test('text stays text', async () => {
    const texts = ['__proto__', "o'clock; drop table lists", '"},{"id":"', '\\ $1 ? 🐭', 'half \ud83d'];
    for (const text of texts) await ok(put(wordBody(text)));
    await ok(put(wordBody('a\0b')));
    expect((await words()).map((word) => word.text).sort()).toEqual([...texts, 'a b'].sort());
  });

  test('deleting a word changes drafts of its language only', async () => {
    const word = await therapist.record('bed');
    const published = await therapist.publish('Frozen', [word]);
    const draft = await ok(
      therapist.call(`PUT /lists/${randomUUID()}`, draftBody(['Bed', 'key'], { language: 'en-GB' })),
    );
    const dutch = await ok(therapist.call(`PUT /lists/${randomUUID()}`, draftBody(['bed'], { language: 'nl' })));
    for (let tries = 0; tries < 2; tries++) await ok(therapist.call(`DELETE /library/${word.id}`));

    expect(await words()).toEqual([]);
    const { lists } = await ok(therapist.call('GET /lists'));
    expect(new Set(lists)).toEqual(new Set([published, dutch, { ...draft, words: [{ text: 'key' }] }]));
  });

  test('a full library takes corrections, but no new word', async () => {
    for (let batch = 0; batch < MAX_LIBRARY_WORDS / 2000; batch++) {
      const rows = times(2000, (i) => ({
        id: randomUUID(),
        therapist_id: therapist.id,
        word_key: `en:${batch}.${i}`,
        body: '{}',
      }));
      await server.db.insertInto('library_words').values(rows).execute();
    }
    expect([await outcome(put(wordBody('0.0'))), await outcome(put(wordBody('new')))]).toEqual(['ok', 'limit_reached']);
  });
});
