import { getVolume } from 'react-native-volume-manager';

/** The media volume from 0 to 1, or undefined when it is not known. iOS can answer 0 before it knows. */
export const systemVolume = (): Promise<number | undefined> =>
  getVolume().then(
    ({ volume }) => volume || undefined,
    () => undefined,
  );
