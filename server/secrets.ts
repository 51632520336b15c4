import { hash, randomBytes, randomInt } from 'node:crypto';

export const randomToken = (): string => randomBytes(32).toString('hex');

/** Marks one write, so that a cursor from a lost history matches nothing. */
export const randomStamp = (): string => randomBytes(9).toString('base64url');

export const randomText = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Tokens are long and random, so a plain hash hides them. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');
