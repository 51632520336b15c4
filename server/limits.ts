import { CODE_LOCK } from '@contract/codes';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MEGABYTE = 1024 * 1024;

export const QUOTAS = {
  clips: 30_000,
  clipBytes: 2048 * MEGABYTE,
  lists: 10_000,
  listBytes: 16 * MEGABYTE,
  liveListCodes: 500,
  children: 1000,
  listsForAChild: 500,
  linksForAChild: 50,
  linksForAList: 500,
} as const;

export const JSON_BODY_BYTES = 256 * 1024;
/** Commas and opening brackets in one body. Parsing and checking cost memory for each value, not for each byte. */
export const JSON_BODY_VALUES = 16_000;
export const REQUESTS_A_MINUTE = 6000;

/** At most `max` hits in any `windowMs`. With `locks`, reaching it blocks for one whole window more. */
export interface Rate {
  max: number;
  windowMs: number;
  locks?: boolean;
}

export const RATES = {
  wrongCodesByDevice: { max: CODE_LOCK.wrongEntries, windowMs: CODE_LOCK.minutes * MINUTE, locks: true },
  wrongCodesByNetwork: { max: 50, windowMs: CODE_LOCK.minutes * MINUTE, locks: true },
  wrongCodesByNetworkDaily: { max: 300, windowMs: DAY },
  mailsByEmail: { max: 5, windowMs: 15 * MINUTE },
  mailsByEmailDaily: { max: 20, windowMs: DAY },
  mailsByNetwork: { max: 60, windowMs: HOUR },
  wrongSignInsByNetwork: { max: 50, windowMs: 10 * MINUTE },
  pairingsByNetwork: { max: 60, windowMs: 10 * MINUTE },
  groupsByNetwork: { max: 50, windowMs: DAY },
} satisfies Record<string, Rate>;
