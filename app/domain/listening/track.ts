import { CLIP_SAMPLE_RATE, readWav, WAV_HEADER_BYTES, wavHeader } from '@contract/wav';
import { clipMsOf, SAMPLES_PER_MS } from './length';

/** A stored clip whose size is known before it is read. */
export interface TrackClip {
  bytes: number;
  read: () => Promise<Uint8Array>;
}

/** Bytes that stand at each of `offsets` in the file. Loaded on demand, so that one clip at a time is in memory. */
interface TrackPiece {
  offsets: number[];
  load: () => Promise<Uint8Array<ArrayBuffer>>;
}

/** A WAV file in which everything outside the pieces is zero, which is silence. */
export interface Track {
  bytes: number;
  pieces: TrackPiece[];
}

// Multiplies both halves by 45,824 / 65,536, which is just under the cap of 0.7.
const capPair = (pair: number): number => (((pair >> 16) * 45824) & -0x10000) | ((((pair << 16) >> 16) * 45824) >>> 16);

/** A quieter copy. Without a JIT, `map` over two whole-number samples at a time beats loops and look-up tables. */
function capped(samples: Int16Array): Uint8Array<ArrayBuffer> {
  const pairs = new Int32Array(Math.ceil(samples.length / 2));
  new Int16Array(pairs.buffer).set(samples);
  return new Uint8Array(pairs.map(capPair).buffer, 0, samples.byteLength);
}

const sampleCountOf = (clip: TrackClip): number => Math.round(clipMsOf(clip.bytes) * SAMPLES_PER_MS);

async function loadCapped(clip: TrackClip): Promise<Uint8Array<ArrayBuffer>> {
  const { samples } = readWav(await clip.read());
  return capped(samples.subarray(0, sampleCountOf(clip)));
}

/** The clips in order, each with a pause after it. A clip that comes several times is read and capped once. */
export function layOutTrack(plays: TrackClip[], pauseMs: number): Track {
  const pieces = new Map<TrackClip, TrackPiece>();
  let samples = 0;
  for (const clip of plays) {
    const piece = pieces.get(clip) ?? { offsets: [], load: () => loadCapped(clip) };
    pieces.set(clip, piece);
    piece.offsets.push(WAV_HEADER_BYTES + samples * 2);
    samples += sampleCountOf(clip) + Math.round(pauseMs * SAMPLES_PER_MS);
  }
  const header = { offsets: [0], load: async () => wavHeader(samples, CLIP_SAMPLE_RATE) };
  return { bytes: WAV_HEADER_BYTES + samples * 2, pieces: [header, ...pieces.values()] };
}

/**
 * Writes the track into a new file. The pauses are never written: a gap in a file reads as zeros on both phones, and
 * takes no room.
 */
export async function writeTrack(track: Track, writeAt: (offset: number, bytes: Uint8Array) => void): Promise<void> {
  writeAt(track.bytes - 1, new Uint8Array(1));
  for (const { offsets, load } of track.pieces) {
    const bytes = await load();
    for (const offset of offsets) writeAt(offset, bytes);
  }
}
