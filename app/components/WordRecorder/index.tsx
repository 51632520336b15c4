import type { ReactElement } from 'react';
import { Button, ScreenFrame } from '@/design-system';
import type { RecorderWord, WordRecorderProps } from './types';

export type { RecorderWord } from './types';

/** A whole screen, frame and title included, that records words one after another. */
export function WordRecorder<Word extends RecorderWord>({ onDone }: WordRecorderProps<Word>): ReactElement {
  return <ScreenFrame title="Record" footer={<Button label="Done" onPress={onDone} />} />;
}
