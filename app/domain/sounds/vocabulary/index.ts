// The starter vocabulary, in four grades: 1 known at about two years, 2 at three, 3 by five, and 4 known but hard to
// picture, kept for sounds that few other words have. "_" is a space, "+" joins the parts of a Dutch compound, and
// "/US" or "/UK" marks a word that only one country's children know.
import { spokenLanguage } from '@contract/sounds';
import type { Language, SpokenLanguage } from '@contract/sounds';
import { items, once } from '../table';
import { DUTCH } from './dutch';
import { ENGLISH } from './english';

export interface StarterWord {
  text: string;
  grade: number;
  /** The lower-case parts of a Dutch compound, else the word alone. */
  parts: string[];
  onlyIn: Language | undefined;
}

const COUNTRIES: Record<string, Language> = { US: 'en-US', UK: 'en-GB' };

function read(grades: string[]): Map<string, StarterWord> {
  const words = new Map<string, StarterWord>();
  grades.forEach((list, index) => {
    for (const item of items(list)) {
      const [marked = '', country = ''] = item.replace('_', ' ').split('/');
      const text = marked.replace(/\+/g, '');
      words.set(text.toLowerCase(), {
        text,
        grade: index + 1,
        parts: marked.toLowerCase().split('+'),
        onlyIn: COUNTRIES[country],
      });
    }
  });
  return words;
}

const VOCABULARY = { en: once(() => read(ENGLISH)), nl: once(() => read(DUTCH)) };

export const starterWord = (language: SpokenLanguage, key: string): StarterWord | undefined =>
  VOCABULARY[language]().get(key);
export const isStarterWord = (language: SpokenLanguage, key: string): boolean => VOCABULARY[language]().has(key);

export const starterWords = (language: Language): StarterWord[] =>
  [...VOCABULARY[spokenLanguage(language)]().values()].filter(({ onlyIn = language }) => onlyIn === language);
