import { create } from 'zustand';

export interface Toast {
  message: string;
  failure?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export const useToasts = create<{ toast?: Toast }>(() => ({}));

export function showToast(message: string, action?: Toast['action']): void {
  useToasts.setState({ toast: { message, action } });
}

export const messageOf = (error: unknown): string =>
  error instanceof Error && error.message ? error.message : 'That did not work. Please try again.';

/** Shows an error's message until it is dismissed, so errors should carry a sentence for a person. */
export function showFailure(error: unknown): void {
  useToasts.setState({ toast: { message: messageOf(error), failure: true } });
}

export function hideToast(): void {
  useToasts.setState({ toast: undefined });
}

/** For a screen that is closing: an Undo that it offered can no longer work. */
export function withdrawOffer(): void {
  if (useToasts.getState().toast?.action) hideToast();
}
