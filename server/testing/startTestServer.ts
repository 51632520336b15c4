import { buildApp, type AppOptions } from '@server/app';
import { terminalMailer, type Mailer } from '@server/auth/mailer';
import { createContext } from '@server/context';
import { openDatabase, type DatabasePlace } from '@server/db/open';
import type { Db } from '@server/db/tables';
import { sweep } from '@server/sweep';
import { existsSync } from 'node:fs';
import type { IncomingHttpHeaders } from 'node:http';
import { join } from 'node:path';
import { isApiRequest, obey, type Interference } from './interference';
import { restoreSnapshot, takeSnapshot, type Snapshot } from './snapshot';

const WEB_BUILD = join(__dirname, '..', '..', 'dist', 'web');

export interface SeenRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  /** Every byte that was sent. */
  body: Buffer;
}

export interface TestServer {
  url: string;
  db: Db;
  /** All that the server would have printed. */
  logs: string[];
  /** Every API request, in order. */
  requests: SeenRequest[];
  /** Every API route, as "GET /lists". */
  routes: string[];
  /** The newest sign-in code for an address. */
  signInCode(email: string): string;
  advanceClock(ms: number): void;
  /** Returns the function that lifts it. */
  interfere(rule: Interference): () => void;
  /** Every row of every table: a backup, or something to search. */
  backup(): Promise<Snapshot>;
  restore(backup: Snapshot): Promise<void>;
  sweep(): Promise<void>;
  close(): Promise<void>;
}

export interface TestServerOptions extends AppOptions {
  port?: number;
  database?: DatabasePlace;
  mailer?: Mailer;
}

/** The real server, on an in-memory database and a free loopback port, serving the web build if there is one. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const logs: string[] = [];
  const log = (line: string): void => void logs.push(line);
  let clockAheadMs = 0;
  const now = (): number => Date.now() + clockAheadMs;
  const db = await openDatabase(options.database ?? { engine: 'sqlite', file: ':memory:' });
  const context = await createContext({ db, log, now, mailer: options.mailer ?? terminalMailer(log) }, '');
  const app = buildApp(context, { webRoot: existsSync(WEB_BUILD) ? WEB_BUILD : undefined, ...options });

  const routes: string[] = [];
  app.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && url !== '/*') routes.push(`${method} ${url}`);
  });
  const requests: SeenRequest[] = [];
  app.addHook('preParsing', async (request, _reply, payload) => {
    if (!isApiRequest(request)) return payload;
    const seen = { method: request.method, url: request.url, headers: request.headers, body: Buffer.alloc(0) };
    requests.push(seen);
    // Paused, so that listening does not start the flow before Fastify's own reader is there.
    return payload.pause().on('data', (chunk: Buffer | string) => {
      seen.body = Buffer.concat([seen.body, Buffer.from(chunk)]);
    });
  });
  const rules = new Set<Interference>();
  obey(app, rules);

  return {
    url: await app.listen({ host: '127.0.0.1', port: options.port ?? 0 }),
    db,
    logs,
    requests,
    routes,
    signInCode(email) {
      const line = logs.findLast((each) => each.startsWith(`Sign-in code for ${email.toLowerCase()}: `));
      if (!line) throw new Error(`No sign-in code was made for ${email}.`);
      return line.slice(line.lastIndexOf(' ') + 1);
    },
    advanceClock(ms) {
      clockAheadMs += ms;
    },
    interfere(rule) {
      const own = { ...rule };
      rules.add(own);
      return () => void rules.delete(own);
    },
    backup: () => takeSnapshot(db),
    restore: (backup) => restoreSnapshot(db, backup),
    sweep: () => sweep(context),
    async close() {
      const closed = app.close();
      // A browser may open one more connection before the port has shut.
      const cutting = setInterval(() => app.server.closeAllConnections(), 10);
      await closed.finally(() => clearInterval(cutting));
      await db.destroy();
    },
  };
}
