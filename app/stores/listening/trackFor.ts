import type { ListeningSettings } from '@contract/listeningSettings';
import { clipMsOf, layOutTrack, planSession, type Track, type TrackClip } from '@/domain/listening';
import type { ListWord, WordList } from '@/domain/records';
import { clipPathOf } from '@/domain/records/clipPaths';
import { readClip, useClips } from '@/stores/clips';

function clipOf(word: ListWord): TrackClip {
  const path = clipPathOf(word);
  const unreadable = (cause?: unknown): never => {
    const remedy = word.remoteAudio ? 'It will be downloaded again.' : 'Please record that word again.';
    // The clip store forgets a clip that is gone or damaged, and the list then needs that word again.
    const problem = useClips.getState().has(path)
      ? 'could not be read. Please try again.'
      : `is missing or damaged. ${remedy}`;
    throw new Error(`The recording of “${word.text}” ${problem}`, { cause });
  };
  return { bytes: useClips.getState().get(path) ?? unreadable(), read: () => readClip(path).catch(unreadable) };
}

/** A freshly shuffled session of the list. */
export function trackFor(list: WordList, settings: ListeningSettings): { track: Track; plannedMs: number } {
  const clips = list.words.map(clipOf);
  const durations = clips.map(({ bytes }) => clipMsOf(bytes));
  const plan = planSession(durations, settings, Math.random);
  const plays = plan.order.flatMap((word) => clips[word] ?? []);
  return { track: layOutTrack(plays, settings.pauseMs), plannedMs: plan.ms };
}
