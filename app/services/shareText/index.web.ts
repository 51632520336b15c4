import type * as Phone from './index';

const KEPT_MS = 60_000;

export const shareText: typeof Phone.shareText = async (fileName, text) => {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
};
