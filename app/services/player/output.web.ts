import type { PlayerStatus } from '@/domain/listening/progress';
import type { Output } from './types';

// One element for everything, because Safari allows sound element by element.
const audio = new Audio();
const SEEKS = ['seekto', 'seekbackward', 'seekforward'] as const;

function stateNow(): PlayerStatus['state'] {
  if (audio.error) return 'failed';
  if (audio.ended) return 'finished';
  return audio.paused ? 'paused' : 'playing';
}

/** The browser's own Play and Pause act on the element. Handlers that do nothing take the place of its seeking. */
function showOnLockScreen(title: string | undefined): void {
  if (!('mediaSession' in navigator)) return;
  navigator.mediaSession.metadata = title ? new MediaMetadata({ title }) : null;
  for (const action of SEEKS) navigator.mediaSession.setActionHandler(action, title ? () => undefined : null);
}

export const output: Output = {
  allowSound() {
    if (!audio.src) audio.load();
  },

  prepare: async () => undefined,

  play(uri, { lockScreenTitle, onStatus }) {
    const closing = new AbortController();
    const tell = (state = stateNow()): void => {
      if (!closing.signal.aborted) onStatus({ positionMs: audio.currentTime * 1000, state });
    };
    for (const type of ['playing', 'timeupdate', 'pause', 'ended', 'error']) {
      audio.addEventListener(type, () => tell(), { signal: closing.signal });
    }
    // A session that the browser holds back can be resumed by a press. A clip has no such button.
    const resume = (): void =>
      void audio
        .play()
        .catch(({ name }: Error) => tell(name === 'NotAllowedError' && !lockScreenTitle ? 'failed' : undefined));
    audio.muted = false;
    audio.src = uri;
    resume();
    showOnLockScreen(lockScreenTitle);
    return {
      pause: () => audio.pause(),
      resume,
      setMuted: (muted) => void (audio.muted = muted),
      close() {
        closing.abort();
        audio.removeAttribute('src');
        audio.load();
        showOnLockScreen(undefined);
      },
    };
  },
};
