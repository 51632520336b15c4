import { pairingMailbox } from '@/api/family';
import { ApiError } from '@/api/http';
import { hostPairing, joinPairing, KEY_BYTES, type Mailbox, type PairingStep } from '@/domain/family';
import { newToken, randomBytes } from '@/services/random';
import { tryCode } from '@/stores/codeLock';
import { deviceId } from '@/stores/device';
import { linkDevice } from './index';
import { membership, readSecret } from './membership';

const POLL_MS = 700;
/** Once a pairing has begun, a step is tried this often before a lost connection ends it. */
const TRIES = 10;

export interface Pairing {
  /** Resolves once the device is linked. After `giveUp` it rejects, unless the secret had already gone across. */
  linked: Promise<void>;
  confirm: () => void;
  giveUp: () => void;
}

const groupSecret = async (): Promise<Uint8Array> => (await readSecret(membership().groupId)) ?? randomBytes(KEY_BYTES);

/** Joins the pairing that has this code, or hosts a new one. */
export function beginPairing(code: string | undefined, show: (step: PairingStep) => void): Pairing {
  let confirmed = false;
  let givenUp = false;
  let wake = (): void => undefined;

  function stopIfGivenUp(): void {
    if (givenUp) throw new Error('The pairing was cancelled.');
  }

  async function wait(): Promise<void> {
    stopIfGivenUp();
    await new Promise<void>((resolve) => {
      wake = resolve;
      setTimeout(resolve, POLL_MS);
    });
    stopIfGivenUp();
  }

  async function patiently<Reply>(call: () => Promise<Reply>): Promise<Reply> {
    for (let tries = 1; ; tries++) {
      stopIfGivenUp();
      try {
        return await call();
      } catch (error) {
        if (tries === TRIES || !(error instanceof ApiError && error.passing)) throw error;
      }
      await wait();
    }
  }

  const plain = pairingMailbox(newToken(), deviceId());
  const mailbox: Mailbox = {
    ...plain,
    join: (typed) => tryCode(() => plain.join(typed)),
    read: () => patiently(plain.read),
    reveal: (publicKey) => patiently(() => plain.reveal(publicKey)),
    confirm: () => patiently(plain.confirm),
    handOver: (secret) => patiently(() => plain.handOver(secret)),
  };
  const ports = { mailbox, random: randomBytes, show, wait, isConfirmed: () => confirmed };
  return {
    linked: (code ? joinPairing(ports, code) : hostPairing(ports, groupSecret)).then(linkDevice),
    confirm() {
      confirmed = true;
      wake();
    },
    giveUp() {
      givenUp = true;
      wake();
    },
  };
}
