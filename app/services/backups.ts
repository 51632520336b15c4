import { Platform } from 'react-native';
import blobUtil from 'react-native-blob-util';

export const withoutScheme = ({ uri }: { uri: string }): string => uri.replace(/^file:\/\//, '');

/** Phones only. Android's backups are off for the whole app. The library adds "file://" and reads the result as a URL. */
export async function keepOutOfBackups(fileOrFolder: { uri: string }): Promise<void> {
  if (Platform.OS === 'ios') await blobUtil.ios.excludeFromBackupKey(withoutScheme(fileOrFolder));
}
