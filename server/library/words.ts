import { MAX_LIBRARY_WORDS, type LibraryWord } from '@contract/library';
import { libraryKey } from '@contract/sounds';
import { claimClips } from '@server/audio/clips';
import { ownOrNew, type Account } from '@server/auth/account';
import { Refusal } from '@server/http/refusal';
import { removeFromDrafts } from '@server/lists/lists';

async function checkRoom({ trx, therapistId }: Account): Promise<void> {
  const { words } = await trx
    .selectFrom('library_words')
    .select(({ fn }) => fn.countAll<number>().as('words'))
    .where('therapist_id', '=', therapistId)
    .executeTakeFirstOrThrow();
  if (words >= MAX_LIBRARY_WORDS) {
    throw new Refusal('limit_reached', `A library can hold up to ${MAX_LIBRARY_WORDS} words. Delete some first.`);
  }
}

export async function saveWord(account: Account, sent: LibraryWord): Promise<LibraryWord> {
  const { trx, therapistId } = account;
  const key = libraryKey(sent.language, sent.text);
  const words = trx.selectFrom('library_words').select(['id', 'therapist_id', 'clip_id']);
  const sameId = ownOrNew(account, 'word', await words.where('id', '=', sent.id).executeTakeFirst());
  const sameWord = await words.where('therapist_id', '=', therapistId).where('word_key', '=', key).executeTakeFirst();
  if (!sameId && !sameWord) await checkRoom(account);
  if (sent.audioFileId) await claimClips(account, [sent.audioFileId]);

  // A correction from a device that has not yet seen the recording must not erase it.
  const word = { ...sent, audioFileId: sent.audioFileId ?? sameWord?.clip_id ?? null };
  await trx
    .deleteFrom('library_words')
    .where('id', 'in', [sent.id, sameWord?.id ?? sent.id])
    .execute();
  await trx
    .insertInto('library_words')
    .values({
      id: word.id,
      therapist_id: therapistId,
      word_key: key,
      clip_id: word.audioFileId,
      body: JSON.stringify(word),
    })
    .execute();
  return word;
}

export async function deleteWord(account: Account, id: string): Promise<void> {
  const deleted = await account.trx
    .deleteFrom('library_words')
    .where('id', '=', id)
    .where('therapist_id', '=', account.therapistId)
    .returning('word_key')
    .executeTakeFirst();
  if (deleted) await removeFromDrafts(account, deleted.word_key);
}
