import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { isInForeground, onForeground, onOnline } from '@/services/activity';
import { ApiError } from './http';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export interface SyncStatus {
  running: boolean;
  /** Why the last round failed. */
  failure?: unknown;
}

export interface SyncLoop {
  /** Runs a round now, on return to the foreground, on coming online, and every `everyMs`, until it is stopped. */
  start: () => () => void;
  /** Runs a round now, or straight after the one under way, and resolves when it is over. It never rejects. */
  kick: () => Promise<void>;
  useStatus: UseBoundStore<StoreApi<SyncStatus>>;
}

/** Runs `round` one at a time. A round that throws is tried again after a growing wait. */
export function createSyncLoop(round: () => Promise<void>, everyMs: number): SyncLoop {
  const useStatus = create<SyncStatus>(() => ({ running: false }));
  let started = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let current: Promise<void> = Promise.resolve();
  let next: Promise<void> | undefined;

  function waitAfter(failure: unknown): number {
    const asked = failure instanceof ApiError ? 1000 * (failure.body?.retryAfterSec ?? 0) : 0;
    const grown = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    return Math.max(asked, grown * (0.75 + Math.random() / 2));
  }

  async function run(): Promise<void> {
    next = undefined;
    clearTimeout(timer);
    useStatus.setState({ running: true });
    let wait = everyMs;
    try {
      await round();
      failures = 0;
      useStatus.setState({ running: false, failure: undefined });
    } catch (failure) {
      wait = waitAfter(failure);
      useStatus.setState({ running: false, failure });
    }
    if (started) timer = setTimeout(() => isInForeground() && void kick(), wait);
  }

  function kick(): Promise<void> {
    next ??= current = current.then(run);
    return next;
  }

  function start(): () => void {
    started = true;
    const stops = [onForeground(kick), onOnline(kick)];
    void kick();
    return () => {
      started = false;
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }

  return { start, kick, useStatus };
}
