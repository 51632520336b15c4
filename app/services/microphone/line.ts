import { createTurns } from '@/domain/turns';
import { microphone } from '@/services/microphone';
import type { OnSound } from './types';

export type MicrophoneTrouble = 'denied' | 'unavailable' | 'interrupted';

export interface Line {
  /** Does nothing while it is open. */
  open: (mayAsk: boolean) => Promise<void>;
  close: () => Promise<void>;
}

// A call or a change of headset stops an iPhone's stream without any event, so silence on the line is the only sign.
// Counting checks, not time, keeps a busy moment from looking like it.
const WATCH = { everyMs: 750, misses: 4 };

/** One for the whole app: closing an old stream would end a newer one's audio session. */
const inTurn = createTurns();

/** The microphone, opened and closed in order, and watched while it is open. */
export function createLine(onSound: OnSound, onTrouble: (trouble: MicrophoneTrouble) => void): Line {
  let hangUp: (() => void) | undefined;
  let wanted = false;
  let misses = 0;

  const close: Line['close'] = () => {
    wanted = false;
    return inTurn(async () => {
      hangUp?.();
      hangUp = undefined;
    });
  };

  const hear: OnSound = (piece, sampleRate) => {
    misses = 0;
    if (wanted) onSound(piece, sampleRate);
  };

  function check(): void {
    if (++misses < WATCH.misses) return;
    void close();
    onTrouble('interrupted');
  }

  const open: Line['open'] = (mayAsk) => {
    wanted = true;
    return inTurn(async () => {
      if (hangUp || !wanted) return;
      const opened = await microphone.open(hear, mayAsk).catch(() => 'unavailable' as const);
      if (typeof opened === 'string') return onTrouble(opened);
      misses = 0;
      const watch = setInterval(check, WATCH.everyMs);
      hangUp = () => {
        clearInterval(watch);
        opened();
      };
    });
  };
  return { open, close };
}
