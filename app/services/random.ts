import { getRandomValues, randomUUID } from 'expo-crypto';
import { DEVICE_TOKEN_BYTES } from '@contract/ids';
import { toHex } from '@/domain/hex';

export const newId = (): string => randomUUID();

/** Never `getRandomBytes`, which can fall back to Math.random. */
export const randomBytes = (length: number): Uint8Array => getRandomValues(new Uint8Array(length));

export const newToken = (): string => toHex(randomBytes(DEVICE_TOKEN_BYTES));
