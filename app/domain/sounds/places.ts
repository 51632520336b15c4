import type { ClusterFamily, Position } from '@contract/sounds';
import { CLUSTER_CONSONANT, isClusterFamily } from './catalogue';
import { isVowel } from './phones';

/** A pronunciation with its vowels found once, for the many questions that a search asks of it. */
export interface Shape {
  phones: readonly string[];
  /** "CVC" for cat. */
  pattern: string;
  syllables: number;
}

export function shapeOf(phones: readonly string[]): Shape {
  let pattern = '';
  let vowels = 0;
  for (let at = 0; at < phones.length; at++) {
    const vowel = isVowel(phones[at]);
    pattern += vowel ? 'V' : 'C';
    if (vowel) vowels++;
  }
  return { phones, pattern, syllables: vowels || 1 };
}

/** Whether the consonant at this index has no other consonant beside it. */
export const standsAlone = ({ pattern }: Shape, at: number): boolean =>
  pattern[at - 1] !== 'C' && pattern[at + 1] !== 'C';

// What can open a syllable together with the family's consonant.
const PARTNERS: Record<ClusterFamily, Set<string | undefined>> = {
  's-clusters': new Set('p t k m n l w ʋ f x'.split(' ')),
  'l-clusters': new Set('p b k g f v s x'.split(' ')),
  'r-clusters': new Set('p b t d k g f v θ ʃ x'.split(' ')),
};

const NOWHERE: readonly number[] = [];

/** The whole cluster around the family's consonant at this index, or nothing if it is in none. */
function clusterAt({ phones, pattern }: Shape, family: ClusterFamily, at: number): readonly number[] {
  const nextVowel = pattern.indexOf('V', at);
  const partner = family === 's-clusters' ? at + 1 : at - 1;
  if (nextVowel >= 0 && !PARTNERS[family].has(phones[partner])) return NOWHERE;
  const from = pattern.lastIndexOf('V', at) + 1;
  // Between vowels, any other consonants belong to another syllable.
  if (from > 0 && nextVowel >= 0) return partner > at ? [at, partner] : [partner, at];
  const end = nextVowel < 0 ? phones.length : nextVowel;
  const cluster: number[] = [];
  for (let index = from; index < end; index++) cluster.push(index);
  return cluster.length > 1 ? cluster : NOWHERE;
}

/**
 * The indices of the phones that make a word an example of a sound in a position; empty if it is none.
 * The middle lies between the first and last vowels, so "skate" and "box" have /k/ only under `any`.
 */
export function findSound(shape: Shape, sound: string, position: Position): readonly number[] {
  const { phones, pattern } = shape;
  const family = isClusterFamily(sound) ? sound : null;
  const phone = family ? CLUSTER_CONSONANT[family] : sound;
  let found = NOWHERE;
  for (let at = phones.indexOf(phone); at >= 0; at = phones.indexOf(phone, at + 1)) {
    const span = family ? clusterAt(shape, family, at) : [at];
    if (!span.length || found.includes(at)) continue;
    const fits =
      position === 'any' ||
      (position === 'initial' && span[0] === 0) ||
      (position === 'final' && span[span.length - 1] === phones.length - 1) ||
      (position === 'medial' && pattern.lastIndexOf('V', at) >= 0 && pattern.includes('V', at));
    if (fits) found = found.length ? found.concat(span) : span;
  }
  return found;
}
