import { childBodySchema, unlinkBodySchema, type ChildrenReply, type TherapistChild } from '@contract/children';
import { idParamsSchema, idSchema } from '@contract/ids';
import { changeAccount, type Account } from '@server/auth/account';
import { therapistsOnly } from '@server/auth/sessions';
import { issueChildCode } from '@server/codes/issue';
import type { Tables } from '@server/db/tables';
import { notFound } from '@server/http/refusal';
import type { Routes } from '@server/http/routes';
import { assignList, findChild, readChildren, saveChild, unlinkChild } from './children';

export const childrenRoutes: Routes = (api, context) => {
  const { db, now } = context;
  const params = idParamsSchema;
  api.addHook('onRequest', therapistsOnly(context));

  const readChild = async ({ trx }: Account, id: string): Promise<TherapistChild | undefined> =>
    (await readChildren(trx, 'id', id))[0];

  /** Changes one of the caller's children, and answers with the child as it then stands. */
  function changeChild(
    request: { therapistId: string; params: { id: string } },
    change: (account: Account, child: Tables['children']) => Promise<void>,
  ): Promise<TherapistChild | undefined> {
    return changeAccount(db, request.therapistId, async (account) => {
      const child = await findChild(account, request.params.id);
      if (!child) throw notFound('child');
      await change(account, child);
      return readChild(account, child.id);
    });
  }

  api.get('/children', async ({ therapistId }): Promise<ChildrenReply> => ({
    children: await readChildren(db, 'therapist_id', therapistId),
  }));

  api.put('/children/:id', { schema: { params, body: childBodySchema } }, (request) =>
    changeAccount(db, request.therapistId, async (account) => {
      await saveChild(account, request.params.id, request.body, now());
      return readChild(account, request.params.id);
    }),
  );

  api.delete('/children/:id', { schema: { params } }, async (request, reply) => {
    await changeAccount(db, request.therapistId, ({ trx, therapistId }) =>
      trx.deleteFrom('children').where('id', '=', request.params.id).where('therapist_id', '=', therapistId).execute(),
    );
    return reply.code(204).send();
  });

  api.put('/children/:id/lists/:listId', { schema: { params: params.extend({ listId: idSchema }) } }, (request) =>
    changeChild(request, (account, child) => assignList(account, child.id, request.params.listId, now())),
  );

  api.post('/children/:id/code', { schema: { params } }, (request) =>
    changeChild(request, (account, child) => issueChildCode(account, child.id)),
  );

  api.post('/children/:id/unlink', { schema: { params, body: unlinkBodySchema } }, (request) =>
    changeChild(request, (account, child) => unlinkChild(account, child, request.body.requestId)),
  );
};
