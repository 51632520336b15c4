import fc from 'fast-check';
import {
  bringBack,
  fromWords,
  NOTHING_TYPED,
  readTyped,
  readWordList,
  replaceWord,
  splitAtSpaces,
  splittable,
  withText,
} from '..';
import { LOOK_ALIKES } from './lookAlikes';
import { CLEAN_LISTS, MESSAGES, ODD_ONES, SHEETS, TABLES } from './samples';

const SAMPLES = [...MESSAGES, ...TABLES, ...SHEETS, ...ODD_ONES, ...LOOK_ALIKES];
const SEEDED = { seed: 7, numRuns: 200 };
const sampleLines = SAMPLES.flatMap(([, text]) => text.split('\n'));
const jumble = fc.array(fc.oneof(fc.constantFrom(...sampleLines), fc.string()), { maxLength: 12 });

test.each(SAMPLES)('reads %s', (_, text, words) => {
  expect(readWordList(text).words.join('|')).toBe(words);
});

test.each(CLEAN_LISTS)('a clean list loses no word: %s', (list) => {
  const someWords = fc.shuffledSubarray(list.split('|'), { minLength: 1 });
  fc.assert(
    fc.property(someWords, fc.constantFrom('\n', '\n\n', ', '), (words, between) => {
      expect(readWordList(words.join(between)).words).toEqual(words);
    }),
    SEEDED,
  );
});

test('a word is on the list or set aside, whatever surrounds it', () => {
  fc.assert(
    fc.property(jumble, fc.nat(), fc.constantFrom('\n', ', ', ' ', '\t'), (lines, at, between) => {
      const text = lines.toSpliced(at % (lines.length + 1), 0, 'xylophone').join(between);
      const { words, setAside } = readWordList(text);
      expect([...words, ...setAside].join()).toContain('xylophone');
    }),
    SEEDED,
  );
});

test('the words of any text come back unchanged when their list is edited', () => {
  fc.assert(
    fc.property(jumble, (lines) => {
      const { words } = readWordList(lines.join('\n'));
      expect(readTyped(fromWords(words)).words).toEqual(words);
    }),
    SEEDED,
  );
});

test('each limit is met exactly, and named when it is passed', () => {
  const many = (count) => Array.from({ length: count }, (_, at) => `w${at}`).join('\n');
  for (const text of ['cat'.padEnd(20_000), many(200), 'w'.repeat(60)])
    expect(readWordList(text).limit).toBeUndefined();
  expect(readWordList('cat'.padEnd(20_001)).limit).toMatch('20,000 characters');
  expect(readWordList(many(201)).limit).toMatch('200 words');
  expect(readWordList('w'.repeat(61)).limit).toMatch('60 characters');
  expect(() => replaceWord(withText(NOTHING_TYPED, 'cat'.padEnd(20_001)), 'cat')).toThrow('20,000 characters');
});

test('typing more undoes no correction, and a removed word can be typed again', () => {
  let typed = withText(NOTHING_TYPED, 'Week 3:\nrabit, rope\nde roos het raam ring');
  const [line] = splittable(readTyped(typed).words);
  typed = replaceWord(typed, line, ...splitAtSpaces(line));
  typed = bringBack(replaceWord(replaceWord(typed, 'rabit', 'rabbit'), 'rope'), 'Week 3:');
  const corrected = ['rabbit', 'de roos', 'het raam', 'ring', 'Week 3'];
  expect(readTyped(withText(typed, `${typed.text}rug`))).toEqual({ words: [...corrected, 'rug'], setAside: [] });
  expect(readTyped(withText(typed, `${typed.text}rope`)).words).toEqual([...corrected, 'rope']);
});
