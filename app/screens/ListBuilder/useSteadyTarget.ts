import { useMemo } from 'react';
import type { Target } from '@contract/sounds';

/** The same object for as long as it is the same target, so that rows are not drawn again. */
export function useSteadyTarget(target: Target | null): Target | null {
  const { sound, position } = target ?? {};
  return useMemo(() => (sound && position ? { sound, position } : null), [sound, position]);
}
