import { findSound, pronounce, shapeOf } from '..';

test.each([
  ['cake', 'k', 'initial', [0]],
  ['cake', 'k', 'final', [2]],
  ['cake', 'k', 'any', [0, 2]],
  ['cake', 'k', 'medial', []],
  ['bucket', 'k', 'medial', [2]],
  ['skate', 'k', 'initial', []],
  ['skate', 'k', 'medial', []],
  ['box', 'k', 'any', [2]],
  ['chip', 't', 'any', []],
  ['string', 's-clusters', 'initial', [0, 1, 2]],
  ['string', 'r-clusters', 'initial', [0, 1, 2]],
  ['sun', 's-clusters', 'any', []],
  ['nest', 's-clusters', 'final', [2, 3]],
  ['nests', 's-clusters', 'any', [2, 3, 4]],
  ['monster', 's-clusters', 'medial', [3, 4]],
  ['pencil', 's-clusters', 'any', []],
  ['clown', 'l-clusters', 'initial', [0, 1]],
  ['milk', 'l-clusters', 'final', [2, 3]],
  ['walrus', 'r-clusters', 'any', []],
])('%s has %s, %s, at %j', (word, sound, position, indices) => {
  expect(findSound(shapeOf(pronounce('en-US', word).phones), sound, position)).toEqual(indices);
});
