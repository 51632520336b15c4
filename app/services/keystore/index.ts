import * as SecureStore from 'expo-secure-store';
import type { Keystore } from './types';

// Readable while the phone is locked, and left out of backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keystore: Keystore = {
  read: (name) => SecureStore.getItemAsync(name, options),
  write: (name, secret) => SecureStore.setItemAsync(name, secret, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
};
