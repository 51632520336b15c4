import { z } from 'zod';
import { CODE_LOCK } from '@contract/codes';
import { hasCode } from '@/api/http';
import { createSlot } from '@/stores/records/slot';

const LONGEST_LOCK_MS = 60 * 60_000;

/** Until when the server refuses this device's codes. The server decides; this only lets the screen count down. */
export const codeLock = createSlot('code-lock', z.number());

/** A clock that was put back must not lock the screen for longer than the server would. */
export function lockLeftMs(until: number | undefined, now: number): number {
  const left = (until ?? 0) - now;
  return left > 0 && left <= LONGEST_LOCK_MS ? left : 0;
}

/** Wraps every call that spends a try at a code. */
export async function tryCode<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  try {
    return await call();
  } catch (error) {
    if (hasCode(error, 'code_entry_locked')) {
      await codeLock.set(Date.now() + 1000 * (error.body?.retryAfterSec ?? 60 * CODE_LOCK.minutes));
    }
    throw error;
  }
}
