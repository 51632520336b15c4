import { idParamsSchema } from '@contract/ids';
import { libraryWordBodySchema } from '@contract/library';
import { changeAccount } from '@server/auth/account';
import { therapistsOnly } from '@server/auth/sessions';
import { jsonArray, asJson } from '@server/http/json';
import type { Routes } from '@server/http/routes';
import { deleteWord, saveWord } from './words';

export const libraryRoutes: Routes = (api, context) => {
  const { db } = context;
  api.addHook('onRequest', therapistsOnly(context));

  api.get('/library', async ({ therapistId }, reply) => {
    // Words first: a clip is stored before the word that names it, so none of theirs can be missing.
    const words = await db
      .selectFrom('library_words')
      .select('body')
      .where('therapist_id', '=', therapistId)
      .orderBy('word_key')
      .execute();
    const clips = await db
      .selectFrom('clips')
      .select(['id', 'sha256', 'bytes'])
      .where('therapist_id', '=', therapistId)
      .where('unused_since', 'is', null)
      .orderBy('id')
      .execute();
    return asJson(reply, `{"words":${jsonArray(words)},"clips":${JSON.stringify(clips)}}`);
  });

  api.put(
    '/library/:id',
    { schema: { params: idParamsSchema, body: libraryWordBodySchema } },
    ({ therapistId, params, body }) =>
      changeAccount(db, therapistId, (account) => saveWord(account, { id: params.id, ...body })),
  );

  api.delete('/library/:id', { schema: { params: idParamsSchema } }, async ({ therapistId, params }, reply) => {
    await changeAccount(db, therapistId, (account) => deleteWord(account, params.id));
    return reply.code(204).send();
  });
};
