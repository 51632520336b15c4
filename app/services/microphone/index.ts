import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { CLIP_SAMPLE_RATE } from '@contract/wav';
import type { Microphone } from './types';

export const microphone: Microphone = {
  async open(onSound, mayAsk) {
    // Asking sends an Android app to the background for a moment, even when no prompt shows.
    let { granted } = await getRecordingPermissionsAsync();
    if (!granted && mayAsk) ({ granted } = await requestRecordingPermissionsAsync());
    if (!granted) return 'denied';

    // The file recorder cannot write WAV on Android. The stream gives 100 ms at a time, at a rate of its own choice.
    const stream = new AudioModule.AudioStream({ sampleRate: CLIP_SAMPLE_RATE, channels: 1, encoding: 'int16' });
    const buffers = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onSound(new Int16Array(data), sampleRate),
    );
    const close = (): void => {
      buffers.remove();
      stream.stop();
      stream.release();
    };
    try {
      await stream.start();
    } catch (error) {
      close();
      throw error;
    }
    return close;
  },
};
