import type { ClusterFamily, Position } from '@contract/sounds';
import { CLUSTER_CONSONANT, isClusterFamily } from './catalogue';
import { isVowel } from './phones';

/** A pronunciation with its vowels found once, for the many questions that a search asks of it. */
export interface Shape {
  phones: readonly string[];
  /** "CVC" for cat. */
  pattern: string;
}

export function shapeOf(phones: readonly string[]): Shape {
  let pattern = '';
  for (let at = 0; at < phones.length; at++) pattern += isVowel(phones[at]) ? 'V' : 'C';
  return { phones, pattern };
}

export const syllableCount = ({ pattern }: Shape): number => pattern.split('V').length - 1 || 1;

/** Whether the consonant at this index has no other consonant beside it. */
export const standsAlone = ({ pattern }: Shape, at: number): boolean =>
  pattern[at - 1] !== 'C' && pattern[at + 1] !== 'C';

// What can open a syllable together with the family's consonant.
const PARTNERS: Record<ClusterFamily, Set<string | undefined>> = {
  's-clusters': new Set('p t k m n l w ʋ f x'.split(' ')),
  'l-clusters': new Set('p b k g f v s x'.split(' ')),
  'r-clusters': new Set('p b t d k g f v θ ʃ x'.split(' ')),
};

/** The whole cluster around the family's consonant at this index, or nothing if it is in none. */
function clusterAt({ phones, pattern }: Shape, family: ClusterFamily, at: number): number[] {
  let [from, to] = [pattern.lastIndexOf('V', at) + 1, pattern.indexOf('V', at) - 1];
  if (to < 0) to = phones.length - 1;
  else {
    const partner = family === 's-clusters' ? at + 1 : at - 1;
    if (!PARTNERS[family].has(phones[partner])) return [];
    // Between vowels, the other consonants belong to the syllable before.
    if (from > 0) [from, to] = [Math.min(at, partner), Math.max(at, partner)];
  }
  const cluster: number[] = [];
  if (from < to) for (let index = from; index <= to; index++) cluster.push(index);
  return cluster;
}

/**
 * The indices of the phones that make a word an example of a sound in a position; empty if it is none.
 * The middle lies between the first and last vowels, so "skate" and "box" have /k/ only under `any`.
 */
export function findSound(shape: Shape, sound: string, position: Position): number[] {
  const { phones, pattern } = shape;
  const family = isClusterFamily(sound) ? sound : null;
  const phone = family ? CLUSTER_CONSONANT[family] : sound;
  const found: number[] = [];
  for (let at = phones.indexOf(phone); at >= 0; at = phones.indexOf(phone, at + 1)) {
    const span = family ? clusterAt(shape, family, at) : [at];
    const fits =
      position === 'any' ||
      (position === 'initial' && span[0] === 0) ||
      (position === 'final' && span[span.length - 1] === phones.length - 1) ||
      (position === 'medial' && pattern.lastIndexOf('V', at) >= 0 && pattern.includes('V', at));
    if (fits) for (const index of span) if (!found.includes(index)) found.push(index);
  }
  return found;
}
