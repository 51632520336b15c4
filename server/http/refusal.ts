import type { ErrorBody, ErrorCode } from '@contract/errors';

/** An answer that the server means to give, as opposed to a fault. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(error: ErrorCode, message: string, extra: Omit<ErrorBody, 'error' | 'message'> = {}) {
    super(message);
    this.body = { error, message, ...extra };
  }
}

export const notFound = (noun: string): Refusal =>
  new Refusal('not_found', `This ${noun} was not found. It may have been deleted.`);

const WAIT_REASONS = { code_entry_locked: 'Too many wrong codes.', rate_limited: 'Too many tries.' };
export type WaitCode = keyof typeof WAIT_REASONS;

export function tooOften(code: WaitCode, waitMs: number): Refusal {
  const retryAfterSec = Math.ceil(waitMs / 1000);
  const minutes = Math.ceil(retryAfterSec / 60);
  const wait = minutes === 1 ? 'a minute' : minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
  return new Refusal(code, `${WAIT_REASONS[code]} Try again in ${wait}.`, { retryAfterSec });
}
