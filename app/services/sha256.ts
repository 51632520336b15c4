import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { toHex } from '@/domain/hex';

export async function sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}
