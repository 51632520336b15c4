import { useNavigation } from '@react-navigation/native';
import type { Language } from '@contract/sounds';
import { confirm } from '@/design-system';
import type { BankWord } from '@/domain/builder';
import { describeEffect } from '@/domain/therapist/wording';
import type { TherapistNavigation } from '@/navigators/stacks/TherapistStack/types';
import { listsUsing } from '@/stores/therapist';

/** Opens Record for one word, after naming the lists that a new recording would touch. Close any sheet first. */
export function useRecordWord(language: Language): (word: BankWord) => Promise<void> {
  const navigation = useNavigation<TherapistNavigation>();
  return async ({ text, recorded, libraryWord }) => {
    const message = recorded && libraryWord && describeEffect(listsUsing(libraryWord), 're-record');
    if (message && !(await confirm({ title: `Re-record “${text}”?`, message, yes: 'Re-record' }))) return;
    navigation.navigate('RecordWords', { texts: [text], language });
  };
}
