import type { ReactElement } from 'react';
import { Button, IconButton, Row } from '@/design-system';
import type { RecorderState } from '@/domain/audio/recorderState';
import type { Recorder } from './recorder';
import type { RecorderWord } from './types';

interface Props {
  word: RecorderWord;
  recorder: Recorder;
  state: RecorderState;
}

/** A word with Replay and Redo, or with Record while it has no clip. */
export function WordRow({ word: { key, text, recorded }, recorder, state }: Props): ReactElement {
  const disabled = state.phase !== 'idle';
  const playing = state.playing === key;
  const action = recorded ? 'Redo' : 'Record';
  const controls = (
    <>
      {recorded && (
        <IconButton
          icon={playing ? 'stop' : 'play'}
          label={`${playing ? 'Stop' : 'Replay'} ${text}`}
          disabled={disabled}
          onPress={() => recorder.replay(key)}
        />
      )}
      {state.key !== key && (
        <Button
          compact
          look="secondary"
          label={action}
          aria-label={`${action} ${text}`}
          disabled={disabled}
          onPress={() => recorder.show(key)}
        />
      )}
    </>
  );
  return <Row dense title={text} detail={recorded ? 'Recorded' : 'Not recorded yet'} trailing={controls} />;
}
