import type * as Phone from './index';

export const headphonesConnected: typeof Phone.headphonesConnected = () => undefined;

async function countOutputs(): Promise<number> {
  const devices = await navigator.mediaDevices.enumerateDevices().catch(() => []);
  return devices.filter(({ kind }) => kind === 'audiooutput').length;
}

/** A browser shows at most that a sound output came or went, and only once it may use the microphone. */
export const onHeadphonesChange: typeof Phone.onHeadphonesChange = (listener) => {
  const watching = new AbortController();
  let outputs = countOutputs();
  const compare = async (): Promise<void> => {
    const [before, after] = await Promise.all([outputs, (outputs = countOutputs())]);
    if (after !== before && !watching.signal.aborted) listener(after > before);
  };
  navigator.mediaDevices.addEventListener('devicechange', compare, { signal: watching.signal });
  return () => watching.abort();
};
