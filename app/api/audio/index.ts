import { AUDIO_TYPE, clipInfoSchema, type ClipInfo } from '@contract/audio';
import { ask } from '@/api/http';

// axios sends the whole buffer behind a view, so the view's own bytes are copied out.
export const putClip = (token: string, id: string, wav: Uint8Array): Promise<ClipInfo> =>
  ask('PUT', `/audio/${id}`, clipInfoSchema, { token, body: new Uint8Array(wav).buffer, contentType: AUDIO_TYPE });
