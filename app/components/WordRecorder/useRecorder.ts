import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import { confirm } from '@/design-system';
import type { RecorderState } from '@/domain/audio/recorderState';
import { onForeground } from '@/services/activity';
import { handsFree } from '@/stores/handsFree';
import { createRecorder, type Recorder } from './recorder';
import type { RecorderWord, WordRecorderProps } from './types';

const LEAVE_UNSAVED = {
  title: 'Leave without this word?',
  message: 'It has not been saved yet. Your other words are safe.',
  yes: 'Leave',
  no: 'Stay',
  danger: true,
};

/** A recorder that listens only while its screen is on top and the app is in front. */
export function useRecorder<Word extends RecorderWord>(props: WordRecorderProps<Word>): [Recorder, RecorderState] {
  const navigation = useNavigation();
  const [latest] = useState(() => createStore(() => props));
  useLayoutEffect(() => latest.setState(props, true));
  const [recorder] = useState(() => createRecorder(latest.getState));
  const state = useStore(recorder.state);

  useEffect(() => void handsFree.load(), []);

  useFocusEffect(
    useCallback(() => {
      void recorder.wake(true);
      // Asking again on return would loop: Android's prompt itself takes the app to the background and back.
      const stopWaking = onForeground(() => void recorder.wake(false));
      const leaving = AppState.addEventListener('change', (now) => now === 'background' && recorder.sleep());
      return () => {
        stopWaking();
        leaving.remove();
        recorder.sleep();
      };
    }, [recorder]),
  );

  usePreventRemove(state.phase === 'unsaved', ({ data }) => {
    void confirm(LEAVE_UNSAVED).then((leave) => leave && navigation.dispatch(data.action));
  });
  return [recorder, state];
}
