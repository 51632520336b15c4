import { idParamsSchema } from '@contract/ids';
import { listBodySchema } from '@contract/lists';
import { changeAccount } from '@server/auth/account';
import { therapistsOnly } from '@server/auth/sessions';
import { issueListCode } from '@server/codes/issue';
import { jsonArray, asJson } from '@server/http/json';
import type { Routes } from '@server/http/routes';
import { deleteList, requirePublished, saveList } from './lists';

export const listsRoutes: Routes = (api, context) => {
  const { db } = context;
  const schema = { params: idParamsSchema };
  api.addHook('onRequest', therapistsOnly(context));

  api.get('/lists', async ({ therapistId }, reply) => {
    const lists = await db
      .selectFrom('lists')
      .select('body')
      .where('therapist_id', '=', therapistId)
      .where('status', '!=', 'withdrawn')
      .orderBy('updated_at', 'desc')
      .execute();
    return asJson(reply, `{"lists":${jsonArray(lists)}}`);
  });

  api.put('/lists/:id', { schema: { ...schema, body: listBodySchema } }, ({ therapistId, params, body }) =>
    changeAccount(db, therapistId, (account) => saveList(account, { id: params.id, ...body })),
  );

  api.delete('/lists/:id', { schema }, async ({ therapistId, params }, reply) => {
    await changeAccount(db, therapistId, (account) => deleteList(account, params.id));
    return reply.code(204).send();
  });

  api.post('/lists/:id/code', { schema }, ({ therapistId, params }) =>
    changeAccount(db, therapistId, async (account) => {
      await requirePublished(account, params.id);
      return issueListCode(account, params.id, context.now());
    }),
  );
};
