import type { LinkBody } from '@contract/link';
import { lockAccount } from '@server/auth/account';
import type { Db, Tables } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';
import { QUOTAS } from '@server/limits';
import { hashToken } from '@server/secrets';

async function checkRoom(trx: Db, { child_id, list_id }: Tables['codes']): Promise<void> {
  const { links } = await trx
    .selectFrom('links')
    .select(({ fn }) => fn.countAll<number>().as('links'))
    .where(child_id ? 'child_id' : 'list_id', '=', child_id ?? list_id)
    .executeTakeFirstOrThrow();
  if (links >= (child_id ? QUOTAS.linksForAChild : QUOTAS.linksForAList)) {
    throw new Refusal('limit_reached', 'This code has been used on too many devices. Please tell your therapist.');
  }
}

/** Makes the device's token a link, and says whether it is one. A retry works even once the code has been replaced. */
export async function redeemCode(trx: Db, { code, token }: LinkBody, now: number): Promise<boolean> {
  const live = ({ expires_at }: { expires_at: number | null }): boolean => expires_at === null || expires_at > now;
  const findCode = trx.selectFrom('codes').selectAll().where('code', '=', code);
  const owner = (await findCode.executeTakeFirst())?.therapist_id;
  // The code is read again under the lock, or a link could slip in behind the therapist's unlink.
  if (owner) await lockAccount(trx, owner);

  const tokenHash = hashToken(token);
  const earlier = await trx.selectFrom('links').selectAll().where('token_hash', '=', tokenHash).executeTakeFirst();
  if (earlier && earlier.code !== code) throw new Refusal('bad_request', 'This token was used with another code.');
  if (earlier) return live(earlier);

  const found = await findCode.executeTakeFirst();
  if (!found || !live(found)) return false;
  await checkRoom(trx, found);
  const { child_id, list_id, expires_at } = found;
  await trx
    .insertInto('links')
    .values({ token_hash: tokenHash, code, child_id, list_id, expires_at, created_at: now })
    .execute();
  return true;
}
