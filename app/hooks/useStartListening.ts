import { useNavigation } from '@react-navigation/native';
import type { WordList } from '@/domain/records';
import type { ParentNavigation } from '@/navigators/stacks/ParentStack/types';

export function useStartListening(): (list: WordList) => Promise<void> {
  const navigation = useNavigation<ParentNavigation>();
  return async ({ childId, id }) => navigation.navigate('Listening', { childId, listId: id });
}
