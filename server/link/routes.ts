import { linkBodySchema, listsSinceQuerySchema } from '@contract/link';
import { enterCode } from '@server/codes/entry';
import { deviceTokenOf, networkOf } from '@server/http/caller';
import { asJson } from '@server/http/json';
import type { Routes } from '@server/http/routes';
import { hashToken } from '@server/secrets';
import { listDeliverer } from './delivery';
import { grantJson, linkFinder } from './links';
import { redeemCode } from './redeem';

export const linkRoutes: Routes = (api, context) => {
  const findLink = linkFinder(context);
  const deliver = listDeliverer(context);

  api.post('/link', { schema: { body: linkBodySchema } }, async (request, reply) => {
    const { body } = request;
    const entrant = { deviceId: body.deviceId, network: networkOf(request) };
    await enterCode(context, entrant, (trx) => redeemCode(trx, body, context.now()));
    return asJson(reply, grantJson(await findLink(body.token)));
  });

  api.delete('/link', async (request, reply) => {
    await context.db
      .deleteFrom('links')
      .where('token_hash', '=', hashToken(deviceTokenOf(request)))
      .execute();
    return reply.code(204).send();
  });

  api.get('/lists/since', { schema: { querystring: listsSinceQuerySchema } }, async (request, reply) =>
    asJson(reply, await deliver(deviceTokenOf(request), request.query.since ?? '')),
  );
};
