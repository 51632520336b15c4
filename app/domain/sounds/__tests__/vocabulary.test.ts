import { LANGUAGES } from '@contract/sounds';
import { findSound, isClusterFamily, pronounce, shapeOf, soundCatalogue, starterWords } from '..';

// Where the language has fewer than twelve words that a small child knows.
const SCARCE = {
  'en-US': { 'ð initial': 'only grammar words', 'ð final': 'a handful of verbs' },
  'en-GB': { 'ð initial': 'only grammar words', 'ð final': 'a handful of verbs' },
  nl: { 'ʃ final': 'only loanwords such as "douche"' },
};

describe.each(LANGUAGES)('the starter vocabulary in %s', (language) => {
  const words = starterWords(language).map(({ text }) => ({ text, ...pronounce(language, text) }));
  const count = (sound, position) =>
    words.filter(({ phones }) => findSound(shapeOf(phones), sound, position).length).length;

  test('has at least 900 words, none of them a guess', () => {
    expect(words.length).toBeGreaterThanOrEqual(900);
    expect(words.filter(({ guessed }) => guessed).map(({ text }) => text)).toEqual([]);
  });

  test('has twelve words for each sound at the start and at the end, wherever the language has them', () => {
    const short = soundCatalogue(language).flatMap(({ sound, positions }) =>
      ['initial', 'final']
        .filter((end) => positions.includes(end) && count(sound, end) < 12)
        .map((end) => `${sound} ${end}`),
    );
    expect(short).toEqual(Object.keys(SCARCE[language]));
  });

  test('has words for every position that the catalogue offers, and next to none for the others', () => {
    for (const { sound, positions } of soundCatalogue(language)) {
      for (const position of ['initial', 'medial', 'final']) {
        expect([sound, position, count(sound, position) >= 3]).toEqual([sound, position, positions.includes(position)]);
      }
    }
  });

  test("the catalogue's example words have their sound", () => {
    for (const { sound, examples } of soundCatalogue(language)) {
      const position = isClusterFamily(sound) ? 'initial' : 'any';
      expect(
        examples.filter((word) => !findSound(shapeOf(pronounce(language, word).phones), sound, position).length),
      ).toEqual([]);
    }
  });
});

test('each country has its own words', () => {
  const has = (language, word) => starterWords(language).some(({ text }) => text === word);
  expect([has('en-US', 'diaper'), has('en-US', 'nappy'), has('en-GB', 'diaper'), has('en-GB', 'nappy')]).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
