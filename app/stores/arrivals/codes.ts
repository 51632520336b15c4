import type { Grant } from '@contract/link';
import { ApiError, hasCode } from '@/api/http';
import { redeemCode } from '@/api/link';
import { createTurns } from '@/domain/turns';
import { newToken } from '@/services/random';
import { tryCode } from '@/stores/codeLock';
import { deviceId } from '@/stores/device';
import { changeFeed, feeds, links } from '@/stores/links';

// One at a time, or a wrong code could be sent twice and cost two tries.
const inTurn = createTurns();

const isPassing = (error: unknown): boolean => error instanceof ApiError && error.passing;

async function redeem(token: string): Promise<Grant | undefined> {
  const { code, childId, state } = feeds.get(token) ?? {};
  if (state !== 'waiting' || !code || !childId) return undefined;
  const grant = await tryCode(() => redeemCode({ code, token, deviceId: deviceId() }));
  if (feeds.get(token)?.state !== 'waiting') return undefined;
  if (grant.kind === 'child') {
    const therapist = { token, label: grant.label, settings: grant.settings };
    await links.write(childId, () => ({ id: childId, therapist }));
  }
  await changeFeed(token, () => ({ state: 'open', code: undefined, grant }));
  return grant;
}

/** Tries a code now. Resolves with nothing when the server cannot be reached: the code then waits. */
export const enterCode = (childId: string, code: string): Promise<Grant | undefined> =>
  inTurn(async () => {
    const own = feeds.all().filter((feed) => feed.childId === childId);
    const token = own.find((feed) => feed.state === 'waiting' && feed.code === code)?.id ?? newToken();
    await feeds.change(() => ({
      save: [{ id: token, childId, code, state: 'waiting', incoming: [] }],
      remove: own.filter(({ state }) => state === 'refused').map(({ id }) => id),
    }));
    try {
      return await redeem(token);
    } catch (error) {
      if (isPassing(error) && !hasCode(error, 'code_entry_locked')) return undefined;
      if (error instanceof ApiError) await feeds.remove([token]);
      throw error;
    }
  });

/** Tries a code that has been waiting. A refusal is kept for the parent to see. */
export const retryCode = (token: string): Promise<void> =>
  inTurn(async () => {
    try {
      await redeem(token);
    } catch (error) {
      if (!(error instanceof ApiError) || error.passing) throw error;
      await changeFeed(token, () => ({ state: 'refused', refusal: error.message }));
    }
  });
