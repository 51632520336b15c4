import type { ClipInfo } from '@contract/audio';
import { sha256 } from '@/services/sha256';
import { ApiError, download } from './http';

/** The whole clip, or a failure that is worth retrying. */
export async function downloadClip(clip: ClipInfo, token: string): Promise<Uint8Array<ArrayBuffer>> {
  const wav = await download(`/audio/${clip.id}`, { token });
  if ((await sha256(wav)) !== clip.sha256) throw new ApiError();
  return wav;
}
