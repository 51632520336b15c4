import { requestCodeBodySchema, verifyBodySchema, type RequestCodeReply } from '@contract/auth';
import { bearerOf, networkOf } from '@server/http/caller';
import type { Routes } from '@server/http/routes';
import { hashToken } from '@server/secrets';
import { therapistsOnly } from './sessions';
import { sendSignInCode, signIn } from './signIn';

export const authRoutes: Routes = (api, context) => {
  const { db } = context;
  const onRequest = therapistsOnly(context);

  api.post(
    '/auth/request-code',
    { schema: { body: requestCodeBodySchema } },
    async (request): Promise<RequestCodeReply> => {
      await sendSignInCode(context, request.body.email, networkOf(request));
      return { delivery: context.mailer.delivery };
    },
  );

  api.post('/auth/verify', { schema: { body: verifyBodySchema } }, (request) =>
    signIn(context, request.body, networkOf(request)),
  );

  api.post('/auth/sign-out', { onRequest }, async (request, reply) => {
    await db
      .deleteFrom('sessions')
      .where('token_hash', '=', hashToken(bearerOf(request)))
      .execute();
    return reply.code(204).send();
  });

  api.delete('/auth/account', { onRequest }, async (request, reply) => {
    await db.deleteFrom('therapists').where('id', '=', request.therapistId).execute();
    return reply.code(204).send();
  });
};
