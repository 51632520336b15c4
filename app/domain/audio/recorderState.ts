import type { Rejection } from './makeClip';

export type Trouble = Rejection | 'denied' | 'unavailable' | 'interrupted';

type Words = readonly { key: string; recorded: boolean }[];

export interface RecorderState {
  /** The word on show. With none, all of the words are listed. */
  key?: string;
  /** `starting` lasts until the microphone's first sound. `unsaved` holds a take that the device refused. */
  phase: 'idle' | 'starting' | 'recording' | 'saving' | 'unsaved';
  /** A hands-free run, which starts the next word by itself. */
  running?: boolean;
  justSaved?: string;
  playing?: string;
  trouble?: Trouble;
  saveFailure?: string;
}

export type RecorderEvent =
  | { type: 'show'; key: string | undefined }
  | { type: 'start'; handsFree: boolean }
  | { type: 'sound' | 'endRun' | 'save' | 'cancel' | 'played' }
  | { type: 'saved'; words: Words }
  | { type: 'saveFailed'; message: string }
  | { type: 'trouble'; trouble: Trouble }
  | { type: 'play'; key: string };

/** The first unrecorded word after `key`, going round to the start. */
export function nextUnrecorded(words: Words, key?: string): string | undefined {
  const at = words.findIndex((word) => word.key === key);
  return [...words.slice(at + 1), ...words.slice(0, Math.max(0, at))].find(({ recorded }) => !recorded)?.key;
}

export const isCapturing = ({ phase }: RecorderState): boolean => phase === 'starting' || phase === 'recording';
export const isMicrophoneTrouble = (trouble?: Trouble): boolean => trouble === 'denied' || trouble === 'unavailable';

export function recorderAfter(state: RecorderState, event: RecorderEvent): RecorderState {
  const { key, phase, running, justSaved, trouble } = state;
  const lasting = { key, justSaved };
  switch (event.type) {
    case 'show':
      if (phase !== 'idle') return state;
      return { ...state, key: event.key, trouble: isMicrophoneTrouble(trouble) ? trouble : undefined };
    case 'start':
      if (key === undefined || (phase !== 'idle' && phase !== 'unsaved')) return state;
      return { ...lasting, phase: 'starting', running: event.handsFree };
    case 'sound':
      if (phase === 'starting') return { ...state, phase: 'recording' };
      return isMicrophoneTrouble(trouble) ? { ...state, trouble: undefined } : state;
    case 'endRun':
      return { ...state, running: false };
    case 'save':
      return { ...lasting, phase: 'saving', running };
    case 'saved': {
      const next = nextUnrecorded(event.words, key);
      const goesOn = running && next !== undefined;
      return { key: next, justSaved: key, phase: goesOn ? 'recording' : 'idle', running: goesOn };
    }
    case 'saveFailed':
      return { ...lasting, phase: 'unsaved', saveFailure: event.message };
    case 'cancel':
      return { ...state, phase: isCapturing(state) ? 'idle' : phase, running: false };
    case 'trouble':
      if (event.trouble === 'interrupted' && !isCapturing(state)) return { ...state, running: false };
      return { ...recorderAfter(state, { type: 'cancel' }), trouble: event.trouble };
    case 'play':
      return phase === 'idle' ? { ...state, playing: event.key } : state;
    case 'played':
      return { ...state, playing: undefined };
  }
}
