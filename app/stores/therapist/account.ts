import { create, type StoreApi } from 'zustand';
import type { ChildrenReply } from '@contract/children';
import type { LibraryReply } from '@contract/library';
import type { ListsReply } from '@contract/lists';
import { ApiError, hasCode } from '@/api/http';
import { entrySchema, type Entry, type ShelfName } from '@/domain/therapist/writes';
import { createTurns } from '@/domain/turns';
import { createCollection, type Collection } from '@/stores/records/collection';

export interface Shelves {
  library: LibraryReply;
  lists: ListsReply;
  children: ChildrenReply;
}

type Turns = ReturnType<typeof createTurns>;

/** Everything that this device holds for one therapist. A request takes its token and its data from the same one. */
export interface Account {
  id: string;
  /** No token: signed out. `expired`: the server no longer takes the token. */
  access: StoreApi<{ token?: string; expired: boolean }>;
  /** The server's data as last fetched. A shelf is missing until it has been fetched once. */
  fetched: StoreApi<Partial<Shelves>>;
  /** The shelves as they are on the device's disk. */
  stored: Partial<Shelves>;
  queue: Collection<Entry>;
  lastOrder: number;
  /** Clips that went up since launch, which the fetched library may not know yet. */
  uploaded: Set<string>;
  /** For work on the device's files. Never wait for the network in it. */
  onDisk: Turns;
  /** Keeps an older reply from replacing a newer one. */
  fetching: Record<ShelfName, Turns>;
}

export const createAccount = (id: string): Account => ({
  id,
  access: create<{ token?: string; expired: boolean }>(() => ({ expired: false })),
  fetched: create<Partial<Shelves>>(() => ({})),
  stored: {},
  queue: createCollection({ name: `therapist/${id}/queue`, schema: entrySchema }),
  lastOrder: 0,
  uploaded: new Set(),
  onDisk: createTurns(),
  fetching: { library: createTurns(), lists: createTurns(), children: createTurns() },
});

export const signedOut = (): ApiError => new ApiError({ error: 'unauthorised', message: 'Please sign in again.' });

export function canCall({ access }: Account): boolean {
  const { token, expired } = access.getState();
  return !!token && !expired;
}

/** Makes a call as this account, and notes when the server says that its session has ended. */
export async function callAs<Reply>(account: Account, call: (token: string) => Promise<Reply>): Promise<Reply> {
  const { token, expired } = account.access.getState();
  if (!token || expired) throw signedOut();
  try {
    return await call(token);
  } catch (error) {
    const sameSession = account.access.getState().token === token;
    if (sameSession && hasCode(error, 'unauthorised')) account.access.setState({ expired: true });
    throw error;
  }
}

/** Work on the device's files that must not happen after a sign-out, which may have cleared them. */
export const whileSignedIn = <Result>(account: Account, work: () => Promise<Result>): Promise<Result> =>
  account.onDisk(() => (account.access.getState().token ? work() : Promise.reject(signedOut())));
