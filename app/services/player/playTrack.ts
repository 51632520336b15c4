import type { Track } from '@/domain/listening';
import { trackFiles } from '@/services/track';
import { output } from './output';
import type { Playback, PlayOptions } from './types';

/** Renders the track and plays it until `signal` aborts. Undefined when that happened before it could start. */
export async function playTrack(
  track: Track,
  signal: AbortSignal,
  options: PlayOptions,
): Promise<Omit<Playback, 'close'> | undefined> {
  await output.prepare(!!options.lockScreenTitle);
  const file = await trackFiles.render(track);
  let playback: Playback | undefined;
  try {
    if (!signal.aborted) playback = output.play(file.uri, options);
  } finally {
    if (!playback) file.discard();
  }
  signal.addEventListener('abort', () => {
    playback?.close();
    file.discard();
  });
  return playback;
}
