import { randomBytes } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { groupKeysOf } from '@/domain/family';
import { startFamilySync } from '..';
import { enterGroup, loadMembership, membership, readSecret } from '../membership';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name) => mockKeychain.get(name) ?? null,
  setItemAsync: async (name, value) => void mockKeychain.set(name, value),
  deleteItemAsync: async (name) => void mockKeychain.delete(name),
}));
jest.mock('@/services/clipFiles', () => ({}));
jest.mock('@/stores/listening', () => ({ useIsListening: require('zustand').create(() => false) }));

const secret = new Uint8Array(randomBytes(32));

test('a secret that outlived an uninstall links nothing', async () => {
  mockKeychain.set(`family.${groupKeysOf(secret).groupId}`, Buffer.from(secret).toString('base64'));
  await loadMembership();
  expect(await readSecret(membership().groupId)).toBeUndefined();
});

test('a restored phone, which has the record but not the secret, is told that it is unlinked', async () => {
  await enterGroup(secret);
  expect(await readSecret(membership().groupId)).toEqual(secret);
  mockKeychain.clear();
  const stop = startFamilySync();
  await waitFor(() => expect(membership()).toEqual({ ending: [], endedElsewhere: true }), { timeout: 20_000 });
  stop();
});
