import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import type { PlayerStatus } from '@/domain/listening/progress';
import type { Output } from './types';

const UPDATE_EVERY_MS = 200;
// A "live" track has no scrubber on the lock screen.
const NO_SEEKING = { isLiveStream: true, showSeekBackward: false, showSeekForward: false };

function stateOf({ error, didJustFinish, playing }: AudioStatus): PlayerStatus['state'] {
  if (error) return 'failed';
  if (didJustFinish) return 'finished';
  return playing ? 'playing' : 'paused';
}

export const output: Output = {
  allowSound: () => undefined,

  // Always the whole mode: a field left out is reset, and recording leaves iOS in a mode that plays nothing.
  prepare: (inBackground) =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: inBackground,
      interruptionMode: 'doNotMix',
      allowsRecording: false,
      allowsBackgroundRecording: false,
      shouldRouteThroughEarpiece: false,
    }),

  play(uri, { lockScreenTitle, onStatus }) {
    // iOS would otherwise drop the audio session 100 ms after the sound. That cuts off the microphone or clip that
    // comes next, and lets another app's music back into the child's headphones.
    const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_EVERY_MS, keepAudioSessionActive: true });
    const updates = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({ positionMs: status.currentTime * 1000, state: stateOf(status) }),
    );
    // Pausing alone would leave Android ready to resume after a call.
    const close = (): void => {
      updates.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    };
    const resume = (): void => {
      try {
        player.play();
      } catch (cause) {
        throw new Error('The sound could not start. If a call is going on, try again after it.', { cause });
      }
    };
    try {
      // Without lock-screen controls, Android stops background sound after about three minutes.
      if (lockScreenTitle) player.setActiveForLockScreen(true, { title: lockScreenTitle }, NO_SEEKING);
      resume();
    } catch (error) {
      close();
      throw error;
    }
    return { pause: () => player.pause(), resume, setMuted: (muted) => void (player.muted = muted), close };
  },
};
