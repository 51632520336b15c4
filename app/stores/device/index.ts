import { deviceIdSchema } from '@contract/ids';
import { newId } from '@/services/random';
import { createSlot } from '@/stores/records/slot';

const stored = createSlot('device', deviceIdSchema);
let unsaved: string | undefined;

/** Names this installation. It breaks ties between family devices, and counts wrong codes. */
export const deviceId = (): string => stored.get() ?? (unsaved ??= newId());

export async function loadDevice(): Promise<void> {
  await stored.load();
  // A full device must still open. The id then lasts for this launch.
  if (!stored.get()) await stored.set(deviceId()).catch(() => undefined);
}
