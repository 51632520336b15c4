import AsyncStorage from '@react-native-async-storage/async-storage';
import { saveFailure } from './saveFailure';
import { storedKeys } from './storedKeys';

// Listing keys is slow, and nothing else writes to this storage, so they are listed once and then kept up to date.
let listing: Promise<Set<string>> | undefined;
const knownKeys = (): Promise<Set<string>> =>
  (listing ??= storedKeys().then(
    (keys) => new Set(keys),
    (error: unknown) => {
      listing = undefined;
      throw error;
    },
  ));

export async function keysStartingWith(prefix: string): Promise<string[]> {
  return [...(await knownKeys())].filter((key) => key.startsWith(prefix));
}

export const readValues = (keys: string[]): Promise<readonly (readonly [string, string | null])[]> =>
  AsyncStorage.multiGet(keys);

export async function writeValues(entries: [key: string, value: string][]): Promise<void> {
  if (entries.length === 0) return;
  const keys = await knownKeys();
  await AsyncStorage.multiSet(entries).catch((error: unknown) => Promise.reject(saveFailure(error)));
  for (const [key] of entries) keys.add(key);
}

export async function removeValues(gone: string[]): Promise<void> {
  if (gone.length === 0) return;
  const keys = await knownKeys();
  await AsyncStorage.multiRemove(gone).catch((error: unknown) => Promise.reject(saveFailure(error)));
  for (const key of gone) keys.delete(key);
}
