export const WAV_HEADER_BYTES = 44;
export const CLIP_SAMPLE_RATE = 48000;

export interface Wav {
  sampleRate: number;
  samples: Int16Array;
}

const PCM = 1;
const EXTENSIBLE = 0xfffe;
/** What a program writing to a pipe puts where it cannot know the length. */
const UNKNOWN_LENGTH = 0xffffffff;
const RATES = { min: 1000, max: 768_000 };

const tagAt = (bytes: Uint8Array, at: number): string => String.fromCharCode(...bytes.subarray(at, at + 4));

function readSampleRate(view: DataView, at: number, size: number): number {
  if (size < 16) throw new Error('The WAV file’s format is incomplete.');
  const tag = view.getUint16(at, true);
  const encoding = tag === EXTENSIBLE && size >= 26 ? view.getUint16(at + 24, true) : tag;
  const channels = view.getUint16(at + 2, true);
  const rate = view.getUint32(at + 4, true);
  const bits = view.getUint16(at + 14, true);
  if (encoding !== PCM) throw new Error('The WAV file must hold plain PCM sound.');
  if (channels !== 1) throw new Error(`The WAV file must be mono, but it has ${channels} channels.`);
  if (bits !== 16) throw new Error(`The WAV file must be 16-bit, but it is ${bits}-bit.`);
  if (rate < RATES.min || rate > RATES.max) throw new Error(`The WAV file has an impossible sample rate: ${rate} Hz.`);
  return rate;
}

// Typed arrays use the machine's byte order, which is WAV's on every phone and server.
function samplesAt(bytes: Uint8Array, at: number, size: number): Int16Array {
  if (size % 2) throw new Error('The WAV file ends in the middle of a sample.');
  const start = bytes.byteOffset + at;
  if (start % 2 === 0) return new Int16Array(bytes.buffer, start, size / 2);
  return new Int16Array(bytes.buffer.slice(start, start + size));
}

/** Reads 16-bit mono PCM at any rate. The samples share memory with `bytes` where alignment allows. */
export function readWav(bytes: Uint8Array): Wav {
  if (tagAt(bytes, 0) !== 'RIFF' || tagAt(bytes, 8) !== 'WAVE') throw new Error('This is not a WAV file.');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let sampleRate: number | undefined;
  for (let at = 12; at + 8 <= bytes.length;) {
    const tag = tagAt(bytes, at);
    const stated = view.getUint32(at + 4, true);
    at += 8;
    const size = tag === 'data' && stated === UNKNOWN_LENGTH ? bytes.length - at : stated;
    if (at + size > bytes.length) break;
    if (tag === 'fmt ') sampleRate = readSampleRate(view, at, size);
    if (tag === 'data') {
      if (sampleRate === undefined) throw new Error('The WAV file does not state its format.');
      return { sampleRate, samples: samplesAt(bytes, at, size) };
    }
    at += size + (size % 2);
  }
  throw new Error('The WAV file is cut short.');
}

export function wavHeader(sampleCount: number, sampleRate: number): Uint8Array<ArrayBuffer> {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const writeTag = (at: number, tag: string): void =>
    [...tag].forEach((c, i) => view.setUint8(at + i, c.charCodeAt(0)));
  writeTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + sampleCount * 2, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true);
  view.setUint16(20, PCM, true);
  view.setUint16(22, 1, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * 2, true);
  view.setUint16(32, 2, true);
  view.setUint16(34, 16, true);
  writeTag(36, 'data');
  view.setUint32(40, sampleCount * 2, true);
  return header;
}

export function writeWav(samples: Int16Array, sampleRate: number): Uint8Array<ArrayBuffer> {
  const file = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  file.set(wavHeader(samples.length, sampleRate));
  file.set(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), WAV_HEADER_BYTES);
  return file;
}
