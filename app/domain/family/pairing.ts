// Two devices agree on a key through a server that may lie. The host commits to its key, the joiner shows its own only
// once it holds that commitment, and the host then reveals. Neither side can be made to choose last, so somebody in
// the middle gets one guess in a million at making both screens show the same digits.
import { fromByteArray, toByteArray } from 'base64-js';
import { scalarMult } from 'tweetnacl';
import type { PairingState, SealedSecret } from '@contract/pairing';
import { closeBox, openBox } from './box';
import { derive, KEY_BYTES, type Random } from './keys';

/** One side's view of the server's mailbox. */
export interface Mailbox {
  open: (commitment: string) => Promise<PairingState>;
  join: (code: string) => Promise<PairingState>;
  read: () => Promise<PairingState>;
  reveal: (publicKey: string) => Promise<PairingState>;
  confirm: () => Promise<PairingState>;
  handOver: (secret: SealedSecret) => Promise<PairingState>;
  burn: () => Promise<void>;
}

export type PairingStep =
  { at: 'code'; code: string; expiresInSec: number } | { at: 'joined' } | { at: 'digits'; digits: string };

export interface PairingPorts {
  mailbox: Mailbox;
  random: Random;
  show: (step: PairingStep) => void;
  /** Whether the person here has said that the digits match. The server's word for that is never taken. */
  isConfirmed: () => boolean;
  /** Waits before the next look in the mailbox. It rejects once the person has given up. */
  wait: () => Promise<void>;
}

const unsafe = (): Error =>
  new Error('The devices could not check each other, so they were not linked. Show a new code to try again.');

const commitmentTo = (publicKey: Uint8Array): string => fromByteArray(derive('pairing commitment', publicKey));

function readKey(base64: string): Uint8Array {
  const key = base64.length % 4 === 0 && toByteArray(base64);
  if (!key || key.length !== KEY_BYTES) throw unsafe();
  return key;
}

function newKeyPair(random: Random): { privateKey: Uint8Array; publicKey: Uint8Array } {
  const privateKey = random(KEY_BYTES);
  return { privateKey, publicKey: scalarMult.base(privateKey) };
}

interface Exchange {
  code: string;
  hostKey: Uint8Array;
  joinerKey: Uint8Array;
  shared: Uint8Array;
}

async function until<Found>(
  { mailbox, wait }: PairingPorts,
  find: (state: PairingState) => Found | null | false,
): Promise<Found> {
  for (;;) {
    await wait();
    const found = find(await mailbox.read());
    if (found) return found;
  }
}

/** Shows the digits, and gives the key that they vouch for once the person here has confirmed them. */
async function agreeOnKey(ports: PairingPorts, { code, hostKey, joinerKey, shared }: Exchange): Promise<Uint8Array> {
  // tweetnacl gives zeros for a key of low order, and anybody could work those out.
  if (shared.every((byte) => byte === 0)) throw unsafe();
  const whole = derive(`pairing ${code}`, hostKey, joinerKey, shared);
  const number = derive('pairing digits', whole)
    .subarray(0, 6)
    .reduce((sum, byte) => sum * 256 + byte, 0);
  ports.show({ at: 'digits', digits: String(number % 1_000_000).padStart(6, '0') });
  await until(ports, ports.isConfirmed);
  await ports.mailbox.confirm();
  return derive('pairing key', whole);
}

async function burnOnFailure({ mailbox }: PairingPorts, exchange: () => Promise<Uint8Array>): Promise<Uint8Array> {
  try {
    return await exchange();
  } catch (error) {
    // If this is lost too, the private key goes with this call and the mailbox runs out by itself.
    void mailbox.burn().catch(() => undefined);
    throw error;
  }
}

/** Resolves with the group's secret once it has been handed over. `groupSecret` is asked only after both confirm. */
export const hostPairing = (ports: PairingPorts, groupSecret: () => Promise<Uint8Array>): Promise<Uint8Array> =>
  burnOnFailure(ports, async () => {
    const { mailbox, random, show } = ports;
    const { privateKey, publicKey: hostKey } = newKeyPair(random);
    const { code, expiresInSec } = await mailbox.open(commitmentTo(hostKey));
    show({ at: 'code', code, expiresInSec });
    const joinerKey = readKey(await until(ports, (state) => state.joinerKey));
    await mailbox.reveal(fromByteArray(hostKey));
    const key = await agreeOnKey(ports, { code, hostKey, joinerKey, shared: scalarMult(privateKey, joinerKey) });
    await until(ports, (state) => state.joinerConfirmed);
    const secret = await groupSecret();
    await mailbox.handOver(closeBox(secret, key, random));
    return secret;
  });

/** Resolves with the group's secret. */
export const joinPairing = (ports: PairingPorts, code: string): Promise<Uint8Array> =>
  burnOnFailure(ports, async () => {
    const { mailbox, random, show } = ports;
    const { commitment } = await mailbox.join(code);
    show({ at: 'joined' });
    const { privateKey, publicKey: joinerKey } = newKeyPair(random);
    await mailbox.reveal(fromByteArray(joinerKey));
    const hostKey = readKey(await until(ports, (state) => state.hostKey));
    if (commitmentTo(hostKey) !== commitment) throw unsafe();
    const key = await agreeOnKey(ports, { code, hostKey, joinerKey, shared: scalarMult(privateKey, hostKey) });
    const secret = openBox(await until(ports, (state) => state.secret), key);
    if (secret?.length !== KEY_BYTES) throw unsafe();
    return secret;
  });
