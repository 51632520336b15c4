import { findWord } from './findWord';
import { FRAME_MS } from './frames';
import { createTake, type Take } from './take';

const TAKE_SECONDS = 5;
/** People start to speak as they tap. */
const PRE_ROLL_MS = 300;
/** What a phone has heard at the stop tap but not yet handed over. */
const POST_ROLL_MS = 100;
/** A longer quiet cannot be the closure before a last consonant. */
const WORD_OVER_MS = 250;
const DOUBLE_TAP_MS = 400;
const HANDS_FREE = { quietMs: 700, quietInPhraseMs: 1100, renewAfterMs: 2500, keepMs: 1000, patienceMs: 15_000 };

export interface Capture {
  /** Takes all of the microphone's sound, also between takes. */
  hear: (piece: Int16Array, sampleRate: number) => void;
  /** With `untilQuiet`, the take waits for that text to be said and ends by itself. */
  begin: (untilQuiet?: string) => void;
  /** False for the second half of a double tap, which leaves the take running. */
  end: () => boolean;
  /** Drops the take and the pre-roll. */
  reset: () => void;
}

interface Running {
  untilQuiet?: string;
  take?: Take;
  elapsedMs: number;
  endAtMs: number;
}

/** How long it has been quiet since a word. Undefined while there has been none. */
function quietMsOf({ frames }: Take): number | undefined {
  const word = findWord(frames);
  return word && (frames.length - word.spoken.to) * FRAME_MS;
}

/** Cuts takes out of a stream. All of its times are counts of samples, so a slow or busy device changes nothing. */
export function createCapture(onTake: (take: Take) => void): Capture {
  let recent: Int16Array[] = [];
  let rate = 0;
  let running: Running | undefined;
  const msOf = (samples: number): number => (1000 * samples) / rate;

  function latest(ms: number): Int16Array[] {
    let from = recent.length;
    for (let samples = 0; from > 0 && msOf(samples) < ms;) samples += recent[--from]!.length;
    return recent.slice(from);
  }

  function takeFrom(pieces: Int16Array[]): Take {
    const take = createTake(rate, TAKE_SECONDS);
    pieces.forEach(take.add);
    return take;
  }

  function finish(take: Take): void {
    running = undefined;
    recent = [];
    onTake(take);
  }

  function hasEndedByItself(now: Running, take: Take): boolean {
    if (now.untilQuiet === undefined) return false;
    const quietMs = quietMsOf(take);
    const enough = now.untilQuiet.includes(' ') ? HANDS_FREE.quietInPhraseMs : HANDS_FREE.quietMs;
    if (quietMs !== undefined) return quietMs >= enough;
    // Waiting does not use up the five seconds.
    if (take.frames.length * FRAME_MS >= HANDS_FREE.renewAfterMs) now.take = takeFrom(latest(HANDS_FREE.keepMs));
    return now.elapsedMs >= HANDS_FREE.patienceMs;
  }

  return {
    hear(piece, sampleRate) {
      if (sampleRate !== rate) {
        [rate, recent] = [sampleRate, []];
        if (running) running.take = undefined;
      }
      const take = running && (running.take ??= takeFrom(latest(PRE_ROLL_MS)));
      recent = [...latest(HANDS_FREE.keepMs), piece];
      if (!running || !take) return;
      take.add(piece);
      running.elapsedMs += msOf(piece.length);
      if (take.isFull() || running.elapsedMs >= running.endAtMs || hasEndedByItself(running, take)) finish(take);
    },
    begin(untilQuiet) {
      running = { untilQuiet, elapsedMs: 0, endAtMs: Infinity };
    },
    end() {
      if (!running?.take || running.elapsedMs < DOUBLE_TAP_MS) return false;
      const quietMs = quietMsOf(running.take);
      if (quietMs !== undefined && quietMs >= WORD_OVER_MS) finish(running.take);
      else running.endAtMs = running.elapsedMs + POST_ROLL_MS;
      return true;
    },
    reset() {
      running = undefined;
      recent = [];
    },
  };
}
