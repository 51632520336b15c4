import { getBlobsQuerySchema, groupParamsSchema, putBlobsBodySchema, SYNC_LIMITS } from '@contract/sync';
import { deviceTokenOf, networkOf } from '@server/http/caller';
import { asJson } from '@server/http/json';
import type { Routes } from '@server/http/routes';
import { createGroup, endGroup, groupKey } from './groups';
import { blobReader } from './read';
import { writeBlobs } from './write';

export const syncRoutes: Routes = (api, context) => {
  const readBlobs = blobReader(context.db);

  for (const [method, change] of [
    ['PUT', createGroup],
    ['DELETE', endGroup],
  ] as const) {
    api.route({
      method,
      url: '/sync/groups/:groupId',
      schema: { params: groupParamsSchema },
      async handler(request, reply) {
        await change(context, groupKey(request.params.groupId, deviceTokenOf(request)), networkOf(request));
        return reply.code(204).send();
      },
    });
  }

  api.put('/sync/blobs', { schema: { body: putBlobsBodySchema }, bodyLimit: SYNC_LIMITS.batchBytes }, (request) =>
    writeBlobs(context.db, groupKey(request.body.groupId, deviceTokenOf(request)), request.body),
  );

  api.get('/sync/blobs', { schema: { querystring: getBlobsQuerySchema } }, async (request, reply) =>
    asJson(reply, await readBlobs(groupKey(request.query.groupId, deviceTokenOf(request)), request.query)),
  );
};
