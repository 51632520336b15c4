import { DEFAULT_LISTENING_SETTINGS } from '@contract/listeningSettings';
import { sessionLength } from '@/domain/listening';
import { withText } from '@/domain/wordLists';
import {
  addWords,
  describeCut,
  newWorkings,
  pickWords,
  storableTexts,
  swapWord,
  targetOf,
  textsOf,
  undoPick,
  workingsOf,
} from '../draft';
import { lookUpWord, makeWordBank } from '../index';

const bank = makeWordBank('en-US', []);
const target = { sound: 'k', position: 'initial' };
const empty = newWorkings('en-US', target);
const pick = (workings) => pickWords(workings, bank, { target }, []);
const wordsOf = (text) => text.split(' ').map((word) => lookUpWord(bank, word));

describe('Pick for me', () => {
  test("fills up to twelve around the therapist's words, and replaces only its own", () => {
    const once = pick(addWords(empty, ['koala', 'Kiki']));
    const twice = pick(once);
    expect([once, twice].map((each) => textsOf(each).length)).toEqual([12, 12]);
    expect(textsOf(twice).filter((text) => textsOf(once).includes(text))).toEqual(['koala', 'Kiki']);
  });

  test('leaves a picked word that the therapist has ticked again', () => {
    const once = pick(empty);
    const [word] = textsOf(once);
    expect(textsOf(pick(addWords(swapWord(once, word), [word])))).toContain(word);
  });

  test('is undone without losing a word that was ticked since', () => {
    const once = pick(empty);
    expect(textsOf(undoPick(addWords(pick(once), ['koala']), once))).toEqual(['koala', ...textsOf(once)]);
  });

  test('never replaces the words of a draft that was opened again', () => {
    const words = textsOf(pick(empty)).map((text) => ({ text }));
    const more = pick(workingsOf({ title: 'k', language: 'en-US', target, words }));
    expect(textsOf(more)).toHaveLength(24);
  });
});

test.each([
  ['a stray word leaves the choice', 'cat key knee', target, target],
  ['words that share another target overrule it', 'bus mouse ice cat', target, { sound: 's', position: 'final' }],
  ['a wide choice is not narrowed', 'cat key cow', { sound: 'k', position: 'any' }, { sound: 'k', position: 'any' }],
  ['typed words give their own', 'phone fish fan', null, { sound: 'f', position: 'initial' }],
  ['unrelated words give none', 'dog sun', null, null],
])('the target: %s', (_, text, chosen, expected) => {
  expect(targetOf(chosen, wordsOf(text))).toEqual(expected);
});

test.each([
  ['/k/ at the start', undefined],
  ['/k/ at the start (3)', undefined],
  ['Week 3', 'Week 3'],
])('a stored title "%s" is the therapist\'s own: %s', (title, own) => {
  expect(workingsOf({ title, language: 'en-US', target, words: [] }).ownTitle).toBe(own);
});

test('a tick past 200 words is refused, while a typed excess stays in the text and can be cut down', () => {
  const many = Array.from(
    { length: 202 },
    (_, n) => `word${'abcdefghijklmno'[n % 15]}${'pqrstuvwxyzabcd'[Math.floor(n / 15)]}`,
  );
  expect(() => addWords(addWords(empty, many.slice(0, 200)), ['cat'])).toThrow('up to 200 words');
  const typed = { ...empty, typed: withText(empty.typed, many.join('\n')) };
  expect(storableTexts(typed)).toHaveLength(200);
  expect(textsOf(swapWord(typed, many[0]))).toHaveLength(201);
});

test.each([
  [12, undefined],
  [40, 'The 5-minute cap cuts this short (6 min in full): some words play 2 times, not 3 times.'],
  [110, 'The 5-minute cap cuts this short (16 min 30 s in full): about 10 words would not play at all.'],
])('the cap and %i words', (words, message) => {
  const length = sessionLength(Array(words).fill(1000), DEFAULT_LISTENING_SETTINGS);
  expect(describeCut(length, DEFAULT_LISTENING_SETTINGS)).toBe(message);
});
