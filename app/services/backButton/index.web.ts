import type * as Phone from './index';

/** Quick presses can use up several before the page hears of the first. */
const SPARE_ENTRIES = 4;

const sparesLeft = (): number => (typeof history.state === 'number' ? history.state : 0);

function addSpares(): void {
  for (let spare = sparesLeft() + 1; spare <= SPARE_ENTRIES; spare++) history.pushState(spare, '');
}

/** Keeps spare history entries, so that the browser's Back acts as a phone's does and leaves only from the first screen. */
export const onBrowserBack: typeof Phone.onBrowserBack = (goBack) => {
  const popped = (): void => {
    if (sparesLeft() === SPARE_ENTRIES) return;
    if (goBack()) addSpares();
    else history.go(-sparesLeft() - 1);
  };
  // Browsers skip an entry that was added without a press.
  addEventListener('click', addSpares, true);
  addEventListener('popstate', popped);
  return () => {
    removeEventListener('click', addSpares, true);
    removeEventListener('popstate', popped);
  };
};
