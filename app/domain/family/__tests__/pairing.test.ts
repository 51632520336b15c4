import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import nacl from 'tweetnacl';
import { pairingMailbox } from '@/api/family';
import { hostPairing, joinPairing } from '..';
import { startAppServer } from './server';

let server;

// As on Hermes.
nacl.setPRNG(() => {
  throw new Error('no PRNG');
});

beforeEach(async () => (server = await startAppServer()));
afterEach(() => server.close());

const secret = new Uint8Array(randomBytes(32));

/** `lies` are laid over every state that the server gives. A person who does not confirm gives up after a while. */
async function pair({ lies = () => ({}), hostConfirms = true } = {}) {
  server.interfere({
    method: 'GET',
    rewrite: (body) => JSON.stringify({ ...JSON.parse(body), ...lies(JSON.parse(body)) }),
  });
  const digits = [];
  let joining;
  const side = (confirms) => {
    let waits = 0;
    return {
      mailbox: pairingMailbox(randomBytes(32).toString('hex'), 'device'),
      random: randomBytes,
      isConfirmed: () => confirms,
      wait: () => (confirms || digits.length < 2 || waits++ < 10 ? sleep(2) : Promise.reject(new Error('gave up'))),
      show(step) {
        if (step.at === 'code') joining = Promise.allSettled([joinPairing(side(true), step.code)]);
        if (step.at === 'digits') digits.push(step.digits);
      },
    };
  };
  const [host] = await Promise.allSettled([hostPairing(side(hostConfirms), async () => secret)]);
  const [joiner] = await joining;
  return { host, joiner, digits, sent: server.requests.some(({ url }) => url === '/pairing/secret') };
}

test('both sides show the same six digits and end with the secret, without any randomness from tweetnacl', async () => {
  const { host, joiner, digits } = await pair();
  expect([host.value, joiner.value]).toEqual([secret, secret]);
  expect(digits).toEqual([expect.stringMatching(/^\d{6}$/), digits[0]]);
});

test.each([
  ['all zeros', Buffer.alloc(32)],
  ['too short', Buffer.alloc(5, 1)],
])('a key that is %s ends the pairing', async (_, key) => {
  const { host, joiner, sent } = await pair({ lies: () => ({ joinerKey: key.toString('base64') }) });
  expect(host.reason.message).toMatch(/could not check each other/);
  expect([joiner.status, sent]).toEqual(['rejected', false]);
});

test("the server's word that both have confirmed does not release the secret", async () => {
  const lies = () => ({ hostConfirmed: true, joinerConfirmed: true });
  const { joiner, sent } = await pair({ lies, hostConfirms: false });
  expect([joiner.reason.code, sent]).toEqual(['pairing_gone', false]);
});

test("a secret of the server's own making is refused", async () => {
  const forged = { ciphertext: randomBytes(48).toString('base64'), nonce: randomBytes(24).toString('base64') };
  const { joiner } = await pair({ lies: (state) => (state.secret ? { secret: forged } : {}) });
  expect(joiner.reason.message).toMatch(/could not check each other/);
});
