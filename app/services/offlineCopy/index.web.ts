import type * as Phone from './index';

export const keepOfflineCopy: typeof Phone.keepOfflineCopy = (role) => {
  // Private windows have no service workers, and an update fails while offline. The app works on regardless.
  if ('serviceWorker' in navigator) navigator.serviceWorker.register(`/worker-${role}.js`).catch(() => undefined);
};
