import { joinPairingBodySchema, openPairingBodySchema, revealBodySchema, sealedSecretSchema } from '@contract/pairing';
import { deviceTokenOf, networkOf } from '@server/http/caller';
import type { Routes } from '@server/http/routes';
import { hashToken } from '@server/secrets';
import type { FastifyRequest } from 'fastify';
import { burn, joinMailbox, openMailbox, readMailbox, takeStep, type Party } from './mailbox';
import { confirm, handOver, reveal } from './steps';

const hashOf = (request: FastifyRequest): string => hashToken(deviceTokenOf(request));
const partyOf = (request: FastifyRequest): Party => ({ tokenHash: hashOf(request), network: networkOf(request) });

export const pairingRoutes: Routes = (api, context) => {
  api.post('/pairing', { schema: { body: openPairingBodySchema } }, (request) =>
    openMailbox(context, partyOf(request), request.body.commitment),
  );

  api.post('/pairing/join', { schema: { body: joinPairingBodySchema } }, (request) =>
    joinMailbox(context, partyOf(request), request.body),
  );

  api.get('/pairing', (request) => readMailbox(context, hashOf(request)));

  api.post('/pairing/reveal', { schema: { body: revealBodySchema } }, (request) =>
    takeStep(context, hashOf(request), reveal(request.body.publicKey)),
  );

  api.post('/pairing/confirm', (request) => takeStep(context, hashOf(request), confirm));

  api.post('/pairing/secret', { schema: { body: sealedSecretSchema } }, (request) =>
    takeStep(context, hashOf(request), handOver(request.body)),
  );

  api.delete('/pairing', async (request, reply) => {
    await burn(context.db, hashOf(request));
    return reply.code(204).send();
  });
};
