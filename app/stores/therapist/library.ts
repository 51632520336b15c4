import type { LibraryWord } from '@contract/library';
import type { TherapistList } from '@contract/lists';
import { libraryKey, type Language } from '@contract/sounds';
import { makeWordBank, type WordBank } from '@/domain/builder';
import { remember } from '@/domain/builder/remember';
import { pronounce } from '@/domain/sounds';
import type { Write } from '@/domain/therapist/writes';
import { newId } from '@/services/random';
import { saveClip } from '@/stores/clips';
import { libraryPath } from './clipStore';
import { change, currentDesk, useView } from './desk';
import type { View } from './view';

const bankOf = remember((words: View['words'], language: Language) => makeWordBank(language, [...words.values()]));

/** Every screen gets the same bank, until the library changes. */
export const useWordBank = (language: Language): WordBank =>
  bankOf(
    useView(({ words }) => words),
    language,
  );

function newWord(language: Language, text: string): LibraryWord {
  const { phones, guessed } = pronounce(language, text);
  const soundsFrom = guessed ? 'guess' : 'dictionary';
  return { id: newId(), text, language, sounds: phones, soundsFrom, ownSounds: [], audioFileId: null };
}

const wordFor = ({ words }: View, language: Language, text: string): LibraryWord =>
  words.get(libraryKey(language, text)) ?? newWord(language, text);

/** Adds the word with its sounds filled in, or gives the library's word a new recording. */
export const saveRecording = (language: Language, text: string, wav: Uint8Array): Promise<void> =>
  change(async (view, desk) => {
    const audioFileId = newId();
    await saveClip(libraryPath(desk, audioFileId), wav);
    return { writes: [{ type: 'word', word: { ...wordFor(view, language, text), audioFileId } }] };
  });

/** Keeps a corrected pronunciation, the therapist's own sounds, or both. The word need not be recorded. */
export const saveSounds = (
  language: Language,
  text: string,
  { phones, ownSounds }: { phones?: readonly string[]; ownSounds?: readonly string[] },
): Promise<void> =>
  change((view) => {
    const word = wordFor(view, language, text);
    const queued = view.entries.get(word.id)?.write;
    // Naming no clip keeps the server's, which another device may have recorded since.
    const audioFileId = queued?.type === 'word' ? queued.word.audioFileId : null;
    const corrected = phones && { language, sounds: [...phones], soundsFrom: 'therapist' as const };
    const tagged = ownSounds && { ownSounds: [...ownSounds] };
    return { writes: [{ type: 'word', word: { ...word, ...corrected, ...tagged, audioFileId } }] };
  });

export function listsUsing({ language, text }: LibraryWord, view = currentDesk().view.getState()): TherapistList[] {
  const key = libraryKey(language, text);
  return [...view.lists.values()].filter((list) =>
    list.words.some((word) => libraryKey(list.language, word.text) === key),
  );
}

/** Also takes the word out of every draft. Published lists keep it. */
export const deleteWord = (word: LibraryWord): Promise<void> =>
  change((view) => {
    const key = libraryKey(word.language, word.text);
    const drafts = listsUsing(word, view).flatMap((list): Write[] => {
      if (list.status !== 'draft') return [];
      const words = list.words.filter(({ text }) => libraryKey(list.language, text) !== key);
      return [{ type: 'list', list: { ...list, words } }];
    });
    return { writes: [...drafts, { type: 'wordGone', id: view.words.get(key)?.id ?? word.id, name: word.text, key }] };
  });
