import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tick under the finger. Phones without a motor ignore it. */
export function feelTick(): void {
  if (Platform.OS !== 'web') void selectionAsync().catch(() => undefined);
}
