import { capMsOf, type Pace } from './length';

export interface Plan {
  /** Each play, as the word's place in the list. */
  order: number[];
  ms: number;
}

/** Every word once, in random order, starting with any word but `notFirst`. */
function shuffledRound(words: number, notFirst: number | undefined, random: () => number): number[] {
  const left = Array.from({ length: words }, (_, word) => word);
  const draw = (): number[] => left.splice(Math.floor(random() * left.length), 1);
  const heldBack = notFirst !== undefined && words > 1 ? left.splice(notFirst, 1) : [];
  const round = draw();
  left.push(...heldBack);
  while (left.length > 0) round.push(...draw());
  return round;
}

/** Shuffled rounds, up to the last whole word and pause inside the cap. `random` works like `Math.random`. */
export function planSession(clipsMs: number[], pace: Pace, random: () => number): Plan {
  const plan: Plan = { order: [], ms: 0 };
  for (let round = 0; round < pace.repeatsPerWord; round++) {
    for (const word of shuffledRound(clipsMs.length, plan.order.at(-1), random)) {
      const end = plan.ms + (clipsMs[word] ?? 0) + pace.pauseMs;
      if (end > capMsOf(pace)) return plan;
      plan.order.push(word);
      plan.ms = end;
    }
  }
  return plan;
}
