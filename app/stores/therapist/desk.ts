import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { create, type StoreApi } from 'zustand';
import { createSyncLoop, type SyncLoop } from '@/api/syncLoop';
import { subjectOf, writeSchema, type Write } from '@/domain/therapist/writes';
import { createAccount, signedOut, whileSignedIn, type Account } from './account';
import { sendQueue } from './sender';
import { createView, EMPTY_VIEW, type View } from './view';

const ROUND_EVERY_MS = 60_000;
/** Ticks that come faster than this reach the server as one write. */
const GATHER_MS = 800;

/** An account at work: what its screens show, and the loop that sends its writes. */
export interface Desk extends Account {
  view: StoreApi<View>;
  loop: SyncLoop;
  gathering?: ReturnType<typeof setTimeout>;
}

export function createDesk(id: string): Desk {
  const account = createAccount(id);
  const view = createView(account);
  const loop = createSyncLoop(() => sendQueue(account, (clip) => view.getState().clips.has(clip)), ROUND_EVERY_MS);
  return Object.assign(account, { view, loop });
}

/** The desk of the therapist who is signed in. */
export const useDesk = create<Desk | undefined>(() => undefined);

export function currentDesk(): Desk {
  const desk = useDesk.getState();
  if (!desk) throw signedOut();
  return desk;
}

/** `select` must give the same value for the same view. A covered screen catches up when it is shown again. */
export function useView<Value>(select: (view: View) => Value): Value {
  const view = useDesk()?.view;
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [
        view?.subscribe(() => navigation?.isFocused() !== false && changed()),
        navigation?.addListener('focus', changed),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [view, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(view?.getState() ?? EMPTY_VIEW));
}

function checked(write: Write): Write {
  const { data, error } = writeSchema.safeParse(write);
  if (!data) throw new Error(error.issues[0]?.message);
  return data;
}

export interface Decision {
  writes?: Write[];
  /** The ids of entries that are no longer wanted. */
  drop?: string[];
  /** Waits a moment for more of the same before sending. */
  gather?: boolean;
}

/**
 * The one way to change anything. The queue entry is itself the local change, so the two cannot come apart.
 * Changes take turns, so `decide` sees every earlier one.
 */
export async function change(decide: (view: View, desk: Desk) => Decision | Promise<Decision>): Promise<void> {
  const desk = currentDesk();
  await whileSignedIn(desk, async () => {
    const { writes = [], drop, gather } = await decide(desk.view.getState(), desk);
    const save = writes
      .map(checked)
      .map((write) => ({ id: subjectOf(write), order: ++desk.lastOrder, write, sent: false }));
    await desk.queue.change(() => ({ save, remove: drop }));
    clearTimeout(desk.gathering);
    // After a failure the loop keeps to its own growing waits.
    if (desk.loop.useStatus.getState().failure) return;
    if (gather) desk.gathering = setTimeout(desk.loop.kick, GATHER_MS);
    else void desk.loop.kick();
  });
}
