import { describeDuration } from '@/domain/duration';
import type { Progress } from '@/domain/listening/progress';
import type { Outcome } from '@/stores/listening/session';

const HEADLINES: Partial<Record<Progress['phase'], string>> = {
  paused: 'Paused',
  finished: 'Finished',
  failed: 'The sound stopped working',
  pausedTooLong: 'Ended after ten minutes’ pause',
};

export const headlineFor = (phase: Progress['phase'], unplugged: boolean): string | undefined =>
  phase === 'paused' && unplugged ? 'Paused: headphones disconnected' : HEADLINES[phase];

/** For the parent, back on their own screen. */
export const describeOutcome = ({ entry }: Outcome): string =>
  entry
    ? `Saved in the log: ${describeDuration(entry.durationSec)}, ${entry.status}.`
    : 'Nothing was played, so nothing was logged.';
