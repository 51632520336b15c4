import { useState, type ReactElement } from 'react';
import { Button, showFailure } from '@/design-system';
import { stopHearing, useHearing } from '@/hooks/useHearing';
import type { DraftAtWork } from './useDraft';

/** Enough to judge voice and pace, without downloading a long list first. */
const MOST_WORDS = 20;

/** Plays the recorded words once, with the pauses that the child will get. */
export function PreviewButton({ draft: { words, settings } }: { draft: DraftAtWork }): ReactElement | null {
  const hear = useHearing();
  const [playing, setPlaying] = useState<symbol>();
  const audioIds = words.flatMap(({ libraryWord }) => libraryWord?.audioFileId ?? []).slice(0, MOST_WORDS);

  function play(): void {
    const own = Symbol('preview');
    setPlaying(own);
    void hear(audioIds, settings.pauseMs)
      .catch(showFailure)
      .finally(() => setPlaying((current) => (current === own ? undefined : current)));
  }

  function stop(): void {
    stopHearing();
    setPlaying(undefined);
  }

  if (playing) return <Button compact look="secondary" icon="stop" label="Stop preview" onPress={stop} />;
  return audioIds.length > 0 ? <Button compact look="secondary" icon="play" label="Preview" onPress={play} /> : null;
}
