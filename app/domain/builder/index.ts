/** `makeWordBank(language, library)`: starter and library words together. Keep it in a memo; its answers are cached. */
export { makeWordBank, warmUpWordBank } from './wordBank';
/** `lookUpWord(bank, text)`: any text as a `BankWord`, with its phones, library word and whether it is recorded. */
export { lookUpWord } from './wordBank';
/** `ownSoundNames(bank)`: the therapist's own sounds, for `soundCatalogue`. */
export { ownSoundNames } from './wordBank';
export type { BankWord, WordBank } from './wordBank';
/** `recordedCounts(bank, position?)`: a map from each sound to its number of recorded words. */
export { recordedCounts } from './targets';
/** `markTarget(word, target)`: the indices of the phones to mark, or null if the word lacks the target. */
export { markTarget } from './targets';
/** `describeTarget(target)`: "/k/ at the start". `suggestTitle(language, target, words, taken?)`: a list's title. */
export { describeTarget, POSITION_NAMES, suggestTitle } from './targets';
/** `findWords(bank, { target, filters?, search? })`: the rows to tick, recorded first, each with its marks. */
export { findWords, NO_FILTERS } from './findWords';
export type { Filters, FoundWord, WordQuery } from './findWords';
/** `explainFew(bank, query)`: when few words are left, the cause, a sentence and the query that lifts it. */
export { explainFew } from './explainFew';
export type { Shortage } from './explainFew';
/** `pickForMe(bank, query, { offered?, alreadyHad?, keep?, count? })`: 12 good words. Pass `offered` back for others. */
export { pickForMe } from './pickForMe';
/** `matchTyped(bank, texts)`: each typed word with its `BankWord` and any near miss to offer. */
export { matchTyped } from './matchTyped';
export type { TypedWord } from './matchTyped';
/** `inferTarget(words)`: the target that a list shares, or null. `whyNotTarget(word, target)`: "knee starts with /n/". */
export { inferTarget, whyNotTarget } from './listTarget';
