import type { Language } from '@contract/sounds';
import { dutchStems } from './dutch/stems';
import { englishStems } from './english/stems';
import { withoutArticle } from './pronounce';

/** The word and the plain words that it may be a form of. Two forms of one word have one of these in common. */
export function wordStems(language: Language, key: string): string[] {
  const word = withoutArticle(language, key);
  return [word, ...(language === 'nl' ? dutchStems(word) : englishStems(word)).filter((stem) => stem.length > 2)];
}
