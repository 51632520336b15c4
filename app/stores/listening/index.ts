import { create } from 'zustand';
import { trackFiles } from '@/services/track';
import { logLeftovers } from './checkpoints';

/** True from Start until the session has ended. */
export const useIsListening = create<boolean>(() => false);

/** Logs the session that a killed app left behind, once, and removes its track. */
export function logInterruptedSession(): Promise<void> {
  trackFiles.removeStale();
  return logLeftovers();
}
