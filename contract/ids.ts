import { z } from 'zod';

/** Clients make the ids of what they create, so that a retried write finds what the first try made. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'An id is a lower-case UUID.');
export const idParamsSchema = z.object({ id: idSchema });

export const deviceIdSchema = z.string().regex(/^[\w-]{1,64}$/, 'A device id is up to 64 letters, digits and dashes.');

export const DEVICE_TOKEN_BYTES = 32;
/** A secret that a device makes from secure random bytes. The server keeps only its hash. */
export const deviceTokenSchema = z.string().regex(/^[0-9a-f]{64}$/, 'A token is 32 bytes in lower-case hexadecimal.');

/** As `Date.toISOString` writes it, so that two times compare as text. */
export const timeSchema = z.iso.datetime({ precision: 3 });

/** Only the server can read a cursor. The client hands it back unchanged. */
export const cursorSchema = z.string().regex(/^[\w.-]{0,100}$/, 'This is not a cursor from this server.');

export const base64Schema = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength, { abort: true })
    .regex(/^[A-Za-z0-9+/]+={0,2}$/, 'Expected base64.');
