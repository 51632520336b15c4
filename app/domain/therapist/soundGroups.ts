import { ownSound } from '@contract/sounds';
import type { Language } from '@contract/sounds';
import type { BankWord } from '@/domain/builder';
import { remember } from '@/domain/builder/remember';
import { soundCatalogue, soundInfo, transcribe } from '@/domain/sounds';

export interface SoundWords {
  /** The target sound, or empty for words that have none. */
  id: string;
  title: string;
  words: BankWord[];
}

/** The consonants of a word and the therapist's own sounds that it is tagged with. */
const targetSoundsOf = remember(({ phones, pattern, ownSounds }: BankWord): string[] => [
  ...new Set([...phones.filter((_, at) => pattern[at] === 'C'), ...ownSounds.map(ownSound)]),
]);

/** A word stands under each of its target sounds. The sounds come in the builder's order. */
export function groupBySound(language: Language, words: readonly BankWord[]): SoundWords[] {
  const bySound = new Map(soundCatalogue(language).map(({ sound }): [string, BankWord[]] => [sound, []]));
  const rest: BankWord[] = [];
  for (const word of words) {
    const sounds = targetSoundsOf(word);
    if (sounds.length === 0) rest.push(word);
    for (const sound of sounds) if (!bySound.get(sound)?.push(word)) bySound.set(sound, [word]);
  }
  const groups = [...bySound].map(([id, members]) => {
    const { name, group } = soundInfo(language, id);
    const ipa = transcribe([id]);
    return { id, words: members, title: group === 'Your own' ? name : name === id ? ipa : `${ipa} ${name}` };
  });
  return [...groups, { id: '', title: 'No consonants', words: rest }].filter((each) => each.words.length > 0);
}

export const inSpellingOrder = (words: readonly BankWord[]): BankWord[] =>
  [...words].sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
