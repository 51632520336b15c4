import type { Context } from '@server/context';
import type { Db } from '@server/db/tables';
import { bearerOf } from '@server/http/caller';
import { Refusal } from '@server/http/refusal';
import { DAY } from '@server/limits';
import { hashToken, randomToken } from '@server/secrets';
import type { FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by the `therapistsOnly` hook. */
    therapistId: string;
  }
}

/** Tells a therapist's token from a family's, so that each is told in its own terms when it no longer works. */
const PREFIX = 'therapist-';
const IDLE_MS = 180 * DAY;

export const isSessionToken = (token: string): boolean => token.startsWith(PREFIX);

export const signedOut = (): Refusal => new Refusal('unauthorised', 'Please sign in again.');

export async function startSession(trx: Db, therapistId: string, now: number): Promise<string> {
  const token = PREFIX + randomToken();
  await trx
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), therapist_id: therapistId, expires_at: now + IDLE_MS })
    .execute();
  return token;
}

export async function therapistOf({ db, now }: Context, request: FastifyRequest): Promise<string> {
  const tokenHash = hashToken(bearerOf(request));
  const session = await db.selectFrom('sessions').selectAll().where('token_hash', '=', tokenHash).executeTakeFirst();
  if (!session || session.expires_at <= now()) throw signedOut();
  const renewed = now() + IDLE_MS;
  if (session.expires_at < renewed - DAY) {
    await db.updateTable('sessions').set({ expires_at: renewed }).where('token_hash', '=', tokenHash).execute();
  }
  return session.therapist_id;
}

/** An `onRequest` hook, so that a stranger is refused before the body is read. */
export function therapistsOnly(context: Context): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    request.therapistId = await therapistOf(context, request);
  };
}
