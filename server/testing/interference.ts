import { sendError } from '@server/http/errors';
import { tooOften } from '@server/http/refusal';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';

/** One way for the test server to misbehave. */
export interface Interference {
  /** The start of the path, or a pattern for it. Without it, every request but those for the web app's files. */
  path?: string | RegExp;
  method?: string;
  /** How many requests it affects. Without it, all until it is lifted. */
  times?: number;
  delayMs?: number;
  /** Answers this without doing the work. */
  status?: 500 | 429;
  retryAfterSec?: number;
  /** Does the work, then closes the connection without a word. Chromium may repeat such a request once by itself. */
  loseReply?: boolean;
  /** Does the work, then closes the connection half-way through the body. */
  cutShort?: boolean;
  /** Changes a reply's body, as a dishonest server would. */
  rewrite?: (body: Buffer) => Buffer | string;
}

export const isApiRequest = (request: FastifyRequest): boolean => !['/*', undefined].includes(request.routeOptions.url);

function applies({ path, method, times = 1 }: Interference, request: FastifyRequest): boolean {
  if (times <= 0 || (method && method !== request.method)) return false;
  if (path === undefined) return isApiRequest(request);
  return typeof path === 'string' ? request.url.startsWith(path) : path.test(request.url);
}

/** Makes the app obey whatever the set holds when a request comes. The first rule that fits applies. */
export function obey(app: FastifyInstance, rules: Set<Interference>): void {
  const chosen = new WeakMap<FastifyRequest, Interference>();

  app.addHook('preHandler', async (request, reply) => {
    const rule = [...rules].find((each) => applies(each, request));
    if (!rule) return;
    if (rule.times !== undefined) rule.times--;
    chosen.set(request, rule);
    if (rule.delayMs) await sleep(rule.delayMs, undefined, { ref: false });
    if (rule.status === 500)
      return sendError(reply, { error: 'server_error', message: 'The server is down for a test.' });
    if (rule.status === 429) return sendError(reply, tooOften('rate_limited', (rule.retryAfterSec ?? 1) * 1000).body);
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    const rule = chosen.get(request);
    const body = (): Buffer => Buffer.from((payload ?? '') as string);
    if (rule?.loseReply) return void request.socket.destroy();
    if (!rule?.cutShort) return done(null, rule?.rewrite ? rule.rewrite(body()) : payload);
    const whole = body();
    reply.raw.writeHead(reply.statusCode, { 'content-length': whole.length });
    reply.raw.write(whole.subarray(0, whole.length >> 1), () => request.socket.end());
  });
}
