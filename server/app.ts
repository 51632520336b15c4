import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { audioRoutes } from './audio/routes';
import { authRoutes } from './auth/routes';
import { childrenRoutes } from './children/routes';
import type { Context } from './context';
import { errorHandler, sendError } from './http/errors';
import { parseJsonBody } from './http/json';
import { throttle } from './http/throttle';
import { serveWebApp } from './http/webApp';
import { libraryRoutes } from './library/routes';
import { JSON_BODY_BYTES, MINUTE } from './limits';
import { linkRoutes } from './link/routes';
import { listsRoutes } from './lists/routes';
import { pairingRoutes } from './pairing/routes';
import { syncRoutes } from './sync/routes';

const RESOURCES = [
  authRoutes,
  audioRoutes,
  libraryRoutes,
  listsRoutes,
  childrenRoutes,
  linkRoutes,
  pairingRoutes,
  syncRoutes,
];
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export interface AppOptions {
  /** The folder of the web build. Without it only the API is served. */
  webRoot?: string;
  /** Addresses and ranges whose forwarding headers are believed. */
  trustedProxies?: string[];
}

export function buildApp(context: Context, { webRoot, trustedProxies = [] }: AppOptions): FastifyInstance {
  const onError = errorHandler(context.log);
  const app = Fastify({
    bodyLimit: JSON_BODY_BYTES,
    requestTimeout: 2 * MINUTE,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: onError,
  });
  app.decorateRequest('therapistId', '');
  app.setValidatorCompiler(validatorCompiler);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, parseJsonBody);
  app.setErrorHandler(onError);
  app.setNotFoundHandler((_request, reply) => {
    sendError(reply, { error: 'not_found', message: 'There is nothing at this address.' });
  });

  app.register(async (api) => {
    api.addHook('onRequest', (_request, reply, done) => {
      reply.headers(API_HEADERS);
      done();
    });
    api.addHook('onRequest', throttle(context.now));
    for (const routes of RESOURCES) {
      api.register(async (scope) => routes(scope.withTypeProvider<ZodTypeProvider>(), context));
    }
  });
  if (webRoot) app.register((scope) => serveWebApp(scope, webRoot));
  return app;
}
