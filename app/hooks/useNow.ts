import { useEffect, useState } from 'react';
import { onForeground } from '@/services/activity';

/** The time, refreshed every `everyMs` and on return to the foreground. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refresh = (): void => setNow(Date.now());
    const timer = setInterval(refresh, everyMs);
    const stop = onForeground(refresh);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [everyMs]);
  return now;
}
