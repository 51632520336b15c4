import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { playClips, stopClip } from '@/services/player';
import { output } from '@/services/player/output';
import { readClip } from '@/stores/clips';
import { fetchClip } from '@/stores/therapist';

let latest = 0;

export function stopHearing(): void {
  latest++;
  stopClip();
}

async function hear(audioIds: readonly string[], pauseMs = 0): Promise<void> {
  stopHearing();
  output.allowSound();
  const own = latest;
  const wavs = await Promise.all(audioIds.map(async (id) => readClip(await fetchClip(id))));
  if (own === latest) await playClips(wavs, pauseMs);
}

/** Plays library clips, downloading them if need be, until they end, others start or the screen is left. */
export function useHearing(): typeof hear {
  useFocusEffect(useCallback(() => stopHearing, []));
  return hear;
}
