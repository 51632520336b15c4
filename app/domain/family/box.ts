import { fromByteArray, toByteArray } from 'base64-js';
import { secretbox } from 'tweetnacl';
import type { Random } from './keys';

export interface Box {
  ciphertext: string;
  nonce: string;
}

export function closeBox(content: Uint8Array, key: Uint8Array, random: Random): Box {
  const nonce = random(secretbox.nonceLength);
  return { ciphertext: fromByteArray(secretbox(content, nonce, key)), nonce: fromByteArray(nonce) };
}

/** Null when the box is malformed, was changed, or was closed with another key. */
export function openBox({ ciphertext, nonce }: Box, key: Uint8Array): Uint8Array | null {
  try {
    return secretbox.open(toByteArray(ciphertext), toByteArray(nonce), key);
  } catch {
    return null;
  }
}
