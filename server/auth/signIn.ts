import { SIGN_IN_CODE, type VerifyBody, type VerifyReply } from '@contract/auth';
import type { Context } from '@server/context';
import { countHit, holdCounters } from '@server/counters';
import type { Db } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';
import { MINUTE } from '@server/limits';
import { randomText } from '@server/secrets';
import { randomUUID } from 'node:crypto';
import { startSession } from './sessions';

/** Never looks at the accounts, so known and unknown addresses cannot be told apart. */
export async function sendSignInCode(context: Context, email: string, network: string): Promise<void> {
  const code = randomText('0123456789', SIGN_IN_CODE.digits);
  const fresh = {
    code_hash: context.keyedHash(`${email} ${code}`),
    tries: 0,
    expires_at: context.now() + SIGN_IN_CODE.minutes * MINUTE,
  };
  await context.db.transaction().execute(async (trx) => {
    await countHit(context, trx, { mailsByNetwork: network, mailsByEmail: email, mailsByEmailDaily: email });
    await trx
      .insertInto('sign_in_codes')
      .values({ email_hash: context.keyedHash(email), ...fresh })
      .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(fresh))
      .execute();
  });
  try {
    await context.mailer.sendCode(email, code);
  } catch (error) {
    // A mail server's own words often quote the recipient.
    context.log(`Sending a sign-in code failed: ${String(error).replace(/\S+@\S+/g, '(address)')}`);
    throw new Refusal('mail_failed', 'The e-mail could not be sent. Check the address, or try again in a moment.');
  }
}

async function useCode(context: Context, trx: Db, { email, code }: VerifyBody): Promise<boolean> {
  const emailHash = context.keyedHash(email);
  const sent = await trx
    .updateTable('sign_in_codes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email_hash', '=', emailHash)
    .where('tries', '<', SIGN_IN_CODE.tries)
    .where('expires_at', '>', context.now())
    .returning('code_hash')
    .executeTakeFirst();
  if (sent?.code_hash !== context.keyedHash(`${email} ${code}`)) return false;
  await trx.deleteFrom('sign_in_codes').where('email_hash', '=', emailHash).execute();
  return true;
}

export async function signIn(context: Context, body: VerifyBody, network: string): Promise<VerifyReply> {
  const reply = await context.db.transaction().execute(async (trx) => {
    const countWrong = await holdCounters(context, trx, { wrongSignInsByNetwork: network });
    if (!(await useCode(context, trx, body))) return countWrong();
    const therapist = await trx
      .insertInto('therapists')
      .values({ id: randomUUID(), email: body.email, created_at: context.now() })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email: body.email }))
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow();
    return { token: await startSession(trx, therapist.id, context.now()), therapist };
  });
  // Thrown after the commit, which must keep the count of tries.
  if (!reply)
    throw new Refusal('sign_in_code_invalid', 'That code is wrong or has expired. Check it, or ask for a new one.');
  return reply;
}
