import { useEffect } from 'react';
import { showFailure } from '@/design-system';
import { purgeDeleted } from '@/stores/deletions';
import { startFamilySync } from '@/stores/family';
import { loadHistory } from '@/stores/history';
import { logInterruptedSession } from '@/stores/listening';

/** What goes on behind a parent's screens, begun once the first one has been drawn. */
export function useFamilyWork(): void {
  useEffect(() => {
    let stops: (() => void)[] = [];
    const timer = setTimeout(() => {
      logInterruptedSession().catch(showFailure);
      loadHistory().then(purgeDeleted).catch(showFailure);
      stops = [startFamilySync()];
    }, 0);
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, []);
}
