import { createHmac } from 'node:crypto';
import type { Mailer } from './auth/mailer';
import { keepOnce } from './db/migrate';
import type { Database } from './db/tables';
import { randomToken } from './secrets';

/** Everything that the routes need from the outside world. */
export interface Context {
  db: Database;
  mailer: Mailer;
  now(): number;
  /** Never given a code, token, word or address. */
  log(line: string): void;
  /** For what is too short for a plain hash to hide: sign-in codes and addresses. */
  keyedHash(text: string): string;
}

/** The key joins a salt in the database to a secret outside it, so all processes agree without a key file. */
export async function createContext(parts: Omit<Context, 'keyedHash'>, secret: string): Promise<Context> {
  const salt = await keepOnce(parts.db, 'salt', randomToken());
  const key = createHmac('sha256', salt).update(secret).digest();
  return { ...parts, keyedHash: (text) => createHmac('sha256', key).update(text).digest('base64url') };
}
