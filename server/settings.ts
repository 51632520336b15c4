import ipaddr from 'ipaddr.js';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { DatabasePlace } from './db/open';
import { isLoopback } from './http/caller';

export const NAME = 'speech-therapy-listening';
const DEFAULTS = { port: 4680, host: '127.0.0.1' };

type Environment = Record<string, string | undefined>;

function defaultDataDir(env: Environment): string {
  if (process.platform === 'win32') return join(env.LOCALAPPDATA || homedir(), NAME);
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Application Support', NAME);
  return join(env.XDG_DATA_HOME || join(homedir(), '.local', 'share'), NAME);
}

export const help = (env: Environment): string => `Usage: ${NAME} [options]

Serves the listening app and its backend from one address.

Options (each can also be set in the environment):
  --port NUMBER    PORT      The port; 0 picks a free one. Default: ${DEFAULTS.port}
  --host ADDRESS   HOST      Where to listen. Only loopback without SMTP_URL. Default: ${DEFAULTS.host}
  --data-dir PATH  DATA_DIR  The folder for the SQLite file. Default: ${defaultDataDir(env)}
  -h, --help                 Show this text

Environment:
  SMTP_URL         smtp:// or smtps://user:password@host:port. Without it, sign-in codes are printed here
  MAIL_FROM        The sender of sign-in codes. Needed with SMTP_URL
  DATABASE_URL     postgres://user:password@host/database, in place of SQLite
  TRUSTED_PROXIES  Addresses or ranges, with commas between, whose X-Forwarded-For is believed
  SECRET_KEY       32 or more characters that key the hashes of sign-in codes. Default: SMTP_URL`;

const PORT_RULE = 'must be a whole number from 0 to 65535';
const isAddressOrRange = (text: string): boolean =>
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success && !text.endsWith('/0');

const rawSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RULE)
    .transform(Number)
    .pipe(z.number().max(65535, PORT_RULE))
    .default(DEFAULTS.port),
  HOST: z
    .string()
    .refine(
      (host) => ipaddr.isValid(host) || z.hostname().safeParse(host).success,
      'must be an IP address or a host name',
    )
    .default(DEFAULTS.host),
  DATA_DIR: z.string().min(1, 'must be the path of a folder').optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
      'must look like name@example.org or Name <name@example.org>',
    )
    .optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .refine((list) => list.every(isAddressOrRange), 'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8')
    .default([]),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
});

export interface Settings {
  port: number;
  host: string;
  database: DatabasePlace;
  mail?: { url: string; from: string };
  trustedProxies: string[];
  secret: string;
}

const FLAGS = { PORT: 'port', HOST: 'host', DATA_DIR: 'data-dir' } as const;

/** Throws an Error that names the bad setting, but never its value, which may hold a password. */
export function readSettings(args: string[], env: Environment): Settings | 'help' {
  const text = { type: 'string' } as const;
  const options = { port: text, host: text, 'data-dir': text, help: { type: 'boolean', short: 'h' } } as const;
  const { values } = parseArgs({ args, options });
  if (values.help) return 'help';

  const given: Environment = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const calledAs = new Map<unknown, string>();
  for (const [variable, flag] of Object.entries(FLAGS)) {
    if (values[flag] === undefined) continue;
    given[variable] = values[flag];
    calledAs.set(variable, `--${flag}`);
  }
  const { data, error } = rawSchema.safeParse(given);
  if (error) {
    const lines = error.issues.map(({ path: [name], message }) => `${calledAs.get(name) ?? String(name)} ${message}.`);
    throw new Error(lines.join('\n'));
  }

  const { SMTP_URL: url, MAIL_FROM: from } = data;
  if (url && !from) throw new Error('MAIL_FROM must be set when SMTP_URL is.');
  if (!url && !isLoopback(data.HOST)) {
    throw new Error(`Listening on ${data.HOST} needs SMTP_URL. Without it the server listens on loopback only.`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    database: data.DATABASE_URL
      ? { engine: 'postgres', url: data.DATABASE_URL }
      : { engine: 'sqlite', file: resolve(data.DATA_DIR ?? defaultDataDir(env), 'server.sqlite') },
    mail: url && from ? { url, from } : undefined,
    trustedProxies: data.TRUSTED_PROXIES,
    secret: data.SECRET_KEY ?? url ?? '',
  };
}
