import { hash } from 'tweetnacl';
import { toHex } from '@/domain/hex';

export const KEY_BYTES = 32;

/** Secure random bytes. tweetnacl's own source is never used, because it has none on Hermes. */
export type Random = (length: number) => Uint8Array;

/** A key for one purpose. Every part is a key or a hash, so joining them needs no separator. */
export function derive(purpose: string, ...parts: Uint8Array[]): Uint8Array {
  const label = new TextEncoder().encode(`speech-therapy-listening/1/${purpose}\0`);
  return hash(Uint8Array.from([label, ...parts].flatMap((part) => [...part]))).slice(0, KEY_BYTES);
}

export interface GroupKeys {
  groupId: string;
  /** Shows the server that this device is a member. */
  proof: string;
  /** Never leaves the device. */
  sealingKey: Uint8Array;
}

export const groupKeysOf = (secret: Uint8Array): GroupKeys => ({
  groupId: toHex(derive('group id', secret).subarray(0, 16)),
  proof: toHex(derive('group proof', secret)),
  sealingKey: derive('group sealing', secret),
});
