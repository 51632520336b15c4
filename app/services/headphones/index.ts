import { NativeEventEmitter, NativeModules } from 'react-native';
import { isHeadphonesConnectedSync } from 'react-native-device-info';

/** Undefined where the device cannot tell. A phone can miss USB and LE Audio headphones, and counts Bluetooth speakers. */
export const headphonesConnected = (): boolean | undefined => isHeadphonesConnectedSync();

/** Android sends no event when Bluetooth headphones go, so also ask `headphonesConnected` while playing. */
export function onHeadphonesChange(listener: (connected: boolean) => void): () => void {
  const events = new NativeEventEmitter(NativeModules.RNDeviceInfo);
  const subscription = events.addListener('RNDeviceInfo_headphoneConnectionDidChange', listener);
  return () => subscription.remove();
}
