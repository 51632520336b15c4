import { createStore, type StoreApi } from 'zustand';
import { messageOf, showFailure } from '@/design-system';
import { createCapture } from '@/domain/audio/capture';
import { levelOf } from '@/domain/audio/frames';
import { makeClip } from '@/domain/audio/makeClip';
import {
  isCapturing,
  nextUnrecorded,
  recorderAfter,
  type RecorderEvent,
  type RecorderState,
  type Trouble,
} from '@/domain/audio/recorderState';
import type { Take } from '@/domain/audio/take';
import { createLine } from '@/services/microphone/line';
import { playClip, stopClip } from '@/services/player';
import type { RecorderWord, WordRecorderProps } from './types';

export const LEVELS_KEPT = 28;

export interface Recorder {
  state: StoreApi<RecorderState>;
  /** The microphone's latest levels in decibels, oldest first. */
  levels: StoreApi<number[]>;
  /** The screen is in view, or no longer is. */
  wake: (mayAsk: boolean) => Promise<void>;
  sleep: () => void;
  tapMicrophone: (handsFree: boolean) => void;
  show: (key: string | undefined) => void;
  /** Stops it instead if it is playing. */
  replay: (key: string) => void;
  saveAgain: () => Promise<void>;
}

/** Joins the microphone, the takes and the player to the recorder's state. */
export function createRecorder<Word extends RecorderWord>(props: () => WordRecorderProps<Word>): Recorder {
  const state = createStore<RecorderState>(() => ({
    key: props().startAt ?? nextUnrecorded(props().words),
    phase: 'idle',
  }));
  const levels = createStore<number[]>(() => []);
  const now = state.getState;
  const send = (event: RecorderEvent): void => state.setState(recorderAfter(now(), event), true);
  const wordAt = (key?: string): Word | undefined => props().words.find((word) => word.key === key);
  let awake = false;
  let replays = 0;
  let unsaved: { word: Word; wav: Uint8Array<ArrayBuffer> } | undefined;

  const capture = createCapture(finishTake);
  const line = createLine((piece, sampleRate) => {
    send({ type: 'sound' });
    if (now().phase === 'recording') levels.setState((old) => [...old.slice(1 - LEVELS_KEPT), levelOf(piece)], true);
    capture.hear(piece, sampleRate);
  }, giveUp);

  function giveUp(trouble: Trouble): void {
    capture.reset();
    send({ type: 'trouble', trouble });
  }

  function closeLine(): Promise<void> {
    capture.reset();
    return line.close();
  }

  /** The microphone is open between words, for the pre-roll, but only while a word is waiting for it. */
  function settleLine(mayAsk = true): Promise<void> {
    return awake && now().key !== undefined && now().playing === undefined ? line.open(mayAsk) : closeLine();
  }

  function beginTake(): void {
    levels.setState([], true);
    capture.begin(now().running ? wordAt(now().key)?.text : undefined);
  }

  function finishTake(take: Take): void {
    const [word, clip] = [wordAt(now().key), makeClip(take)];
    if (!word) return send({ type: 'cancel' });
    if ('rejected' in clip) return giveUp(clip.rejected);
    unsaved = { word, wav: clip.wav };
    void save();
  }

  async function save(): Promise<void> {
    if (!unsaved || now().phase === 'saving') return;
    send({ type: 'save' });
    try {
      await props().onClip(unsaved.word, unsaved.wav);
    } catch (error) {
      return send({ type: 'saveFailed', message: messageOf(error) });
    }
    unsaved = undefined;
    send({ type: 'saved', words: props().words });
    if (now().running) beginTake();
    if (now().key !== undefined) return;
    void closeLine();
    if (awake && props().doneByItself) props().onDone();
  }

  function stopReplay(): void {
    replays++;
    if (now().playing === undefined) return;
    stopClip();
    send({ type: 'played' });
  }

  async function play(word: Word): Promise<void> {
    const own = replays;
    try {
      const [wav] = await Promise.all([props().loadClip(word), closeLine()]);
      if (own === replays) await playClip(wav);
    } catch (error) {
      showFailure(error);
    }
    if (own !== replays) return;
    send({ type: 'played' });
    await settleLine(false);
  }

  return {
    state,
    levels,
    saveAgain: save,
    wake(mayAsk) {
      awake = true;
      return settleLine(mayAsk);
    },
    sleep() {
      awake = false;
      stopReplay();
      giveUp('interrupted');
      void closeLine();
    },
    tapMicrophone(handsFree) {
      const { phase, running } = now();
      if (phase === 'saving') return send({ type: 'endRun' });
      if (phase === 'recording' && running && now().justSaved !== undefined) {
        // In the middle of a run this is no double tap, even if the word has only just appeared.
        send({ type: 'endRun' });
        if (capture.end()) return;
        capture.reset();
        return send({ type: 'cancel' });
      }
      if (isCapturing(now())) return void (capture.end() && send({ type: 'endRun' }));
      stopReplay();
      send({ type: 'start', handsFree });
      beginTake();
      void settleLine();
    },
    show(key) {
      stopReplay();
      send({ type: 'show', key });
      void settleLine();
    },
    replay(key) {
      const word = now().playing === key ? undefined : wordAt(key);
      stopReplay();
      if (!word || now().phase !== 'idle') return void settleLine(false);
      send({ type: 'play', key });
      void play(word);
    },
  };
}
