import { isClusterFamily, soundCatalogue } from '@/domain/sounds';
import { LANGUAGES } from '@contract/sounds';
import { findWords, markTarget, NO_FILTERS, pickForMe } from '..';
import { at, bankOf } from './library';

const texts = ({ words }) => words.map(({ text }) => text);
const K = { target: at('initial', 'k') };

test.each(LANGUAGES)(
  'in %s, every target gets different words that have it, twelve where there are plenty',
  (language) => {
    const bank = bankOf(language);
    for (const { sound, positions } of soundCatalogue(language)) {
      for (const position of positions) {
        const target = at(position, sound);
        const { words } = pickForMe(bank, { target });
        expect(words.filter((word) => !markTarget(word, target))).toEqual([]);
        expect(new Set(words.map(({ phones }) => phones.join())).size).toBe(words.length);
        const available = findWords(bank, { target }).length;
        const enough = position === 'medial' && !isClusterFamily(sound) ? 15 : 12;
        if (available >= enough) expect([sound, position, words.length]).toEqual([sound, position, 12]);
      }
    }
  },
);

test.each([
  ['en-US', 'k'],
  ['en-GB', 's'],
  ['nl', 'r'],
])('%s /%s/ at the start gives short, early words with varied vowels after it', (language, sound) => {
  const { words } = pickForMe(bankOf(language), { target: at('initial', sound) });
  expect(
    words.filter(({ pattern, syllables, grade }) => !pattern.startsWith('CV') || syllables > 2 || grade > 3),
  ).toEqual([]);
  expect(new Set(words.map(({ phones }) => phones[1])).size).toBeGreaterThanOrEqual(8);
});

test('final /s/ follows a vowel and is no plural', () => {
  const { words } = pickForMe(bankOf('en-US'), { target: at('final', 's') });
  expect(words.filter(({ pattern, text }) => !pattern.endsWith('VC') || /[^su]s$/.test(text))).toEqual([]);
  const recorded = texts(pickForMe(bankOf('en-US', 'toes', 'bees', 'hose', 'maze'), { target: at('final', 'z') }));
  expect(recorded.slice(0, 2).sort()).toEqual(['hose', 'maze']);
});

test('s-clusters are varied', () => {
  const { words } = pickForMe(bankOf('en-US'), { target: at('initial', 's-clusters') });
  expect(new Set(words.map(({ phones }) => phones[1]))).toEqual(new Set('p t k m n l w'.split(' ')));
});

test('under Any a consonant comes in every position, and r-clusters open their words', () => {
  const bank = bankOf('en-US');
  const { words } = pickForMe(bank, { target: at('any', 'k') });
  for (const position of ['initial', 'medial', 'final']) {
    expect(words.filter((word) => markTarget(word, at(position, 'k'))).length).toBeGreaterThanOrEqual(2);
  }
  const clusters = pickForMe(bank, { target: at('any', 'r-clusters') }).words;
  expect(clusters.filter((word) => markTarget(word, at('initial', 'r-clusters'))).length).toBeGreaterThanOrEqual(10);
});

test('keeps to the filters', () => {
  const { words } = pickForMe(bankOf('en-US'), { ...K, filters: { ...NO_FILTERS, without: ['t', 'd'] } });
  expect(words).toHaveLength(12);
  expect(words.filter(({ phones }) => phones.includes('t') || phones.includes('d'))).toEqual([]);
});

test('takes recorded words first, however long', () => {
  expect(texts(pickForMe(bankOf('en-US', 'crocodile', 'kangaroo'), K)).slice(0, 2)).toEqual(['kangaroo', 'crocodile']);
});

test.each([
  ['en-US', 's', ['sea', 'see']],
  ['en-US', 'k', ['cat', 'cats', 'the cat']],
  ['en-US', 'h', ['hop', 'hopping', 'hopped']],
  ['en-US', 'm', ['mouse', 'mice']],
  ['nl', 'b', ['boom', 'bomen', 'boompje', 'de boom']],
])('in %s takes only one of /%s/ %j', (language, sound, forms) => {
  const picked = texts(pickForMe(bankOf(language, ...forms), { target: at('initial', sound) }));
  expect(picked.filter((text) => forms.includes(text))).toHaveLength(1);
});

test('pressed again it offers others, and goes round the good words when they run out', () => {
  const bank = bankOf('en-US');
  const presses = [pickForMe(bank, K)];
  while (presses.length < 20) presses.push(pickForMe(bank, K, { offered: presses.at(-1).offered }));
  expect(new Set(presses.slice(0, 5).flatMap(texts)).size).toBe(60);
  presses.slice(1).forEach((press, before) => {
    expect(press.words).toHaveLength(12);
    expect(texts(press).filter((text) => texts(presses[before]).includes(text))).toEqual([]);
    expect(press.words.filter(({ pattern }) => !pattern.startsWith('CV'))).toEqual([]);
  });
});

test('avoids what a child has had, but not at the price of recording', () => {
  const alreadyHad = texts(pickForMe(bankOf('en-US'), K));
  expect(texts(pickForMe(bankOf('en-US'), K, { alreadyHad })).filter((text) => alreadyHad.includes(text))).toEqual([]);
  expect(texts(pickForMe(bankOf('en-US', ...alreadyHad), K, { alreadyHad })).sort()).toEqual(alreadyHad.sort());
});

test('tops up a list without repeating what stays in it', () => {
  const picked = texts(pickForMe(bankOf('en-US', 'cat', 'key'), K, { keep: ['Cats', 'quay'], count: 10 }));
  expect(picked).toHaveLength(10);
  expect(picked.filter((text) => text === 'cat' || text === 'key')).toEqual([]);
});
