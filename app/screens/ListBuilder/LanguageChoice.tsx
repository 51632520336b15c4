import type { ReactElement } from 'react';
import { LANGUAGES, type Language } from '@contract/sounds';
import { Segments } from '@/design-system';
import { LANGUAGE_NAMES, soundCatalogue } from '@/domain/sounds';
import { setLanguage } from '@/stores/therapist';
import type { DraftAtWork } from './useDraft';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Changes this list's language, and the one that the next list opens in. */
export function LanguageChoice({ draft }: { draft: DraftAtWork }): ReactElement {
  function choose(language: Language): Promise<void> {
    draft.change((workings) => {
      const { sound, position } = workings.chosen ?? {};
      const exists = soundCatalogue(language).some(
        (info) => info.sound === sound && position && info.positions.includes(position),
      );
      return { ...workings, language, chosen: exists ? workings.chosen : null, offered: [] };
    });
    return setLanguage(language);
  }
  return <Segments label="Language" options={OPTIONS} value={draft.list.language} onChange={choose} />;
}
