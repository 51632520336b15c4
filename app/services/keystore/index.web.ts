import { readValues, removeValues, writeValues } from '@/services/keyValue';
import type { Keystore } from './types';

// A browser has no keystore. Secrets stay in this site's own storage.
const keyOf = (name: string): string => `stl-secret/${name}`;

export const keystore: Keystore = {
  read: async (name) => (await readValues([keyOf(name)]))[0]?.[1] ?? null,
  write: (name, secret) => writeValues([[keyOf(name), secret]]),
  remove: (name) => removeValues([keyOf(name)]),
};
