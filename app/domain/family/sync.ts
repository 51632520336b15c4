import type { ErrorCode } from '@contract/errors';
import { blankLedger, forget, unpackLedger, type SavedLedger } from './ledger';
import type { Round, SyncPorts } from './ports';
import { receive } from './receive';
import { send } from './send';

const isRefusal = (error: unknown, code: ErrorCode): boolean => (error as { code?: unknown } | null)?.code === code;

/** A deleted child's records are gone from this device, so their blobs are found by reading the group again. */
function noteOwnDeletions({ home, ledger }: Round): void {
  const own = [...home.records('deletion').values()].filter(({ updatedBy }) => updatedBy === home.deviceId).length;
  if (own === ledger.ownDeletions) return;
  forget(ledger);
  ledger.ownDeletions = own;
}

async function exchange(round: Round): Promise<boolean> {
  try {
    await receive(round);
    return await send(round);
  } catch (error) {
    // The group is new, or the server's backup is older than the group.
    if (!isRefusal(error, 'group_unknown')) throw error;
    forget(round.ledger);
    await round.rest();
    await round.server.create();
    return false;
  }
}

/** Makes the function that runs one round: read what is new, then send what is unsent. Run one at a time. */
export function createFamilySync(ports: SyncPorts, saved: SavedLedger | undefined): () => Promise<void> {
  const { groupId } = ports.keys;
  const round = { ...ports, ledger: saved?.groupId === groupId ? unpackLedger(saved) : blankLedger(groupId, 0) };
  return async () => {
    noteOwnDeletions(round);
    if (!(await exchange(round))) await exchange(round);
  };
}
