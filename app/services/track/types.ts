import type { Track } from '@/domain/listening';

export interface TrackFile {
  uri: string;
  discard: () => void;
}

export interface TrackFiles {
  render: (track: Track) => Promise<TrackFile>;
  /** Removes the tracks that a killed app left behind. */
  removeStale: () => void;
}
