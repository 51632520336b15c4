import type { PairingState, SealedSecret } from '@contract/pairing';

export type Side = 'host' | 'joiner';
export type Exchange = Omit<PairingState, 'code' | 'expiresInSec'>;

/** Gives the exchange after a step, or nothing when the step breaks the order and the mailbox must burn. */
export type Step = (exchange: Exchange, side: Side) => Exchange | undefined;

export const opened = (commitment: string): Exchange => ({
  commitment,
  joinerKey: null,
  hostKey: null,
  hostConfirmed: false,
  joinerConfirmed: false,
  secret: null,
});

const unsetOrSame = <T>(held: T | null, sent: T): boolean =>
  held === null || JSON.stringify(held) === JSON.stringify(sent);

export const reveal =
  (key: string): Step =>
  (exchange, side) => {
    const field = `${side}Key` as const;
    const inTurn = side === 'joiner' || exchange.joinerKey !== null;
    return inTurn && unsetOrSame(exchange[field], key) ? { ...exchange, [field]: key } : undefined;
  };

export const confirm: Step = (exchange, side) =>
  exchange.hostKey ? { ...exchange, [`${side}Confirmed`]: true } : undefined;

export const handOver =
  (secret: SealedSecret): Step =>
  (exchange, side) =>
    side === 'host' && exchange.hostConfirmed && exchange.joinerConfirmed && unsetOrSame(exchange.secret, secret)
      ? { ...exchange, secret }
      : undefined;
