import type * as Phone from './index';

const LOCK = 'speech-therapy-listening';
/** A page that is being reloaded can hold the lock for a moment longer. */
const PATIENCE_MS = 700;

export const becomeSoleWriter: typeof Phone.becomeSoleWriter = (onWaiting) =>
  new Promise((resolve) => {
    if (!isSecureContext) throw new Error('Open this app at an https:// address. Browsers allow recording only there.');
    const queued = new AbortController();
    const ask = (options: LockOptions): void => {
      let held = false;
      navigator.locks
        .request(LOCK, options, () => {
          held = true;
          clearTimeout(timer);
          resolve();
          return new Promise<never>(() => undefined);
        })
        // Another tab took over. Starting again drops what this one had in memory, and puts it in the queue.
        .catch(() => held && location.reload());
    };
    const takeOver = (): void => {
      queued.abort();
      ask({ steal: true });
    };
    const timer = setTimeout(() => onWaiting(takeOver), PATIENCE_MS);
    ask({ signal: queued.signal });
  });
