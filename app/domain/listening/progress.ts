// A session as a pure reducer. Every event carries the time, so no rule depends on a timer having fired.

const COMPLETED_SHARE = 0.6;
const PAUSE_LIMIT_MS = 10 * 60_000;
/** A player reports "paused" while it loads. One that is still silent after this long is shown as paused. */
const START_LIMIT_MS = 3000;
/** How far a player's position may run ahead of the clock before it counts as skipping. */
const CLOCK_SLACK_MS = 1000;
const CHECKPOINT_EVERY_MS = 5000;

export interface PlayerStatus {
  positionMs: number;
  state: 'playing' | 'paused' | 'finished' | 'failed';
}

type Ending = 'finished' | 'failed' | 'stopped' | 'pausedTooLong';

export interface Progress {
  phase: 'starting' | 'playing' | 'paused' | Ending;
  /** When the phase began. */
  since: number;
  lastEventAt: number;
  plannedMs: number;
  positionMs: number;
  /** Audio that really played. */
  playedMs: number;
  /** Time on the clock, outside pauses. No more audio than this can have played. */
  runningMs: number;
  /** Undefined where the device cannot tell. */
  headphones: boolean | undefined;
  /** The headphones went, so only the parent, or their return, may let the sound go on. */
  unplugged: boolean;
}

export type ListeningEvent = { at: number } & (
  | ({ type: 'status' } & PlayerStatus)
  | { type: 'headphones'; connected: boolean }
  | { type: 'resume'; headphones: boolean | undefined }
  | { type: 'stop' }
  | { type: 'wake' }
);

export const beginProgress = (plannedMs: number, at: number, headphones: boolean | undefined): Progress => ({
  phase: 'starting',
  since: at,
  lastEventAt: at,
  plannedMs,
  positionMs: 0,
  playedMs: 0,
  runningMs: 0,
  headphones,
  unplugged: false,
});

export const isOver = ({ phase }: Progress): boolean =>
  phase !== 'starting' && phase !== 'playing' && phase !== 'paused';

export const statusOf = ({ playedMs, plannedMs }: Progress): 'completed' | 'partial' =>
  playedMs >= plannedMs * COMPLETED_SHARE ? 'completed' : 'partial';

/** When the phase runs out by itself, if it does. */
export function deadlineOf({ phase, since }: Progress): number | undefined {
  if (phase === 'starting') return since + START_LIMIT_MS;
  return phase === 'paused' ? since + PAUSE_LIMIT_MS : undefined;
}

/** Whether a killed app would log something noticeably different after this step. */
export function needsCheckpoint(before: Progress, after: Progress): boolean {
  const stretchOf = ({ playedMs }: Progress): number => Math.ceil((playedMs - 1000) / CHECKPOINT_EVERY_MS);
  const justPaused = after.phase === 'paused' && before.phase !== 'paused';
  return justPaused || stretchOf(after) > stretchOf(before) || statusOf(after) !== statusOf(before);
}

const enter = (progress: Progress, phase: Progress['phase']): Progress =>
  progress.phase === phase ? progress : { ...progress, phase, since: progress.lastEventAt };

function passTime(progress: Progress, at: number): Progress {
  const elapsed = progress.phase === 'paused' ? 0 : Math.max(0, at - progress.lastEventAt);
  const now = { ...progress, lastEventAt: at, runningMs: progress.runningMs + elapsed };
  if (at < (deadlineOf(progress) ?? Infinity)) return now;
  return enter(now, progress.phase === 'starting' ? 'paused' : 'pausedTooLong');
}

function hearStatus(progress: Progress, { positionMs, state }: PlayerStatus): Progress {
  const advanced = progress.playedMs + Math.max(0, positionMs - progress.positionMs);
  const playedMs = Math.min(advanced, progress.runningMs + CLOCK_SLACK_MS, progress.plannedMs);
  const moved = { ...progress, positionMs, playedMs };
  if (state === 'playing' && progress.unplugged) return moved;
  if (state === 'paused' && progress.phase === 'starting') return moved;
  return enter(moved, state);
}

function hearHeadphones(progress: Progress, connected: boolean): Progress {
  if (connected) return { ...progress, headphones: true, unplugged: false };
  if (progress.headphones === false) return progress;
  return enter({ ...progress, headphones: false, unplugged: true }, 'paused');
}

export function advance(before: Progress, event: ListeningEvent): Progress {
  if (isOver(before)) return before;
  const progress = passTime(before, event.at);
  if (isOver(progress)) return progress;
  switch (event.type) {
    case 'status':
      return hearStatus(progress, event);
    case 'headphones':
      return hearHeadphones(progress, event.connected);
    case 'resume':
      if (progress.phase !== 'paused') return progress;
      return enter({ ...progress, headphones: event.headphones, unplugged: false }, 'starting');
    case 'stop':
      return enter(progress, 'stopped');
    case 'wake':
      return progress;
  }
}
