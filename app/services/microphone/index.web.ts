import type { Microphone } from './types';

// Each of these can take an /s/ or /f/ for noise.
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false, channelCount: 1 };
const ONE_INPUT = { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' } as const;

// Kept for the life of the page, so that the worklet is fetched once.
let context: AudioContext | undefined;
let hasWorklet = false;

async function askForStream(mayAsk: boolean): Promise<MediaStream | 'denied'> {
  if (!mayAsk) {
    const permission = await navigator.permissions.query({ name: 'microphone' }).catch(() => undefined);
    if (permission?.state === 'denied') return 'denied';
  }
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
  } catch (error) {
    if ((error as Error).name === 'NotAllowedError') return 'denied';
    throw error;
  }
}

export const microphone: Microphone = {
  async open(onSound, mayAsk) {
    const stream = await askForStream(mayAsk);
    if (stream === 'denied') return stream;
    const audio = (context ??= new AudioContext());
    const release = (): void => {
      for (const track of stream.getTracks()) track.stop();
      void audio.suspend();
    };
    try {
      if (!hasWorklet) await audio.audioWorklet.addModule('/microphone-worklet.js');
      hasWorklet = true;
      const source = audio.createMediaStreamSource(stream);
      const tap = new AudioWorkletNode(audio, 'microphone', ONE_INPUT);
      // An unplugged microphone gives zeros. Passing nothing on lets the caller notice.
      tap.port.onmessage = ({ data }: MessageEvent<Int16Array>) => stream.active && onSound(data, audio.sampleRate);
      source.connect(tap);
      void audio.resume();
      return () => {
        tap.port.onmessage = null;
        tap.port.postMessage('close');
        source.disconnect();
        release();
      };
    } catch (error) {
      release();
      throw error;
    }
  },
};
