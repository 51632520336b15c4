import { standsAlone, syllableCount } from '@/domain/sounds';
import type { Language, Target } from '@contract/sounds';
import { isFamily } from './targets';
import type { BankWord } from './wordBank';

/** At or above this, the word has the target but shows it badly. */
export const POOR_EXAMPLE = 20;

const BY_GRADE = [0, 0, 1.5, 3.5, 10];
// A therapist chose it, but nothing says that a small child knows it.
const UNGRADED = 4;

/** The /s/ of "cats" or "auto's" is grammar: a child may leave it out for reasons that are not about speech. */
function endsInGrammar(language: Language, { key, grade }: BankWord): boolean {
  if (language === 'nl') return grade === null && /('s|e[lmnr]?s)$/.test(key) && /[aeiouy].*[aeiouy']/.test(key);
  return /[^siua]s$/.test(key) || (/(is|as)$/.test(key) && grade === null && key.length > 4);
}

/** Sounds that are in the transcription but that a child would hardly hear as the target. */
function isBlurred(language: Language, word: BankWord, sound: string, at: number): boolean {
  const { phones, key } = word;
  if (language === 'nl')
    return (
      (sound === 'ʋ' && phones[at - 1] === 'ɑu') || (sound === 'j' && phones[at - 1] === 'i' && !key.includes('j'))
    );
  // Americans tap the /t/ of "butter".
  const weakNext = /^[əɪi]$/.test(phones[at + 1] ?? '') && word.pattern.lastIndexOf('V') === at + 1;
  return language === 'en-US' && sound === 't' && at > 0 && weakNext;
}

/** How hard a word is as a small child's example of a target: 0 is a familiar, short word with the target beside a vowel. */
export function difficultyFor(
  language: Language,
  { sound, position }: Target,
): (word: BankWord, marked: number[]) => number {
  const family = isFamily(sound);
  const fewestSyllables = position === 'medial' ? 2 : 1;
  const canBeEnding = sound === 's' || sound === 'z' || sound === 's-clusters';
  const canBlur = language === 'nl' ? sound === 'ʋ' || sound === 'j' : sound === 't';

  return (word, marked) => {
    const { pattern, grade } = word;
    let cost = (grade === null ? UNGRADED : (BY_GRADE[grade] ?? 0)) + 0.5 * pattern.length;
    cost += 2 * Math.abs(syllableCount(word) - fewestSyllables);
    if (word.key.includes(' ')) cost += 1;
    const first = marked[0];
    if (first === undefined) return cost;

    if (family) cost += marked.length > 2 ? 2 : 0;
    else if (pattern.includes('CC')) cost += marked.some((at) => standsAlone(word, at)) ? 1 : POOR_EXAMPLE;
    if (canBeEnding && marked[family ? marked.length - 1 : 0] === pattern.length - 1 && endsInGrammar(language, word))
      cost += POOR_EXAMPLE;
    if (canBlur && isBlurred(language, word, sound, first)) cost += 6;
    return cost;
  };
}
