import { CODE_ALPHABET, CODE_LENGTH, LIST_CODE_DAYS } from '@contract/codes';
import type { ListCodeReply } from '@contract/lists';
import type { Account } from '@server/auth/account';
import type { Tables } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';
import { DAY, HOUR, QUOTAS } from '@server/limits';
import { randomText } from '@server/secrets';

const DRAWS = 20;

/** Draws codes until `insert`, which returns nothing for a code that is taken, has stored one. */
export async function withFreeCode<Row>(insert: (code: string) => Promise<Row | undefined>): Promise<Row> {
  for (let draw = 0; draw < DRAWS; draw++) {
    const row = await insert(randomText(CODE_ALPHABET, CODE_LENGTH));
    if (row) return row;
  }
  throw new Error('No free code was found.');
}

function insertCode({ trx, therapistId }: Account, opens: Partial<Tables['codes']>): Promise<{ code: string }> {
  return withFreeCode((code) =>
    trx
      .insertInto('codes')
      .values({ ...opens, code, therapist_id: therapistId })
      .onConflict((conflict) => conflict.column('code').doNothing())
      .returning('code')
      .executeTakeFirst(),
  );
}

/** Revokes the child's code, if there is one, and makes another. */
export async function issueChildCode(account: Account, childId: string): Promise<void> {
  await account.trx.deleteFrom('codes').where('child_id', '=', childId).execute();
  await insertCode(account, { child_id: childId });
}

export async function issueListCode(account: Account, listId: string, now: number): Promise<ListCodeReply> {
  const expiry = now + LIST_CODE_DAYS * DAY;
  const live = await account.trx
    .selectFrom('codes')
    .select(['code', 'list_id', 'expires_at'])
    .where('therapist_id', '=', account.therapistId)
    .where('expires_at', '>', now)
    .$narrowType<{ expires_at: number }>()
    .execute();
  // Every live code is one more that a guess can hit, so a retry or a second look makes no new one.
  const recent = live.find((code) => code.list_id === listId && code.expires_at > expiry - HOUR);
  if (recent) return { code: recent.code, expiresAt: new Date(recent.expires_at).toISOString() };
  if (live.length >= QUOTAS.liveListCodes) {
    throw new Refusal('limit_reached', `Up to ${QUOTAS.liveListCodes} list codes can be in use at once.`);
  }
  const { code } = await insertCode(account, { list_id: listId, expires_at: expiry });
  return { code, expiresAt: new Date(expiry).toISOString() };
}
