import AsyncStorage from '@react-native-async-storage/async-storage';

export const storedKeys = (): Promise<readonly string[]> => AsyncStorage.getAllKeys();
