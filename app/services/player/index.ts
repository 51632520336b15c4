import { layOutTrack, type TrackClip } from '@/domain/listening';
import type { PlayerStatus } from '@/domain/listening/progress';
import { output } from './output';
import { playTrack } from './playTrack';

let current: AbortController | undefined;

export function stopClip(): void {
  current?.abort();
}

/** Plays stored clips in order with a pause after each, under the gain cap. Resolves when they end or are stopped. */
export function playClips(wavs: Uint8Array[], pauseMs: number): Promise<void> {
  stopClip();
  output.allowSound();
  const own = (current = new AbortController());
  const clips = wavs.map((wav): TrackClip => ({ bytes: wav.length, read: async () => wav }));
  return new Promise((resolve, reject) => {
    let began = false;
    const onStatus = ({ state }: PlayerStatus): void => {
      if (state === 'failed') reject(new Error('The sound could not be played. Please try again.'));
      // A player reports "paused" while it loads. Later on it means a call or unplugging, and nobody resumes a clip.
      if (state === 'playing') began = true;
      else if (began || state !== 'paused') own.abort();
    };
    own.signal.addEventListener('abort', () => resolve());
    playTrack(layOutTrack(clips, pauseMs), own.signal, { onStatus }).catch(reject);
  });
}

/** A new call stops the last one. */
export const playClip = (wav: Uint8Array): Promise<void> => playClips([wav], 0);
