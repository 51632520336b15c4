import { openSettings } from 'expo-linking';

/** Opens this app's page in the system settings. Undefined in a browser, which has no way to. */
export const openSystemSettings: (() => Promise<void>) | undefined = openSettings;
