import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import { create } from 'zustand';
import { groupIdSchema } from '@contract/sync';
import { groupKeysOf } from '@/domain/family';
import { keystore } from '@/services/keystore';
import { saveFailure } from '@/services/saveFailure';
import { createSlot } from '@/stores/records/slot';

const membershipSchema = z.object({
  groupId: groupIdSchema.optional(),
  /** Groups that were unlinked here, and that the server has yet to hear about. */
  ending: z.array(groupIdSchema),
  /** The last group ended without this device asking, and nobody has acknowledged that yet. */
  endedElsewhere: z.boolean(),
});
type Membership = z.infer<typeof membershipSchema>;

const ALONE: Membership = { ending: [], endedElsewhere: false };

const stored = createSlot('family', membershipSchema);

export const useMembershipLoaded = create<boolean>(() => false);
export const membership = (): Membership => stored.get() ?? ALONE;
export const useMembership = (): Membership => stored.use() ?? ALONE;

export async function loadMembership(): Promise<void> {
  if (useMembershipLoaded.getState()) return;
  await stored.load();
  useMembershipLoaded.setState(true, true);
}

const amend = (changes: (current: Membership) => Partial<Membership>): Promise<void> =>
  stored.update((current = ALONE) => ({ ...current, ...changes(current) }));

// A secret is found only through the record that names it, so one that outlives an uninstall on iOS is never used.
const nameOf = (groupId: string): string => `family.${groupId}`;

export async function readSecret(groupId: string | undefined): Promise<Uint8Array | undefined> {
  const secret = groupId && (await keystore.read(nameOf(groupId)));
  return secret ? toByteArray(secret) : undefined;
}

export async function enterGroup(secret: Uint8Array): Promise<void> {
  const { groupId } = groupKeysOf(secret);
  if (groupId === membership().groupId) return;
  await keystore.write(nameOf(groupId), fromByteArray(secret)).catch((error) => Promise.reject(saveFailure(error)));
  await amend(() => ({ groupId, endedElsewhere: false }));
}

export const queueEnding = (): Promise<void> =>
  amend(({ groupId, ending }) => (groupId ? { groupId: undefined, ending: [...ending, groupId] } : {}));

/** For a group that is over, whichever device ended it. The secret goes first, so that none is ever left unnamed. */
export async function forgetGroup(over: string): Promise<void> {
  await keystore.remove(nameOf(over));
  await amend(({ groupId, ending }) => ({
    ending: ending.filter((id) => id !== over),
    ...(groupId === over && { groupId: undefined, endedElsewhere: true }),
  }));
}

export const dismissEnded = (): Promise<void> => amend(() => ({ endedElsewhere: false }));
