import { ownSound } from '@contract/sounds';
import { explainFew, findWords, lookUpWord, makeWordBank, NO_FILTERS, ownSoundNames, recordedCounts } from '..';
import { at, bankOf, libraryWord } from './library';

const texts = (bank, target, filters = {}, search = '') =>
  findWords(bank, { target, filters: { ...NO_FILTERS, ...filters }, search }).map(({ word }) => word.text);
const K = at('initial', 'k');

describe('the word bank', () => {
  test('has a library word once, in place of the starter word, and no word of another language', () => {
    const bank = bankOf('en-US', 'Cat', libraryWord('nl', 'koe'));
    expect(texts(bank, K).filter((text) => /^(cat|koe)$/i.test(text))).toEqual(['Cat']);
  });

  test("reads the other accent's words again, but keeps a therapist's correction", () => {
    const corrected = libraryWord('en-US', 'wind', { sounds: ['w', 'aɪ', 'n', 'd'], soundsFrom: 'therapist' });
    const bank = bankOf('en-GB', libraryWord('en-US', 'car'), corrected);
    expect(lookUpWord(bank, 'car')).toMatchObject({ phones: ['k', 'ɑː'], recorded: true });
    expect(lookUpWord(bank, 'WIND').phones).toEqual(corrected.sounds);
  });

  test('reuses the words that did not change', () => {
    const [cat, dog] = [libraryWord('en-US', 'cat'), libraryWord('en-US', 'dog')];
    const [before, after] = [
      makeWordBank('en-US', [cat, dog]),
      makeWordBank('en-US', [cat, { ...dog, audioFileId: null }]),
    ];
    expect(lookUpWord(after, 'cat')).toBe(lookUpWord(before, 'cat'));
    expect(lookUpWord(after, 'dog').recorded).toBe(false);
  });

  test('counts each recorded word once for each of its sounds', () => {
    const bank = bankOf('en-US', 'cake', 'skate', libraryWord('en-US', 'key', { audioFileId: null }));
    expect(Object.fromEntries(recordedCounts(bank))).toEqual({ k: 2, s: 1, t: 1, 's-clusters': 1 });
    expect(Object.fromEntries(recordedCounts(bank, 'initial'))).toEqual({ k: 1, s: 1, 's-clusters': 1 });
  });

  test("a therapist's own sound finds the words tagged with it, in any script", () => {
    const bank = bankOf('en-US', libraryWord('en-US', 'рыба', { ownSounds: ['r'] }), 'rain');
    expect(ownSoundNames(bank)).toEqual(['r']);
    expect(texts(bank, at('any', ownSound('r')))).toEqual(['рыба']);
    expect(recordedCounts(bank).get(ownSound('r'))).toBe(1);
  });
});

describe('finding words', () => {
  const bank = bankOf('en-US', 'crocodile', 'café');

  test('goes by sound, not by letter', () => {
    expect(texts(bank, at('initial', 'f'))).toContain('phone');
    expect(texts(bank, K)).not.toContain('knee');
    expect(texts(bank, at('final', 'r'))).toEqual(expect.arrayContaining(['car', 'tiger']));
    expect(texts(bankOf('en-GB'), at('final', 'r'))).toEqual([]);
    expect(texts(bankOf('nl'), at('final', 't'))).toContain('bed');
    expect(texts(bankOf('nl'), at('final', 'n'))).not.toContain('lopen');
  });

  test('puts recorded words first and marks the target', () => {
    expect(texts(bank, K).slice(0, 2)).toEqual(['café', 'crocodile']);
    expect(findWords(bank, { target: at('any', 'k'), search: 'crocodile' })[0].marked).toEqual([0, 3]);
  });

  test.each([
    [{ neighbours: 'alone' }, 'cat', 'clown'],
    [{ neighbours: 'cluster' }, 'clown', 'cat'],
    [{ syllables: [1] }, 'cat', 'carrot'],
    [{ syllables: [2, 3] }, 'caterpillar', 'cat'],
    [{ recordedOnly: true }, 'crocodile', 'cat'],
    [{ without: ['t', 'd'] }, 'couch', 'cat'],
    [{ without: ['k'] }, 'cat', 'cake'],
  ])('%j keeps %s and drops %s', (filters, kept, dropped) => {
    expect(texts(bank, K, filters)).toContain(kept);
    expect(texts(bank, K, filters)).not.toContain(dropped);
  });

  test('searches whatever the case and accents, the word itself first', () => {
    expect(texts(bank, K, {}, ' CAFE ')).toEqual(['café']);
    expect(texts(bankOf('en-US', 'cupcake'), K, {}, 'cup').slice(0, 2)).toEqual(['cup', 'cupcake']);
  });
});

describe('when few words are left', () => {
  const bank = bankOf('en-US', 'cat');
  const explain = (target, filters, search) =>
    explainFew(bank, { target, filters: { ...NO_FILTERS, ...filters }, search });

  test('names the filter that hides the most, and lifts only that one', () => {
    const shortage = explain(K, { recordedOnly: true, without: ['t'] });
    expect(shortage).toMatchObject({
      cause: 'recordedOnly',
      lifted: { filters: { recordedOnly: false, without: ['t'] } },
    });
    expect(shortage.count).toBe(findWords(bank, shortage.lifted).length);
    expect(shortage.message).toBe(`“Recorded only” hides ${shortage.count} words.`);
  });

  test('explains a search that a filter or the position empties', () => {
    expect(explain(K, { without: ['t', 'd', 's'] }, 'kite').message).toBe('Leaving out /t/, /d/ and /s/ hides 1 word.');
    expect(explain(K, { without: ['t'], syllables: [2] }, 'kite').cause).toBe('filters');
    expect(explain(K, {}, 'bucket').cause).toBe('position');
  });

  test('says nothing when there are enough words, or nothing hides any', () => {
    expect(explain(K, { without: ['t', 'd'] })).toBeNull();
    expect(explain(K, { without: ['t'] }, 'cow')).toBeNull();
    expect(explain(K, {}, 'qqq')).toBeNull();
  });
});
