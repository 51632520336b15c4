import type { Language } from '@contract/sounds';

export const LANGUAGE_NAMES: Record<Language, string> = {
  'en-US': 'English (US)',
  'en-GB': 'English (UK)',
  nl: 'Dutch',
};

// Where English is spoken with an r after vowels and American words, or where no region is given.
const AMERICAN_REGIONS = new Set([undefined, 'us', 'ca', 'pr', 'ph', 'gu', 'vi', 'as', 'mp', 'um']);

/** The first of the device's languages, most preferred first, that the app knows the sounds of. */
export function defaultLanguage(deviceLocaleTags: readonly string[]): Language {
  for (const tag of deviceLocaleTags) {
    const [language, ...subtags] = tag.toLowerCase().split(/[-_]/);
    if (language === 'nl') return 'nl';
    if (language === 'en') return AMERICAN_REGIONS.has(subtags.find((part) => part.length < 4)) ? 'en-US' : 'en-GB';
  }
  return 'en-US';
}
