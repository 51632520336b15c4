import { listTitleSchema } from '@contract/text';
import { ownSound } from '@contract/sounds';
import { describeTarget, inferTarget, lookUpWord, matchTyped, suggestTitle, whyNotTarget } from '..';
import { at, bankOf, libraryWord } from './library';

describe('matching', () => {
  test.each(['ICE  Cream ', 'cafe\u0301', 'dog’s', '__PROTO__'])('finds "%s" in the library', (text) => {
    const [match] = matchTyped(bankOf('en-US', 'ice cream', 'café', "dog's", '__proto__'), [text]);
    expect(match).toMatchObject({ text, word: { recorded: true }, nearMiss: null });
  });

  test.each([
    ['en-US', 'rabit', 'rabbit'],
    ['en-US', 'elephnat', 'elephant'],
    ['en-US', 'ballon', 'balloon'],
    ['en-US', 'fsih', 'fish'],
    ['en-US', 'dgo', 'dog'],
    ['nl', 'apel', 'appel'],
    ['en-US', 'elefant', 'elephant'],
    ['en-US', 'icecream', 'ice cream'],
    ['en-US', 'cafe', 'café'],
    ['en-US', 'a cat', 'cat'],
    ['en-GB', 'colour', 'color'],
    ['nl', 'de bal', 'bal'],
    ['nl', 'bal', 'de bal'],
    ['nl', 'hont', 'hond'],
    ['nl', 'trijn', 'trein'],
    ['nl', 'olifnt', 'olifant'],
    ['nl', 'de vlindr', 'vlinder'],
  ])('in %s, "%s" offers the recorded "%s" and stays as typed', (language, text, meant) => {
    const [{ word, nearMiss }] = matchTyped(bankOf(language, meant), [text]);
    expect([word.text, word.recorded, nearMiss?.text]).toEqual([text, false, meant]);
  });

  test.each([
    ['en-US', 'cap', 'cat'],
    ['en-US', 'cats', 'cat'],
    ['en-US', 'sea', 'see'],
    ['en-US', 'son', 'sun'],
    ['nl', 'slank', 'slak'],
    ['nl', 'jarige', 'jarig'],
    ['en-US', 'mouth', 'mouse'],
    ['en-US', 'tar', 'car'],
    ['en-US', 'wabbit', 'habit'],
    ['en-US', 'wug', 'bug'],
    ['en-US', 'form', 'from'],
    ['en-US', 'trumpet', 'crumpet'],
    ['nl', 'bel', 'bal'],
    ['nl', 'pal', 'bal'],
    ['nl', 'kater', 'water'],
    ['nl', 'staak', 'taak'],
  ])('in %s, "%s" is a word of its own beside "%s"', (language, text, other) => {
    expect(matchTyped(bankOf(language, other), [text])[0].nearMiss?.text).not.toBe(other);
  });

  test('offers the right spelling of a starter word, but no article change that gains nothing', () => {
    expect(matchTyped(bankOf('en-US'), ['giraff', 'the cat']).map(({ nearMiss }) => nearMiss?.text)).toEqual([
      'giraffe',
      undefined,
    ]);
  });

  test('offers no word that is already in the list', () => {
    expect(matchTyped(bankOf('nl', 'bal'), ['bal', 'de bal']).map(({ nearMiss }) => nearMiss)).toEqual([null, null]);
  });
});

describe("a list's target", () => {
  const infer = (language, text, bank = bankOf(language)) =>
    inferTarget(text.split(', ').map((word) => lookUpWord(bank, word)));

  test.each([
    ['en-US', 'cat, key, cup, knee, kite', at('initial', 'k')],
    ['en-US', 'cat, coat, kite', at('initial', 'k')],
    ['en-US', 'sun, sock, star, soap', at('initial', 's')],
    ['en-US', 'star, spoon, snake, sun, sky', at('initial', 's-clusters')],
    ['en-US', 'blue, clock, flag', at('initial', 'l-clusters')],
    ['en-US', 'bus, house, ice, nose', at('final', 's')],
    ['en-US', 'tiger, wagon, sugar', at('medial', 'g')],
    ['en-US', 'shoe, ship, fish, wash, ocean, cushion', at('any', 'ʃ')],
    ['nl', 'de bal, het bed, de boot, de pop', at('initial', 'b')],
    ['en-US', 'tea, key, tar, car', null],
    ['en-US', 'dog, fish, apple, moon', null],
    ['en-US', 'cat', null],
  ])('in %s, "%s" aims at %j', (language, text, target) => expect(infer(language, text)).toEqual(target));

  test('can be an own sound', () => {
    const bank = bankOf(
      'en-US',
      ...['perro', 'rojo'].map((text) => libraryWord('en-US', text, { ownSounds: ['rolled r'] })),
    );
    expect(infer('en-US', 'perro, rojo', bank)).toEqual(at('any', ownSound('rolled r')));
  });

  test.each([
    ['knee', at('initial', 'k'), 'knee starts with /n/'],
    ['nose', at('final', 's'), 'nose ends in /z/'],
    ['cat', at('medial', 'k'), 'cat has no /k/ in the middle'],
    ['dog', at('any', 'l-clusters'), 'dog has no l-cluster'],
    ['sun', at('initial', 's-clusters'), 'sun starts with /s/, not a cluster'],
    ['clown', at('initial', 's-clusters'), 'clown starts with /kl/'],
    ['dog', at('any', ownSound('rr')), 'dog is not tagged “rr”'],
    ['cat', at('initial', 'k'), null],
    ['кот', at('initial', 'k'), null],
  ])('%s against %j: %s', (text, target, reason) => {
    expect(whyNotTarget(lookUpWord(bankOf('en-US'), text), target)).toBe(reason);
  });

  test('is described in IPA, and titled in letters that a family can read', () => {
    expect(describeTarget(at('initial', 'ʃ'))).toBe('/ʃ/ at the start');
    expect(suggestTitle('en-US', at('initial', 'ʃ'), [])).toBe('sh at the start');
    expect(suggestTitle('en-US', at('final', 'k'), [], ['/k/ at the end'])).toBe('/k/ at the end (2)');
    expect(suggestTitle('nl', null, ['bal', 'pop', 'vis', 'zon'])).toBe('bal, pop, vis…');
    expect(suggestTitle('nl', null, [])).toBe('New list');
    expect(listTitleSchema.safeParse(suggestTitle('nl', null, ['a'.repeat(60), 'b'.repeat(60)])).success).toBe(true);
  });
});
