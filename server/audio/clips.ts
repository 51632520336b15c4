import { MAX_CLIP_SECONDS, type ClipInfo } from '@contract/audio';
import { CLIP_SAMPLE_RATE, readWav, writeWav, type Wav } from '@contract/wav';
import { ownOrNew, type Account } from '@server/auth/account';
import { notFound, Refusal } from '@server/http/refusal';
import { DAY, QUOTAS } from '@server/limits';
import { hash } from 'node:crypto';

/** Long enough for a device that was offline all summer to send the writes that name a clip. */
const UNUSED_CLIP_MS = 90 * DAY;

function readUpload(upload: Uint8Array): Wav {
  try {
    return readWav(upload);
  } catch (error) {
    throw new Refusal('bad_audio', (error as Error).message);
  }
}

/** Checks an upload and rewrites it with the plain header, so that nothing but sound is stored or passed on. */
export function plainClip(upload: Uint8Array): Buffer {
  const { samples, sampleRate } = readUpload(upload);
  if (samples.length === 0) throw new Refusal('bad_audio', 'The recording is empty.');
  if (samples.length > MAX_CLIP_SECONDS * sampleRate) {
    throw new Refusal('bad_audio', `A recording can last up to ${MAX_CLIP_SECONDS} seconds.`);
  }
  if (sampleRate !== CLIP_SAMPLE_RATE) {
    throw new Refusal('bad_audio', `A recording must be ${CLIP_SAMPLE_RATE} Hz, but this is ${sampleRate} Hz.`);
  }
  return Buffer.from(writeWav(samples, sampleRate).buffer);
}

async function checkRoom({ trx, therapistId }: Account, bytes: number): Promise<void> {
  const used = await trx
    .selectFrom('clips')
    .select(({ fn }) => [fn.countAll<number>().as('clips'), fn.sum<number | null>('bytes').as('bytes')])
    .where('therapist_id', '=', therapistId)
    .executeTakeFirstOrThrow();
  if (used.clips >= QUOTAS.clips || (used.bytes ?? 0) + bytes > QUOTAS.clipBytes) {
    throw new Refusal('limit_reached', 'This account has no room for more recordings.');
  }
}

export async function saveClip(account: Account, id: string, wav: Buffer): Promise<ClipInfo> {
  const { trx, therapistId } = account;
  const info = { id, sha256: hash('sha256', wav), bytes: wav.length };
  const stored = ownOrNew(
    account,
    'recording',
    await trx.selectFrom('clips').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  if (stored) {
    if (stored.sha256 !== info.sha256) throw new Refusal('audio_differs', 'Another recording already has this id.');
    await claimClips(account, [id]);
    return info;
  }
  await checkRoom(account, info.bytes);
  await trx
    .insertInto('clips')
    .values({ ...info, therapist_id: therapistId })
    .execute();
  await trx.insertInto('clip_data').values({ clip_id: id, wav }).execute();
  return info;
}

/** Every write that names clips calls this first. It checks their owner and takes them off the way to removal. */
export async function claimClips({ trx, therapistId }: Account, ids: string[]): Promise<Map<string, ClipInfo>> {
  const found = await trx
    .updateTable('clips')
    .set({ unused_since: null })
    .where('id', 'in', ids)
    .returning(['id', 'therapist_id', 'sha256', 'bytes'])
    .execute();
  // Checked here and not in the query, where it would draw SQLite to scan all of the account's clips.
  if (found.some((clip) => clip.therapist_id !== therapistId)) throw notFound('recording');
  const clips = new Map(found.map((clip) => [clip.id, clip]));
  const audioFileIds = [...new Set(ids)].filter((id) => !clips.has(id));
  if (audioFileIds.length > 0) {
    throw new Refusal('audio_missing', 'A recording has not reached the server yet.', { audioFileIds });
  }
  return clips;
}

export async function sweepClips({ trx, therapistId }: Account, now: number): Promise<void> {
  await trx
    .updateTable('clips')
    .set({ unused_since: now })
    .where('therapist_id', '=', therapistId)
    .where('unused_since', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('library_words').select('clip_id').whereRef('clip_id', '=', 'clips.id'))),
    )
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('list_clips').select('clip_id').whereRef('clip_id', '=', 'clips.id'))),
    )
    .execute();
  await trx
    .deleteFrom('clips')
    .where('therapist_id', '=', therapistId)
    .where('unused_since', '<=', now - UNUSED_CLIP_MS)
    .execute();
}
