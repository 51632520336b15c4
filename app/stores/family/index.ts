import { create } from 'zustand';
import { endGroup, groupServer } from '@/api/family';
import { hasCode } from '@/api/http';
import { createSyncLoop } from '@/api/syncLoop';
import { createFamilySync, groupKeysOf } from '@/domain/family';
import { breathe } from '@/domain/turns';
import { randomBytes } from '@/services/random';
import { loadHistory } from '@/stores/history';
import { useIsListening } from '@/stores/listening';
import { ledger, onRecordsChanged, openHome } from './home';
import { enterGroup, forgetGroup, loadMembership, membership, queueEnding, readSecret } from './membership';

const POLL_MS = 5000;

/** Ends a round that is no longer wanted. It is no failure. */
const SET_DOWN = Symbol('set down');

let opened: { groupId: string; runRound: () => Promise<void> } | undefined;

/** The group that has had a whole round since launch. */
export const useSyncedGroupId = create<string | undefined>(() => undefined);

async function openGroup(groupId: string): Promise<typeof opened> {
  const secret = await readSecret(groupId);
  if (!secret) return undefined;
  await Promise.all([loadHistory(), ledger.load()]);
  const keys = groupKeysOf(secret);
  const rest = async (): Promise<void> => {
    await breathe();
    if (useIsListening.getState() || membership().groupId !== groupId) throw SET_DOWN;
  };
  const ports = { keys, home: openHome(), server: groupServer(keys), random: randomBytes, rest };
  return { groupId, runRound: createFamilySync(ports, ledger.get()) };
}

async function closeGroup(groupId: string): Promise<void> {
  if (opened?.groupId === groupId) opened = undefined;
  await ledger.load();
  if (ledger.get()?.groupId === groupId) await ledger.clear();
  await forgetGroup(groupId);
}

async function syncGroup(groupId: string): Promise<void> {
  if (opened?.groupId !== groupId) opened = await openGroup(groupId);
  // The keystore is left out of a phone's backup, so a restored phone has the record without the secret.
  if (!opened) return closeGroup(groupId);
  try {
    await opened.runRound();
    useSyncedGroupId.setState(groupId, true);
  } catch (error) {
    if (hasCode(error, 'group_ended')) await closeGroup(groupId);
    else if (error !== SET_DOWN) throw error;
  }
}

async function sendEndings(): Promise<void> {
  for (const groupId of membership().ending) {
    const secret = await readSecret(groupId);
    if (secret) await endGroup(groupKeysOf(secret));
    await closeGroup(groupId);
  }
}

const loop = createSyncLoop(async () => {
  await loadMembership();
  try {
    await sendEndings();
  } finally {
    const { groupId } = membership();
    if (groupId) await syncGroup(groupId);
  }
}, POLL_MS);

/** Starts syncing with the family's other devices, and returns the function that stops it. */
export function startFamilySync(): () => void {
  const syncSoon = (): void => void (membership().groupId && loop.kick());
  const stops = [loop.start(), useIsListening.subscribe(syncSoon), ...onRecordsChanged(syncSoon)];
  return () => stops.forEach((stop) => stop());
}

export const useFamilySyncFailure = (): unknown => loop.useStatus((status) => status.failure);

export const useSetAsideCount = (): number => ledger.use()?.setAside.length ?? 0;

export async function linkDevice(secret: Uint8Array): Promise<void> {
  await enterGroup(secret);
  void loop.kick();
}

/** Takes effect here at once. The server, and through it the other devices, hear when there is a connection. */
export async function unlinkDevices(): Promise<void> {
  await queueEnding();
  void loop.kick();
}
