// Connects the session's reducer to the player, the headphones and the log.
import { create } from 'zustand';
import {
  advance,
  beginProgress,
  deadlineOf,
  isOver,
  needsCheckpoint,
  statusOf,
  type ListeningEvent,
  type PlayerStatus,
  type Progress,
} from '@/domain/listening/progress';
import { localDateOf, localTimeOf } from '@/domain/log/calendar';
import type { WordList } from '@/domain/records';
import { onForeground } from '@/services/activity';
import { headphonesConnected, onHeadphonesChange } from '@/services/headphones';
import { stopClip } from '@/services/player';
import { playTrack } from '@/services/player/playTrack';
import { newId } from '@/services/random';
import { settingsFor } from '@/stores/settings';
import { logEnded, logLeftovers, saveCheckpoint, type Entry } from './checkpoints';
import { useIsListening } from './index';
import { trackFor } from './trackFor';

/** What became of a session. One that played for less than a second has no entry. */
export interface Outcome {
  entry?: Entry;
  /** Why the entry is not in the log yet. */
  failure?: Error;
}

export interface Listening {
  progress: Progress;
  hint: string | undefined;
  outcome?: Outcome;
  resume: () => void;
  stop: () => void;
}

/** The latest session. It stays after its end, for the screen that says so. */
export const useListening = create<Listening | undefined>(() => undefined);

function entriesFor({ id: listId, childId }: WordList, start: Date): (progress: Progress) => Entry | undefined {
  const began = { startedAt: start.toISOString(), localDate: localDateOf(start), localTime: localTimeOf(start) };
  const fixed = { id: newId(), childId, listId, ...began };
  return (progress) =>
    progress.playedMs < 1000
      ? undefined
      : { ...fixed, durationSec: Math.round(progress.playedMs / 1000), status: statusOf(progress) };
}

async function conclude(entry: Entry | undefined): Promise<Outcome> {
  try {
    if (entry) await logEnded(entry);
    return { entry };
  } catch (error) {
    // The parent leaves the app to free some space, and comes back.
    const stopTrying = onForeground(() => void logLeftovers().then(stopTrying, () => undefined));
    return { entry, failure: error as Error };
  }
}

async function run(list: WordList, hint: string | undefined): Promise<void> {
  const settings = settingsFor(list.childId);
  const { track, plannedMs } = trackFor(list, settings);
  const entryOf = entriesFor(list, new Date());
  const ending = new AbortController();
  const playback = await playTrack(track, ending.signal, { lockScreenTitle: 'Listening time', onStatus });
  let progress = beginProgress(plannedMs, Date.now(), headphonesConnected());
  let timer: ReturnType<typeof setTimeout> | undefined;
  const wake = (): void => tell({ type: 'wake', at: Date.now() });
  const stopWatching = [onHeadphonesChange(onHeadphones), onForeground(wake)];

  function onHeadphones(connected: boolean | undefined): void {
    if (connected !== undefined) tell({ type: 'headphones', connected, at: Date.now() });
  }

  function onStatus(status: PlayerStatus): void {
    if (status.state !== 'finished') onHeadphones(headphonesConnected());
    tell({ type: 'status', ...status, at: Date.now() });
    if (status.state === 'playing' && progress.unplugged && !isOver(progress)) playback?.pause();
  }

  function resume(): void {
    tell({ type: 'resume', headphones: headphonesConnected(), at: Date.now() });
    if (!isOver(progress)) playback?.resume();
  }

  function finish(): void {
    clearTimeout(timer);
    stopWatching.forEach((stop) => stop());
    ending.abort();
    useIsListening.setState(false, true);
    void conclude(entryOf(progress)).then((outcome) =>
      useListening.setState((latest) => (latest?.resume === resume ? { outcome } : {})),
    );
  }

  function wakeAtDeadline(): void {
    clearTimeout(timer);
    const deadline = deadlineOf(progress);
    if (deadline !== undefined) timer = setTimeout(wake, deadline - Date.now());
  }

  function tell(event: ListeningEvent): void {
    const before = progress;
    progress = advance(before, event);
    if (progress === before) return;
    useListening.setState({ progress });
    if (isOver(progress)) return finish();
    // A phone resumes by itself after a call. Muted, it cannot reach the speaker before the headphones are checked.
    if (progress.phase !== before.phase) playback?.setMuted(progress.phase === 'paused');
    if (progress.unplugged && !before.unplugged) playback?.pause();
    const entry = needsCheckpoint(before, progress) && entryOf(progress);
    if (entry) void saveCheckpoint(entry);
    wakeAtDeadline();
  }

  useListening.setState({ progress, hint, resume, stop: () => tell({ type: 'stop', at: Date.now() }) }, true);
  wakeAtDeadline();
}

const untilStarted = (): Promise<void> =>
  new Promise((resolve) => {
    const unsubscribe = useListening.subscribe((session) => {
      if (session?.progress.phase === 'starting') return;
      unsubscribe();
      resolve();
    });
  });

/**
 * Resolves once the sound has begun or clearly will not, so that opening a screen cannot hold it up. False if a
 * session was under way already.
 */
export async function startListening(list: WordList, hint: string | undefined): Promise<boolean> {
  if (useIsListening.getState()) return false;
  useIsListening.setState(true, true);
  try {
    stopClip();
    await run(list, hint);
    await untilStarted();
    return true;
  } catch (error) {
    useIsListening.setState(false, true);
    throw error;
  }
}
