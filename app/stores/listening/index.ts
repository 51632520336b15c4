import { create } from 'zustand';

/** Whether a session is under way. */
export const useIsListening = create<boolean>(() => false);

/** Logs the session that a killed app left behind, once. */
export async function logInterruptedSession(): Promise<void> {}
