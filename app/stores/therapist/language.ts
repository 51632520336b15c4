import { getLocales } from 'expo-localization';
import { languageSchema, type Language } from '@contract/sounds';
import { defaultLanguage } from '@/domain/sounds';
import { createSlot } from '@/stores/records/slot';

export const chosenLanguage = createSlot('therapist-language', languageSchema);

let ofDevice: Language | undefined;
const deviceLanguage = (): Language =>
  (ofDevice ??= defaultLanguage(getLocales().map(({ languageTag }) => languageTag)));

/** The language of new lists and of the Library. */
export const useLanguage = (): Language => chosenLanguage.use() ?? deviceLanguage();
export const setLanguage = chosenLanguage.set;
