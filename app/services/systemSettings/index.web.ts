import type * as Phone from './index';

export const openSystemSettings: typeof Phone.openSystemSettings = undefined;
