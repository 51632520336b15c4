import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { queryClient } from '@/api/queryClient';
import type { ShelfName } from '@/domain/therapist/writes';
import { createAccount } from './account';
import { removeUnusedClips } from './clips';
import { useDesk } from './desk';
import { refreshShelf } from './shelves';

/** Moving between screens fetches a shelf again once it is this old. A return to the foreground always does. */
const FRESH_MS = 30_000;
const NOBODY = createAccount('nobody');

/** The server has ended this session. The work on the device is kept, and the queue waits for a sign-in. */
export const useSessionExpired = (): boolean => useStore((useDesk() ?? NOBODY).access, ({ expired }) => expired);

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
