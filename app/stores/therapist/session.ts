import { z } from 'zod';
import { idSchema } from '@contract/ids';
import { deleteOwnAccount, postSignOut, verifySignInCode } from '@/api/auth';
import { keystore } from '@/services/keystore';
import { removeClips } from '@/stores/clips';
import { createSlot } from '@/stores/records/slot';
import { forgetBesideDrafts } from '@/stores/typedWords/therapistDrafts';
import { callAs } from './account';
import { pathsOnDevice } from './clipStore';
import { createDesk, currentDesk, useDesk, type Desk } from './desk';
import { chosenLanguage } from './language';
import { loadShelves, removeShelves } from './shelves';

export const signedIn = createSlot('therapist-session', z.object({ id: idSchema, email: z.string() }));

const tokenName = (id: string): string => `therapist-token.${id}`;

// One desk for each account for as long as the app runs, so that signing in again never starts a second sender.
const desks = new Map<string, Desk>();

async function loadDesk(id: string): Promise<Desk> {
  const known = desks.get(id);
  if (known) return known;
  const desk = createDesk(id);
  await Promise.all([desk.queue.load(), loadShelves(desk)]);
  desk.lastOrder = desk.queue.all().reduce((last, { order }) => Math.max(last, order), 0);
  if (!desks.has(id)) desks.set(id, desk);
  return loadDesk(id);
}

function open(desk: Desk, token: string): void {
  desk.access.setState({ token, expired: false });
  useDesk.setState(desk, true);
}

/** Opens the account that was signed in when the app last ran, from the device alone. */
export async function resumeSession(): Promise<void> {
  await Promise.all([signedIn.load(), chosenLanguage.load()]);
  const id = signedIn.get()?.id;
  if (!id || useDesk.getState()) return;
  const [token, desk] = await Promise.all([keystore.read(tokenName(id)), loadDesk(id)]);
  if (token) open(desk, token);
}

/** How many changes the server does not have yet. */
export const unsentCount = (desk = currentDesk()): number => desk.queue.all().filter(({ sent }) => !sent).length;

/** Unsent work stays on the device for this account's next sign-in. Without any, nothing of the account stays. */
async function close(desk: Desk, { accountGone = false } = {}): Promise<void> {
  await signedIn.clear();
  await desk.onDisk(async () => {
    desk.access.setState({ token: undefined, expired: false });
    clearTimeout(desk.gathering);
    useDesk.setState(undefined, true);
    await keystore.remove(tokenName(desk.id));
    if (unsentCount(desk) > 0 && !accountGone) return;
    await removeShelves(desk);
    await desk.queue.remove([...desk.queue.use.getState().keys()]);
    await removeClips(pathsOnDevice(desk));
    await forgetBesideDrafts(desk.id);
  });
}

export async function signOut(): Promise<void> {
  const desk = currentDesk();
  const { token } = desk.access.getState();
  await close(desk);
  // Offline, the token is forgotten here and lapses on the server by itself.
  if (token) void postSignOut(token).catch(() => undefined);
}

export async function signIn(email: string, code: string): Promise<void> {
  const { token, therapist } = await verifySignInCode(email, code);
  const [before, desk] = [useDesk.getState(), await loadDesk(therapist.id)];
  if (before && before !== desk) await signOut();
  await keystore.write(tokenName(therapist.id), token);
  await signedIn.set(therapist);
  open(desk, token);
  void desk.loop.kick();
}

export async function deleteAccount(): Promise<void> {
  const desk = currentDesk();
  await callAs(desk, deleteOwnAccount);
  await close(desk, { accountGone: true });
}
