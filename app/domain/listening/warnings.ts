const LOUD_ABOVE_PERCENT = 80;

/** What the device says at Start. Undefined where it cannot tell. */
export interface Surroundings {
  headphones: boolean | undefined;
  /** From 0 to 1. */
  volume: number | undefined;
}

export function warningFor({ headphones, volume = 0 }: Surroundings): { title: string; message: string } | undefined {
  // Rounded, because a phone's 80 % arrives as 0.800000012.
  const percent = Math.round(volume * 100);
  const loud = percent > LOUD_ABOVE_PERCENT;
  const turnDown = `The volume is at ${percent} %. Young ears are sensitive, so turn it down before you start.`;
  const plugIn = 'Connect the headphones first, or the words may play through the speaker.';
  if (loud && headphones === false) {
    return { title: 'The volume is too loud, and no headphones were found', message: `${turnDown} ${plugIn}` };
  }
  if (loud) return { title: 'The volume is too loud', message: turnDown };
  return headphones === false ? { title: 'No headphones found', message: plugIn } : undefined;
}

/** Takes a warning's place where the device cannot tell. */
export const hintFor = ({ headphones, volume }: Surroundings): string | undefined =>
  headphones === undefined || volume === undefined ? 'Headphones on, and keep the volume low.' : undefined;
