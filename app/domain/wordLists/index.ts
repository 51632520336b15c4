export { isTooLong, MAX_TEXT_LENGTH, readWordList, type WordListReading } from './readWordList';
export * from './typedWords';
