import { PAIRING_MINUTES, type JoinPairingBody, type PairingState } from '@contract/pairing';
import { enterCode } from '@server/codes/entry';
import { withFreeCode } from '@server/codes/issue';
import type { Context } from '@server/context';
import { holdCounters } from '@server/counters';
import type { Db, Tables } from '@server/db/tables';
import { Refusal } from '@server/http/refusal';
import { MINUTE } from '@server/limits';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { opened, type Exchange, type Step } from './steps';

type Mailbox = Tables['pairings'];

export interface Party {
  tokenHash: string;
  network: string;
}

const heldBy =
  (tokenHash: string) =>
  (eb: ExpressionBuilder<Tables, 'pairings'>): Expression<SqlBool> =>
    eb.or({ host_hash: tokenHash, joiner_hash: tokenHash });

const exchangeIn = (mailbox: Mailbox): Exchange => JSON.parse(mailbox.body) as Exchange;

function stateOf(mailbox: Mailbox | undefined, now: number): PairingState {
  if (!mailbox || mailbox.expires_at <= now) {
    throw new Refusal('pairing_gone', 'This pairing has ended. Show a new code to try again.');
  }
  return { ...exchangeIn(mailbox), code: mailbox.code, expiresInSec: Math.ceil((mailbox.expires_at - now) / 1000) };
}

const find = (db: Db, tokenHash: string): Promise<Mailbox | undefined> =>
  db.selectFrom('pairings').selectAll().where(heldBy(tokenHash)).executeTakeFirst();

export async function burn(db: Db, tokenHash: string): Promise<undefined> {
  await db.deleteFrom('pairings').where(heldBy(tokenHash)).execute();
}

export async function readMailbox({ db, now }: Context, tokenHash: string): Promise<PairingState> {
  return stateOf(await find(db, tokenHash), now());
}

export async function openMailbox(
  context: Context,
  { tokenHash, network }: Party,
  commitment: string,
): Promise<PairingState> {
  const now = context.now();
  const mailbox = await context.db.transaction().execute(async (trx) => {
    const count = await holdCounters(context, trx, { pairingsByNetwork: network });
    const earlier = await find(trx, tokenHash);
    if (earlier) {
      return earlier.host_hash === tokenHash && exchangeIn(earlier).commitment === commitment
        ? earlier
        : burn(trx, tokenHash);
    }
    await count();
    const columns = {
      host_hash: tokenHash,
      body: JSON.stringify(opened(commitment)),
      expires_at: now + PAIRING_MINUTES * MINUTE,
    };
    return withFreeCode((code) =>
      trx
        .insertInto('pairings')
        .values({ code, ...columns })
        .onConflict((conflict) => conflict.column('code').doNothing())
        .returningAll()
        .executeTakeFirst(),
    );
  });
  return stateOf(mailbox, now);
}

export async function joinMailbox(
  context: Context,
  { tokenHash, network }: Party,
  body: JoinPairingBody,
): Promise<PairingState> {
  const now = context.now();
  const mailbox = await enterCode(context, { deviceId: body.deviceId, network }, async (trx) => {
    const earlier = await find(trx, tokenHash);
    if (earlier)
      return earlier.joiner_hash === tokenHash && earlier.code === body.code ? earlier : burn(trx, tokenHash);
    return trx
      .updateTable('pairings')
      .set({ joiner_hash: tokenHash })
      .where('code', '=', body.code)
      .where('joiner_hash', 'is', null)
      .where('expires_at', '>', now)
      .returningAll()
      .executeTakeFirst();
  });
  return stateOf(mailbox, now);
}

export async function takeStep({ db, now }: Context, tokenHash: string, step: Step): Promise<PairingState> {
  const mailbox = await db.transaction().execute(async (trx) => {
    // Locked by an update that changes nothing, since both sides may confirm at the same moment.
    const held = await trx
      .updateTable('pairings')
      .set((eb) => ({ body: eb.ref('body') }))
      .where(heldBy(tokenHash))
      .returningAll()
      .executeTakeFirst();
    if (!held) return undefined;
    const next = step(exchangeIn(held), held.host_hash === tokenHash ? 'host' : 'joiner');
    if (!next) return burn(trx, tokenHash);
    return trx
      .updateTable('pairings')
      .set({ body: JSON.stringify(next) })
      .where('code', '=', held.code)
      .returningAll()
      .executeTakeFirst();
  });
  return stateOf(mailbox, now());
}
