import { putClip } from '@/api/audio';
import { deleteChildAt, putAssignment, putChild } from '@/api/children';
import { ApiError, hasCode } from '@/api/http';
import { deleteWordAt, putWord } from '@/api/library';
import { deleteListAt, putList } from '@/api/lists';
import { clipsNamedBy, nextToSend, type Entry, type Write } from '@/domain/therapist/writes';
import { readClip } from '@/stores/clips';
import { callAs, canCall, type Account } from './account';
import { isOnDevice, libraryPath } from './clipStore';
import { callForChild } from './shelves';

const CLIP_LOST = 'Its recording is missing from this device and from the server. Record the word again.';

function request(account: Account, write: Write): Promise<unknown> {
  switch (write.type) {
    case 'child':
      return callForChild(account, (token) => putChild(token, write.child));
    case 'assignment':
      return callForChild(account, (token) => putAssignment(token, write.childId, write.listId));
    case 'childGone':
      return callAs(account, (token) => deleteChildAt(token, write.id));
    case 'word':
      return callAs(account, (token) => putWord(token, write.word));
    case 'wordGone':
      return callAs(account, (token) => deleteWordAt(token, write.id));
    case 'list':
      return callAs(account, (token) => putList(token, write.list));
    case 'listGone':
      return callAs(account, (token) => deleteListAt(token, write.id));
  }
}

async function upload(account: Account, audioIds: string[]): Promise<void> {
  for (const id of new Set(audioIds)) {
    if (!isOnDevice(account, id)) continue;
    const wav = await readClip(libraryPath(account, id));
    await callAs(account, (token) => putClip(token, id, wav));
    account.uploaded.add(id);
  }
}

async function deliver(account: Account, write: Write, isOnServer: (audioId: string) => boolean): Promise<void> {
  await upload(
    account,
    clipsNamedBy(write).filter((id) => !account.uploaded.has(id) && !isOnServer(id)),
  );
  try {
    await request(account, write);
  } catch (error) {
    if (!hasCode(error, 'audio_missing')) throw error;
    const missing = clipsNamedBy(write).filter((id) => error.body?.audioFileIds?.includes(id));
    if (!missing.every((id) => isOnDevice(account, id)))
      throw new ApiError({ error: 'audio_missing', message: CLIP_LOST });
    await upload(account, missing);
    await request(account, write);
  }
}

/** Sends what is waiting, one write at a time. It throws when the rest should be tried again later. */
export async function sendQueue(account: Account, isOnServer: (audioId: string) => boolean): Promise<void> {
  const { queue } = account;
  // The therapist may have changed the same thing again while its request was on the way.
  const settle = (entry: Entry, outcome: Partial<Entry>): Promise<void> =>
    queue.change((entries) => (entries.get(entry.id) === entry ? { save: [{ ...entry, ...outcome }] } : {}));

  for (let entry; canCall(account) && (entry = nextToSend(queue.use.getState()));) {
    try {
      await deliver(account, entry.write, isOnServer);
      await settle(entry, { sent: true });
    } catch (error) {
      if (hasCode(error, 'unauthorised')) continue;
      if (!(error instanceof ApiError) || error.passing) throw error;
      await settle(entry, { refusal: error.body });
    }
  }
}
