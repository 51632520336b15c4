import type * as Phone from './index';

/** Keeps one spare history entry, so that the browser's Back acts as a phone's does and leaves only from the first screen. */
export const onBrowserBack: typeof Phone.onBrowserBack = (goBack) => {
  const addSpare = (): void => {
    if (history.state !== 'spare') history.pushState('spare', '');
  };
  const popped = (): void => {
    if (history.state === 'spare') return;
    if (goBack()) addSpare();
    else history.back();
  };
  // Browsers skip an entry that was added without a press.
  addEventListener('click', addSpare, true);
  addEventListener('popstate', popped);
  return () => {
    removeEventListener('click', addSpare, true);
    removeEventListener('popstate', popped);
  };
};
