import { useEffect } from 'react';
import { warmUpWordBank } from '@/domain/builder';
import { useLanguage, useShelfLoaded, useDesk } from '@/stores/therapist';

/** Works out every word's sounds while the therapist reads the first screen, so that the builder opens at once. */
export function useWarmWordBank(): void {
  const [desk, loaded, language] = [useDesk(), useShelfLoaded('library'), useLanguage()];
  useEffect(() => {
    if (desk && loaded) void warmUpWordBank(language, [...desk.view.getState().words.values()]);
  }, [desk, loaded, language]);
}
