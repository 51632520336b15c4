/** A set of lower-case words, written with spaces between. */
export const setOf = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** Matches text that starts with one of the alternatives, as whole words. They are written with `|` between. */
export const startingWith = (alternatives: string): RegExp =>
  new RegExp(`^(?:${alternatives.trim().replace(/\s*\n\s*/g, '|')})(?![a-zà-ÿ'-])`, 'i');

/** The lower-case words and numbers of a text. */
export const tokensOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replaceAll('’', "'")
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}']*/gu) ?? [];

export const hasLetter = (text: string): boolean => /\p{L}/u.test(text);

/** "I" is always a capital, so it says nothing about how a line was written. */
export const isCapitalised = (text: string): boolean => text[0] !== text[0]?.toLowerCase() && !/^I[ '’]/.test(text);

export const isOnePlainWord = (text: string): boolean => /^[A-Za-zà-åç-ïñ-öù-ü]+$/.test(text);

export const lengthInWords = (text: string): number => text.split(' ').length;

/** A closing quote or an emoji may follow the mark. */
export const endsSentence = (text: string): boolean =>
  !isOnePlainWord(text) && /[.!?,…][^\p{L}\p{N}]{0,6}$/u.test(text.slice(-12));
