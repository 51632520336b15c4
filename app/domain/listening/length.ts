import type { ListeningSettings } from '@contract/listeningSettings';
import { CLIP_SAMPLE_RATE, WAV_HEADER_BYTES } from '@contract/wav';

export type Pace = Pick<ListeningSettings, 'repeatsPerWord' | 'pauseMs' | 'sessionMaxMin'>;

export const SAMPLES_PER_MS = CLIP_SAMPLE_RATE / 1000;

/** A stored clip's duration, from its size in bytes. */
export const clipMsOf = (bytes: number): number => Math.max(0, bytes - WAV_HEADER_BYTES) / 2 / SAMPLES_PER_MS;

export const capMsOf = ({ sessionMaxMin }: Pace): number => sessionMaxMin * 60_000;

export interface SessionLength {
  ms: number;
  /** The length if there were no cap. */
  uncappedMs: number;
  cutShort: boolean;
  /** How often every word is sure to play. */
  fullRounds: number;
  /** How many words a session leaves out altogether. They differ from one session to the next. */
  unplayedWords: number;
}

/** Exact unless the cap cuts the session short. The last round then depends on the shuffle, and counts average words. */
export function sessionLength(clipsMs: number[], pace: Pace): SessionLength {
  const words = clipsMs.length;
  const roundMs = clipsMs.reduce((sum, ms) => sum + ms + pace.pauseMs, 0);
  const uncappedMs = roundMs * pace.repeatsPerWord;
  if (uncappedMs <= capMsOf(pace)) {
    return { ms: uncappedMs, uncappedMs, cutShort: false, fullRounds: pace.repeatsPerWord, unplayedWords: 0 };
  }
  const plays = Math.floor((capMsOf(pace) * words) / roundMs);
  return {
    ms: (plays * roundMs) / words,
    uncappedMs,
    cutShort: true,
    fullRounds: Math.floor(plays / words),
    unplayedWords: Math.max(0, words - plays),
  };
}
