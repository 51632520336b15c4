import { setImmediate as nextTurn } from 'node:timers/promises';
import { sweepClips } from './audio/clips';
import { lockAccount } from './auth/account';
import type { Context } from './context';
import { HOUR, MINUTE } from './limits';
import { sweepLists } from './lists/lists';

const EXPIRING = ['counters', 'sessions', 'sign_in_codes', 'codes', 'links', 'pairings'] as const;

/** Deletes what has expired or fallen out of use. No answer depends on it, and any number of processes may run it. */
export async function sweep({ db, now }: Context, signal?: AbortSignal): Promise<void> {
  for (const table of EXPIRING) await db.deleteFrom(table).where('expires_at', '<=', now()).execute();
  for (const { id } of await db.selectFrom('therapists').select('id').execute()) {
    if (signal?.aborted) return;
    await db.transaction().execute(async (trx) => {
      const account = { trx, therapistId: id };
      await lockAccount(trx, id);
      await sweepLists(account);
      await sweepClips(account, now());
    });
    // SQLite answers without yielding, so waiting requests get their turn here.
    await nextTurn();
  }
}

/** Sweeps soon after the start and then every six hours. The function returned stops it. */
export function keepSweeping(context: Context): () => Promise<void> {
  const stopping = new AbortController();
  let running = Promise.resolve();
  const run = (): void => {
    running = sweep(context, stopping.signal).catch((error) => context.log(`Tidying the database failed: ${error}`));
  };
  const timers = [setTimeout(run, 10 * MINUTE), setInterval(run, 6 * HOUR)];
  return () => {
    timers.forEach(clearTimeout);
    stopping.abort();
    return running;
  };
}
