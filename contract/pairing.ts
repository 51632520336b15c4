// A mailbox through which two devices agree on a key. Each side makes a device token for this one pairing and sends it
// as `Authorization: Bearer <token>`. Every step can be retried, and answers with the PairingState. A step out of
// order, or repeated with other contents, burns the mailbox. A burnt or expired one answers `pairing_gone`.
//   GET /pairing            either side polls
//   POST /pairing/confirm   either side, once the host's key is revealed; no body
//   DELETE /pairing         either side burns it (204, also when it is already gone)
import { z } from 'zod';
import { codeSchema } from './codes';
import { base64Schema, deviceIdSchema } from './ids';

export const PAIRING_MINUTES = 10;

const keySchema = base64Schema(128);

/** POST /pairing: the host commits to a hash of its public key. */
export const openPairingBodySchema = z.object({ commitment: keySchema });
export type OpenPairingBody = z.infer<typeof openPairingBodySchema>;

/** POST /pairing/join, under the same lock-out as other codes. Only the first joiner gets in. */
export const joinPairingBodySchema = z.object({ code: codeSchema, deviceId: deviceIdSchema });
export type JoinPairingBody = z.infer<typeof joinPairingBodySchema>;

/**
 * POST /pairing/reveal: first the joiner, then the host. The joiner sends its key only once it holds the commitment,
 * or a dishonest server could search for a host key that gives the same six digits.
 */
export const revealBodySchema = z.object({ publicKey: keySchema });
export type RevealBody = z.infer<typeof revealBodySchema>;

/** POST /pairing/secret: the host, once both sides have confirmed. */
export const sealedSecretSchema = z.object({ ciphertext: base64Schema(1024), nonce: base64Schema(64) });
export type SealedSecret = z.infer<typeof sealedSecretSchema>;

export const pairingStateSchema = z.object({
  code: codeSchema,
  /** A span rather than a time, because a device's clock may be wrong. */
  expiresInSec: z.number(),
  commitment: keySchema,
  joinerKey: keySchema.nullable(),
  hostKey: keySchema.nullable(),
  hostConfirmed: z.boolean(),
  joinerConfirmed: z.boolean(),
  secret: sealedSecretSchema.nullable(),
});
export type PairingState = z.infer<typeof pairingStateSchema>;
