import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export const isInForeground = (): boolean => AppState.currentState !== 'background';

/** Each returns the function that stops listening. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

export function onOnline(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
}
