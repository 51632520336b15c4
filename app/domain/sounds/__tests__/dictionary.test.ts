import { readFileSync } from 'node:fs';
import packed from '../dictionary.generated.json';
import { lookUp } from '../english/dictionary';

test('is ASCII, which Hermes stores in one byte a character, and under 2 MB', () => {
  expect(/[^ -~]/.test(packed.entries)).toBe(false);
  expect(JSON.stringify(packed).length).toBeLessThan(2_000_000);
});

test('finds words from the first to the last', () => {
  const source = readFileSync(require.resolve('cmu-pronouncing-dictionary'), 'utf8');
  const words = source.match(/(?<=^ {2}")[a-z]{3,}(?=":)/gm).sort();
  expect(words.length).toBeGreaterThan(100_000);
  const sample = words.filter((_, at) => at % 17 === 0).concat(words.slice(-2), "don't", "o'clock");
  expect(sample.filter((word) => !lookUp(word).length)).toEqual([]);
  expect(lookUp('cat')).toEqual([['K', 'AE1', 'T']]);
});

test.each(['elephan', 'elephantz', 'aaaaaa', 'zzzzzz', "o'", 'cät'])('does not find %s', (word) => {
  expect(lookUp(word)).toEqual([]);
});
