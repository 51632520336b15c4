/** `pronounce(language, text)`: the phones of a word or phrase, whether they are a guess, and other ways to say it. */
export { pronounce } from './pronounce';
export type { Pronunciation } from './pronounce';
/** `soundCatalogue(language, ownSoundNames)`: every target sound, grouped. `soundInfo(language, sound)`: one of them. */
export { isClusterFamily, SOUND_GROUPS, soundCatalogue, soundInfo } from './catalogue';
export type { SoundGroup, SoundInfo } from './catalogue';
/** `phoneKeys(language)`: the keys of a correction keypad. `transcribe(phones)`: "/kæt/". */
export { phoneKeys, standardPhone, transcribe } from './phones';
export type { PhoneKey } from './phones';
/** `findSound(shapeOf(phones), sound, position)`: the indices at which a word has a target; empty if it has not. */
export { findSound, shapeOf, standsAlone } from './places';
export type { Shape } from './places';
/** `defaultLanguage(deviceLocaleTags)`, and each language's name for a picker. */
export { defaultLanguage, LANGUAGE_NAMES } from './language';
/** The starter vocabulary, and the helpers that tell when two spellings are forms of one word. */
export { starterWord, starterWords } from './vocabulary';
export { withoutAccents } from './letters';
export { withoutArticle } from './pronounce';
export { wordStems } from './stems';
