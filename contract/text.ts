import { z } from 'zod';

export const MAX_WORD_LENGTH = 60;
export const MAX_LIST_WORDS = 200;
export const MAX_TITLE_LENGTH = 80;

/** Text as it is stored: one Unicode form, single spaces, no control characters. */
export const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();

/** Two spellings are the same word when their keys are equal. */
export const wordKey = (text: string): string => tidy(text).toLowerCase().replace(/[‘’ʼ]/g, "'");

/** One line that a person typed. `noun` starts the messages: "A name can have up to 30 characters." */
export const typedLine = (noun: string, max: number): z.ZodString =>
  z
    .string()
    .overwrite(tidy)
    .min(1, `Type a ${noun}.`)
    .refine((text) => [...text].length <= max, `A ${noun} can have up to ${max} characters.`);

export const wordTextSchema = typedLine('word', MAX_WORD_LENGTH);
export const listTitleSchema = typedLine('title', MAX_TITLE_LENGTH);
