import { AUDIO_TYPE, MAX_CLIP_SECONDS } from '@contract/audio';
import { idParamsSchema } from '@contract/ids';
import { CLIP_SAMPLE_RATE } from '@contract/wav';
import { changeAccount } from '@server/auth/account';
import { isSessionToken, therapistOf, therapistsOnly } from '@server/auth/sessions';
import { bearerOf, deviceTokenOf } from '@server/http/caller';
import { notFound, Refusal } from '@server/http/refusal';
import type { Routes } from '@server/http/routes';
import { linkFinder, linkHoldsClip } from '@server/link/links';
import type { FastifyRequest } from 'fastify';
import { plainClip, saveClip } from './clips';

const HEADER_ROOM = 8 * 1024;
const UPLOAD_BYTES = MAX_CLIP_SECONDS * CLIP_SAMPLE_RATE * 2 + HEADER_ROOM;

export const audioRoutes: Routes = (api, context) => {
  const { db } = context;
  const schema = { params: idParamsSchema };
  const findLink = linkFinder(context);

  async function mayHear(request: FastifyRequest, id: string): Promise<boolean> {
    if (!isSessionToken(bearerOf(request))) return linkHoldsClip(db, await findLink(deviceTokenOf(request)), id);
    const therapistId = await therapistOf(context, request);
    const clip = await db.selectFrom('clips').select('therapist_id').where('id', '=', id).executeTakeFirst();
    return clip?.therapist_id === therapistId;
  }

  api.removeAllContentTypeParsers();
  api.addContentTypeParser(AUDIO_TYPE, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.put('/audio/:id', { schema, onRequest: therapistsOnly(context), bodyLimit: UPLOAD_BYTES }, (request) => {
    if (!Buffer.isBuffer(request.body)) throw new Refusal('bad_audio', 'The recording is empty.');
    const wav = plainClip(request.body);
    return changeAccount(db, request.therapistId, (account) => saveClip(account, request.params.id, wav));
  });

  api.get('/audio/:id', { schema }, async (request, reply) => {
    const { id } = request.params;
    const clip =
      (await mayHear(request, id)) &&
      (await db.selectFrom('clip_data').select('wav').where('clip_id', '=', id).executeTakeFirst());
    if (!clip) throw notFound('recording');
    return reply.type(AUDIO_TYPE).send(clip.wav);
  });
};
