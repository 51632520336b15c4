export interface RecorderWord {
  /** Unique in the list, and the same after the word has been recorded. */
  key: string;
  text: string;
  recorded: boolean;
}

export interface WordRecorderProps<Word extends RecorderWord> {
  /** At least one. Keep a word in the list once it is recorded, so that it can be replayed and redone. */
  words: readonly Word[];
  /** The key of the word to open on, recorded or not. By default, the first that is unrecorded. */
  startAt?: string;
  /** Shown under the word. */
  note?: string;
  /** Stores a finished 48 kHz WAV. If it rejects, its message is shown and the take can be saved again. */
  onClip: (word: Word, wav: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** The stored WAV of a recorded word, for Replay. */
  loadClip: (word: Word) => Promise<Uint8Array>;
  /** The Done button, offered once every word is recorded. */
  onDone: () => unknown;
  /** Calls `onDone` as soon as the last word is saved. */
  doneByItself?: boolean;
}
