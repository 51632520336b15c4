import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back once what a screen is about has been deleted, here or on another device. */
export function useLeaveWhen(gone: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!gone) return;
    if (navigation.isFocused()) return navigation.goBack();
    return navigation.addListener('focus', () => navigation.goBack());
  }, [gone, navigation]);
}
