import type * as Phone from './index';

// AsyncStorage asks for each key by its number, which is slow with years of sessions.
export const storedKeys: typeof Phone.storedKeys = async () => Object.keys(localStorage);
