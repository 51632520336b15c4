import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create, useStore } from 'zustand';
import { queryClient } from '@/api/queryClient';
import type { SyncStatus } from '@/api/syncLoop';
import type { ShelfName } from '@/domain/therapist/writes';
import { onOnline } from '@/services/activity';
import { removeUnusedClips } from './clips';
import { useDesk, useView } from './desk';
import { refreshShelf } from './shelves';

/** Moving between screens fetches a shelf again once it is this old. A return to the foreground always does. */
const FRESH_MS = 30_000;
const IDLE = create<SyncStatus>(() => ({ running: false }));
const NO_ACCESS = create(() => ({ expired: false }));

/** The server has ended this session. The work on the device is kept, and the queue waits for a sign-in. */
export const useSessionExpired = (): boolean => useStore(useDesk()?.access ?? NO_ACCESS, ({ expired }) => expired);

/** Keeps a shelf up to date while the caller is mounted. The data itself is read from the device. */
export function useShelfQuery(name: ShelfName, everyMs?: number): UseQueryResult<null> {
  const desk = useDesk();
  const expired = useSessionExpired();
  return useQuery({
    queryKey: ['therapist', desk?.id, name],
    queryFn: async () => {
      if (!desk) return null;
      await refreshShelf(desk, name);
      if (name === 'library') await removeUnusedClips(desk);
      return null;
    },
    enabled: !!desk && !expired,
    staleTime: FRESH_MS,
    gcTime: 0,
    refetchOnWindowFocus: 'always',
    refetchInterval: everyMs,
  });
}

export const refreshShelves = ({ onlyStale = false } = {}): Promise<void> =>
  queryClient.refetchQueries(
    { queryKey: ['therapist'], type: 'active', stale: onlyStale || undefined },
    { cancelRefetch: false },
  );

/** Sends the queue and fetches the server's data for as long as the caller is mounted. */
export function useKeepInSync(): void {
  const desk = useDesk();
  useShelfQuery('library');
  useShelfQuery('lists');
  useShelfQuery('children');
  useEffect(() => desk?.loop.start(), [desk]);
  useEffect(() => onOnline(() => void refreshShelves()), []);
}

/** Why the queue is waiting, while anything is in it. */
export function useSendFailure(): unknown {
  const failure = useStore(useDesk()?.loop.useStatus ?? IDLE, (status) => status.failure);
  return useView(({ entries }) => !!failure && [...entries.values()].some(({ sent }) => !sent)) ? failure : undefined;
}

/** Whether the device has its first copy of a shelf. */
export const useShelfLoaded = (name: ShelfName): boolean => useView(({ fetched }) => !!fetched[name]);

/** Whether the server has yet to take the latest write about this word, list or child. */
export const useUnsent = (id: string): boolean => useView(({ entries }) => entries.get(id)?.sent === false);
