import { linkBodySchema, listsSinceQuerySchema, type Grant } from '@contract/link';
import { enterCode } from '@server/codes/entry';
import { deviceTokenOf, networkOf } from '@server/http/caller';
import { sendJson } from '@server/http/json';
import type { Routes } from '@server/http/routes';
import { hashToken } from '@server/secrets';
import { listDeliverer } from './delivery';
import { linkFinder } from './links';
import { redeemCode } from './redeem';

export const linkRoutes: Routes = (api, context) => {
  const findLink = linkFinder(context);
  const deliver = listDeliverer(context.db);

  api.post('/link', { schema: { body: linkBodySchema } }, async (request): Promise<Grant> => {
    const { body } = request;
    const entrant = { deviceId: body.deviceId, network: networkOf(request) };
    await enterCode(context, entrant, (trx) => redeemCode(trx, body, context.now()));
    return (await findLink(body.token)).grant;
  });

  api.delete('/link', async (request, reply) => {
    await context.db
      .deleteFrom('links')
      .where('token_hash', '=', hashToken(deviceTokenOf(request)))
      .execute();
    return reply.code(204).send();
  });

  api.get('/lists/since', { schema: { querystring: listsSinceQuerySchema } }, async (request, reply) => {
    const link = await findLink(deviceTokenOf(request));
    return sendJson(reply, await deliver(link, request.query.since ?? ''));
  });
};
