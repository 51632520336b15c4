import type { PlayerStatus } from '@/domain/listening/progress';

export interface Playback {
  pause: () => void;
  resume: () => void;
  setMuted: (muted: boolean) => void;
  /** Final, and no status follows it. */
  close: () => void;
}

export interface PlayOptions {
  /** Given for sound that carries on under the lock screen, which shows this title. */
  lockScreenTitle?: string;
  /** Called on every change and several times a second while playing, by the player and never by a timer. */
  onStatus: (status: PlayerStatus) => void;
}

export interface Output {
  /** Call from a press, before awaiting anything. Browsers then allow the sound that follows. */
  allowSound: () => void;
  /** Sets the device up for playback. */
  prepare: (inBackground: boolean) => Promise<void>;
  play: (uri: string, options: PlayOptions) => Playback;
}
