import type { ReactElement } from 'react';
import { Banner, Button } from '@/design-system';
import { isMicrophoneTrouble, type RecorderState, type Trouble } from '@/domain/audio/recorderState';
import { openSystemSettings } from '@/services/systemSettings';
import type { Recorder } from './recorder';

const MESSAGES: Record<Trouble, string> = {
  silent: "We didn't hear a word that time. Tap the microphone and try again.",
  faint: 'That was hard to hear. Try again a little closer, or somewhere quieter.',
  interrupted: 'The recording was interrupted. Tap the microphone and say the word again.',
  unavailable: 'The microphone could not start. Check that it is connected and that no call or other app is using it.',
  denied: `Microphone access is turned off, and the app needs it to record your words. ${
    openSystemSettings
      ? 'Allow it in Settings, then come back.'
      : "Allow it in your browser's site settings, behind the icon beside the address, then try again."
  }`,
};

export function TroubleBanner({ recorder, state }: { recorder: Recorder; state: RecorderState }): ReactElement | null {
  const { trouble, saveFailure } = state;
  if (saveFailure) {
    return (
      <Banner kind="failure" message={saveFailure}>
        <Button compact label="Save again" onPress={recorder.saveAgain} />
      </Banner>
    );
  }
  if (!trouble) return null;
  return (
    <Banner kind="warning" message={MESSAGES[trouble]}>
      {trouble === 'denied' && openSystemSettings ? (
        <Button compact label="Open settings" onPress={openSystemSettings} />
      ) : (
        isMicrophoneTrouble(trouble) && <Button compact label="Try again" onPress={() => recorder.wake(true)} />
      )}
    </Banner>
  );
}
