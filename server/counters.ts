import type { Context } from './context';
import type { Db } from './db/tables';
import { tooOften, type WaitCode } from './http/refusal';
import { RATES, type Rate } from './limits';

/** For each rate that applies, whom it is counted against. */
type Subjects = Partial<Record<keyof typeof RATES, string>>;

/**
 * Refuses if any rate is used up, and otherwise returns a function that counts one hit against all of them.
 * The counters stay locked until `trx` ends, so parallel requests cannot slip past a limit together.
 */
export async function holdCounters(
  context: Context,
  trx: Db,
  subjects: Subjects,
  refusal: WaitCode = 'rate_limited',
): Promise<() => Promise<void>> {
  const now = context.now();
  const held: { rate: Rate; key: string; hits: string; blocked_until: number }[] = [];
  for (const [name, subject] of Object.entries(subjects)) {
    const key = context.keyedHash(`${name} ${subject}`);
    const row = await trx
      .insertInto('counters')
      .values({ key, hits: '[]', blocked_until: 0, expires_at: now })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
      .returning(['key', 'hits', 'blocked_until'])
      .executeTakeFirstOrThrow();
    held.push({ ...row, rate: RATES[name as keyof Subjects] });
  }
  const waitMs = Math.max(...held.map((counter) => counter.blocked_until)) - now;
  if (waitMs > 0) throw tooOften(refusal, waitMs);

  return async () => {
    for (const { rate, key, hits } of held) {
      const recent = [...(JSON.parse(hits) as number[]).filter((time) => time > now - rate.windowMs), now];
      const blockedFrom = rate.locks ? now : Math.min(...recent);
      await trx
        .updateTable('counters')
        .set({
          hits: JSON.stringify(recent),
          blocked_until: recent.length >= rate.max ? blockedFrom + rate.windowMs : 0,
          expires_at: now + rate.windowMs,
        })
        .where('key', '=', key)
        .execute();
    }
  };
}

export async function countHit(context: Context, trx: Db, subjects: Subjects): Promise<void> {
  const count = await holdCounters(context, trx, subjects);
  await count();
}
