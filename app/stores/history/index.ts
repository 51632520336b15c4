import { create } from 'zustand';
import { lists } from '@/stores/lists';
import { sessions } from '@/stores/sessions';

/** Launch reads only the active lists and this week's sessions. This says whether the rest is in memory too. */
export const useHistoryLoaded = create<boolean>(() => false);

let loading: Promise<void> | undefined;

/** Await this before work that must see every list or session. */
export function loadHistory(): Promise<void> {
  loading ??= lists
    .load()
    .then(() => sessions.load())
    .then(
      () => useHistoryLoaded.setState(true, true),
      (error: unknown) => {
        loading = undefined;
        throw error;
      },
    );
  return loading;
}
