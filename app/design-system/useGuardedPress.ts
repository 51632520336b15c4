import { useRef, useState } from 'react';
import { showFailure } from './toasts';

export type PressHandler = () => unknown;

const BUSY_AFTER_MS = 150;

/** Ignores presses while the handler's promise is pending, and shows its failure, so that no screen has to. */
export function useGuardedPress(handler: PressHandler): { press: () => void; busy: boolean } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const press = (): void => {
    if (running.current) return;
    let result: unknown;
    try {
      result = handler();
    } catch (error) {
      showFailure(error);
    }
    if (!(result instanceof Promise)) return;
    running.current = true;
    const slow = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    void result.catch(showFailure).finally(() => {
      clearTimeout(slow);
      running.current = false;
      setBusy(false);
    });
  };
  return { press, busy };
}
