import { pronounce } from '@/domain/sounds';
import { makeWordBank } from '..';

/** A recorded library word, as the Library screen would add it. */
export const libraryWord = (language, text, changes = {}) => ({
  id: text,
  text,
  language,
  sounds: pronounce(language, text).phones,
  soundsFrom: 'dictionary',
  ownSounds: [],
  audioFileId: `clip of ${text}`,
  ...changes,
});

export const bankOf = (language, ...words) =>
  makeWordBank(
    language,
    words.map((word) => (typeof word === 'string' ? libraryWord(language, word) : word)),
  );

export const at = (position, sound) => ({ sound, position });
