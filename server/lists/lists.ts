import type { ReceivedList } from '@contract/link';
import type { DraftList, PublishedList, TherapistList } from '@contract/lists';
import { libraryKey } from '@contract/sounds';
import { claimClips } from '@server/audio/clips';
import { ownOrNew, type Account } from '@server/auth/account';
import { notFound, Refusal } from '@server/http/refusal';
import { QUOTAS } from '@server/limits';

function stored(list: TherapistList): { body: string; size: number } {
  const body = JSON.stringify(list);
  return { body, size: Buffer.byteLength(body) };
}

const contents = ({ title, language, target, status, words }: TherapistList): string =>
  JSON.stringify([title, language, target, status, words]);

async function checkRoom({ trx, therapistId }: Account, added: { lists: number; size: number }): Promise<void> {
  const used = await trx
    .selectFrom('lists')
    .select(({ fn }) => [fn.countAll<number>().as('lists'), fn.sum<number | null>('size').as('size')])
    .where('therapist_id', '=', therapistId)
    .executeTakeFirstOrThrow();
  if (used.lists + added.lists > QUOTAS.lists || (used.size ?? 0) + added.size > QUOTAS.listBytes) {
    throw new Refusal('limit_reached', 'This account has no room for more lists. Delete some old lists and children.');
  }
}

async function freeze(account: Account, list: PublishedList): Promise<void> {
  const clips = await claimClips(
    account,
    list.words.map((word) => word.audioFileId),
  );
  const words: ReceivedList['words'] = list.words.flatMap((word) => {
    const clip = clips.get(word.audioFileId);
    return clip ? { ...word, sha256: clip.sha256, bytes: clip.bytes } : [];
  });
  const { trx } = account;
  await trx
    .updateTable('lists')
    .set({ received_words: JSON.stringify(words) })
    .where('id', '=', list.id)
    .execute();
  await trx
    .insertInto('list_clips')
    .values([...clips.keys()].map((clip_id) => ({ list_id: list.id, clip_id })))
    .execute();
}

export async function saveList(account: Account, list: TherapistList): Promise<TherapistList> {
  const { trx, therapistId } = account;
  const before = ownOrNew(
    account,
    'list',
    await trx.selectFrom('lists').selectAll().where('id', '=', list.id).executeTakeFirst(),
  );
  if (before && before.status !== 'draft') {
    const frozen = JSON.parse(before.body) as PublishedList;
    if (contents(frozen) === contents(list)) return frozen;
    throw new Refusal('list_published', `“${frozen.title}” is already published. Save these changes as a new list.`);
  }
  const columns = { status: list.status, title: list.title, updated_at: list.updatedAt, ...stored(list) };
  await checkRoom(account, { lists: before ? 0 : 1, size: columns.size - (before?.size ?? 0) });
  if (before) await trx.updateTable('lists').set(columns).where('id', '=', list.id).execute();
  else
    await trx
      .insertInto('lists')
      .values({ id: list.id, therapist_id: therapistId, ...columns })
      .execute();
  if (list.status === 'published') await freeze(account, list);
  return list;
}

export async function deleteList({ trx, therapistId }: Account, id: string): Promise<void> {
  const list = await trx.selectFrom('lists').select(['status', 'therapist_id']).where('id', '=', id).executeTakeFirst();
  if (list?.therapist_id !== therapistId) return;
  await trx.deleteFrom('codes').where('list_id', '=', id).execute();
  if (list.status === 'draft') await trx.deleteFrom('lists').where('id', '=', id).execute();
  else await trx.updateTable('lists').set({ status: 'withdrawn' }).where('id', '=', id).execute();
}

export async function requirePublished(account: Account, id: string): Promise<void> {
  const row = await account.trx
    .selectFrom('lists')
    .select(['status', 'therapist_id'])
    .where('id', '=', id)
    .executeTakeFirst();
  const status = ownOrNew(account, 'list', row)?.status;
  if (status === 'draft') throw new Refusal('list_not_published', 'Publish this list before handing it over.');
  if (status !== 'published') throw notFound('list');
}

export async function removeFromDrafts({ trx, therapistId }: Account, key: string): Promise<void> {
  const drafts = await trx
    .selectFrom('lists')
    .select('body')
    .where('therapist_id', '=', therapistId)
    .where('status', '=', 'draft')
    .execute();
  for (const { body } of drafts) {
    const draft = JSON.parse(body) as DraftList;
    const words = draft.words.filter((word) => libraryKey(draft.language, word.text) !== key);
    if (words.length === draft.words.length) continue;
    await trx
      .updateTable('lists')
      .set(stored({ ...draft, words }))
      .where('id', '=', draft.id)
      .execute();
  }
}

/** Removes the withdrawn lists that no family can reach any more. */
export async function sweepLists({ trx, therapistId }: Account): Promise<void> {
  await trx
    .deleteFrom('lists')
    .where('therapist_id', '=', therapistId)
    .where('status', '=', 'withdrawn')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('assignments').select('list_id').whereRef('list_id', '=', 'lists.id'))),
    )
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('links').select('list_id').whereRef('list_id', '=', 'lists.id'))),
    )
    .execute();
}
