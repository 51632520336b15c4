import { findSound, isClusterFamily, shapeOf, standsAlone, starterWord } from '@/domain/sounds';
import type { Language, Target } from '@contract/sounds';
import type { BankWord } from './wordBank';

/** At or above this, the word has the target but shows it badly. */
export const POOR_EXAMPLE = 20;

const BY_GRADE = [0, 0, 2, 4.5, 11];
// A therapist chose it, but nothing says that a small child knows it.
const UNGRADED = 5;

/** The /s/ of "cats" or "auto's" is grammar, which a child may leave out for reasons that are not about speech. */
function endsInGrammar(language: Language, { key, grade }: BankWord): boolean {
  if (language === 'nl') return key === 'chips' || (grade === null && /[aeiouy]('|[^aeiouy]+e[lmnr]?)s$/.test(key));
  return /[^siua]s$/.test(key) || key === 'pajamas' || key === 'pyjamas';
}

/** What a consonant loses by being in the transcription but hardly heard as itself. */
function blur(language: Language, { phones, pattern, key }: BankWord, at: number): number {
  const phone = phones[at];
  if (language === 'nl') {
    const onlyAGlide = phone === 'ʋ' ? phones[at - 1] === 'ɑu' : phones[at - 1] === 'i' && !key.includes('j');
    return onlyAGlide ? 12 : 0;
  }
  // Americans tap the /t/ of "butter" and "potty".
  return language === 'en-US' && at > 0 && pattern.lastIndexOf('V') === at + 1 && /^[əɪi]$/.test(phones[at + 1] ?? '')
    ? 6
    : 0;
}

function clusterCost(
  language: Language,
  { phones, pattern, key }: BankWord,
  family: string,
  marked: readonly number[],
): number {
  const [first = 0, second = 0] = marked;
  const length = marked.length > 2 ? 4 : 0;
  if (first === 0) return length;
  // The /r/ of "horse" and "girl" is heard as part of the vowel.
  if (language === 'en-US' && phones[first] === 'r' && family !== 'r-clusters') return POOR_EXAMPLE;
  const sAndStop = phones[first] === 's' && /^[ptk]$/.test(phones[second] ?? '');
  if (pattern.includes('V', second)) {
    // In "bracelet", "ice cream" and "fietspad" two parts of the word merely meet.
    const inParts = key.includes(' ') || (language === 'nl' && starterWord('nl', key)?.parts[1] !== undefined);
    return inParts || (phones[first] === 's' && !sAndStop) ? 12 : 0;
  }
  // Under Any, therapists mean the clusters of "blue" and "tree" before those of "milk" and "arm".
  return length + (sAndStop ? 2 : 6);
}

/** Scores a word as a small child's example of a target: lowest if familiar, short, and the target is by a vowel. */
export function difficultyFor(
  language: Language,
  { sound, position }: Target,
): (word: BankWord, marked: readonly number[]) => number {
  const family = isClusterFamily(sound);
  const fewestSyllables = position === 'medial' ? 2 : 1;
  const canBeEnding = family || sound === 's' || sound === 'z';
  const canBlur = language === 'nl' ? sound === 'ʋ' || sound === 'j' : sound === 't';

  return (word, marked) => {
    const { pattern, grade, key, alternatives } = word;
    let cost = (grade === null ? UNGRADED : (BY_GRADE[grade] ?? 0)) + 0.5 * pattern.length;
    cost += 1.5 * Math.abs(word.syllables - fewestSyllables) + (key.includes(' ') ? 4 : 0);
    const first = marked[0];
    if (first === undefined) return cost;

    if (family) cost += clusterCost(language, word, sound, marked);
    else if (pattern.includes('CC'))
      cost += standsAlone(word, first) || marked.some((at) => standsAlone(word, at)) ? 1 : POOR_EXAMPLE;
    if (canBeEnding && marked[family ? marked.length - 1 : 0] === pattern.length - 1 && endsInGrammar(language, word))
      cost += POOR_EXAMPLE;
    if (canBlur) cost += blur(language, word, first);
    if (alternatives.length)
      cost += alternatives.every((phones) => findSound(shapeOf(phones), sound, position).length) ? 1 : 12;
    return cost;
  };
}
