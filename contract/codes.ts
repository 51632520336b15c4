import { z } from 'zod';

/** A–Z and 2–9, without I, L and O, which are mistaken for 1 and 0. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 6;
export const LIST_CODE_DAYS = 14;
/** This many wrong entries within the window lock a device's code entry for as long again. */
export const CODE_LOCK = { wrongEntries: 5, minutes: 10 } as const;

export const codeSchema = z
  .string()
  .regex(new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`), 'A code has six letters and digits.');

/** A refused reading never goes to the server, so it costs no try. */
export type CodeReading = { ok: true; code: string } | { ok: false; message: string };

const refused = (message: string): CodeReading => ({ ok: false, message });

/** Reads a code as people type or paste it: lower case, spaces and dashes are fine. */
export function readTypedCode(typed: string): CodeReading {
  const characters = [...typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}\u2212]/gu, '')];
  const capitals = characters.map((character) => character.replace(/[a-z]/, (letter) => letter.toUpperCase()));
  const foreign = capitals.find((character) => !CODE_ALPHABET.includes(character));
  if (foreign) return refused(`Codes never contain “${foreign}”. Check that character.`);
  if (capitals.length === 0) return refused('Type the six-character code.');
  if (capitals.length !== CODE_LENGTH) return refused(`A code has six characters, and this has ${capitals.length}.`);
  return { ok: true, code: capitals.join('') };
}

/** Child codes and list codes are both therapist codes: the server tells them apart. */
export type CodePurpose = 'therapist' | 'pairing';

export const writeQrPayload = (purpose: CodePurpose, code: string): string =>
  `speech-therapy-listening:${purpose}:${code}`;

const MEANT_FOR: Record<CodePurpose, string> = {
  therapist: 'This QR code is from a therapist. Scan it under Link therapist.',
  pairing: 'This QR code links a family device. Scan it under Family devices.',
};

/** Reads a scanned QR code on a screen that expects codes of one purpose. */
export function readQrPayload(expected: CodePurpose, payload: string): CodeReading {
  const code = payload.slice(-CODE_LENGTH);
  const purpose = (['therapist', 'pairing'] as const).find((each) => payload === writeQrPayload(each, code));
  if (!purpose || !codeSchema.safeParse(code).success) return refused('This QR code is not from this app.');
  return purpose === expected ? { ok: true, code } : refused(MEANT_FOR[purpose]);
}
