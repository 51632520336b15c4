import type * as Phone from './index';

/** No browser tells a page the system's volume. */
export const systemVolume: typeof Phone.systemVolume = async () => undefined;
