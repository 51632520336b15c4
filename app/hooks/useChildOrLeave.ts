import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Child } from '@/domain/records';
import type { ParentNavigation } from '@/navigators/stacks/ParentStack/types';
import { useChild } from '@/stores/children';

/** The child that a screen is about. Once it is deleted, here or on a family device, this returns to Children. */
export function useChildOrLeave(childId: string): Child | undefined {
  const navigation = useNavigation<ParentNavigation>();
  const child = useChild(childId);
  const gone = !child;
  useEffect(() => {
    if (gone) navigation.popTo('Children');
  }, [gone, navigation]);
  return child;
}
