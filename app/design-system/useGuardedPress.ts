import { useRef, useState } from 'react';
import { hideToast, showFailure, useToasts, type Toast } from './toasts';

export type PressHandler = () => unknown;

const BUSY_AFTER_MS = 150;

/** Ignores presses while the handler's promise is pending, and shows its failure, so that no screen has to. */
export function useGuardedPress(handler: PressHandler): { press: () => void; busy: boolean } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const lastFailure = useRef<Toast>(undefined);

  const fail = (error: unknown): void => {
    showFailure(error);
    lastFailure.current = useToasts.getState().toast;
  };

  const press = (): void => {
    if (running.current) return;
    if (lastFailure.current && useToasts.getState().toast === lastFailure.current) hideToast();
    let result: unknown;
    try {
      result = handler();
    } catch (error) {
      fail(error);
    }
    if (!(result instanceof Promise)) return;
    running.current = true;
    const slow = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    void result.catch(fail).finally(() => {
      clearTimeout(slow);
      running.current = false;
      setBusy(false);
    });
  };
  return { press, busy };
}
