// The native libraries under a listening session, as their sources describe them. Tracks go to a real folder.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

export const phone = { volume: 0.5, headphones: true, diskFull: false, mode: undefined, players: [] };

export const cache = fs.mkdtempSync(join(tmpdir(), 'listening-'));

class Entry {
  constructor(...parts) {
    this.uri = join(...parts.map((part) => part.uri ?? part));
    this.name = basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  list = () => fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  delete = () => fs.rmSync(this.uri);
  create() {
    fs.mkdirSync(dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '');
  }
  open() {
    const file = fs.openSync(this.uri, 'r+');
    return {
      offset: 0,
      writeBytes(bytes) {
        if (phone.diskFull) throw new Error('ENOSPC');
        this.offset += fs.writeSync(file, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(file),
    };
  }
}

export const fileSystem = { File: Entry, Directory: Entry, Paths: { cache } };

class Player {
  playing = false;
  muted = false;
  currentTime = 0;
  released = false;
  mode = phone.mode;
  constructor({ uri }) {
    this.file = fs.readFileSync(uri);
  }
  addListener(_, listener) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }
  /** Native events come later than the call that caused them, so a test sends them. */
  report(more = {}) {
    this.listener?.({
      currentTime: this.currentTime,
      playing: this.playing,
      didJustFinish: false,
      error: null,
      ...more,
    });
  }
  set(changes) {
    if (this.released) throw new Error('The player has been released.');
    Object.assign(this, changes);
  }
  play = () => this.set({ playing: true });
  pause = () => this.set({ playing: false });
  setActiveForLockScreen = (onLockScreen) => this.set({ onLockScreen });
  clearLockScreenControls = () => this.set({ onLockScreen: false });
  remove = () => this.set({ removed: true });
  release = () => this.set({ released: true });
}

export const audio = {
  setAudioModeAsync: async (mode) => void (phone.mode = mode),
  createAudioPlayer: (source) => phone.players[phone.players.push(new Player(source)) - 1],
};
