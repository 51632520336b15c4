import type { Context } from '@server/context';
import { holdCounters } from '@server/counters';
import type { Db } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';

export interface Entrant {
  deviceId: string;
  network: string;
}

/**
 * The lock-out around every typed code. `redeem` returns nothing for a wrong one, whatever the reason.
 * A right code leaves the counts alone, or whoever holds one could guess without end.
 */
export async function enterCode<T>(
  context: Context,
  { deviceId, network }: Entrant,
  redeem: (trx: Db) => Promise<T | undefined>,
): Promise<T> {
  const subjects = { wrongCodesByNetwork: network, wrongCodesByNetworkDaily: network, wrongCodesByDevice: deviceId };
  const result = await context.db.transaction().execute(async (trx) => {
    const countWrong = await holdCounters(context, trx, subjects, 'code_entry_locked');
    const redeemed = await redeem(trx);
    if (!redeemed) await countWrong();
    return redeemed;
  });
  if (!result) throw new Refusal('code_invalid', 'That code did not work. Check it, or ask for a new one.');
  return result;
}
