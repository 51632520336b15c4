import { isClusterFamily, transcribe } from '@/domain/sounds';
import { ownSoundName, POSITIONS } from '@contract/sounds';
import type { Target } from '@contract/sounds';
import { countSounds, markTarget, WHERE } from './targets';
import type { BankWord } from './wordBank';

const ENOUGH_IN_ONE_POSITION = 0.6;
// Common sounds turn up somewhere in most words by chance.
const ENOUGH_ANYWHERE = 0.8;

/** The target that most of these words share, or null if they share none. */
export function inferTarget(words: readonly BankWord[]): Target | null {
  const judged = words.filter((word) => word.phones.length || word.ownSounds.length);
  let best: { target: Target; weight: number } | null = null;
  for (const position of POSITIONS) {
    for (const [sound, count] of countSounds(judged, position)) {
      const own = ownSoundName(sound) !== null;
      const loose = position === 'any' && !own;
      if (count < 2 || count < judged.length * (loose ? ENOUGH_ANYWHERE : ENOUGH_IN_ONE_POSITION)) continue;
      // A stray word or two should be pointed out, not explained away by a looser target.
      const allowance = loose ? Math.max(1.5, judged.length / 4) : 0;
      const tieBreak = (own ? 0.4 : 0) + (isClusterFamily(sound) ? 0.2 : 0) + (position === 'medial' ? -0.1 : 0);
      // Every s-cluster is also an /s/, so one plain /s/ among them would otherwise decide the matter.
      const weight = count * (sound === 's-clusters' && position === 'initial' ? 1.25 : 1) - allowance + tieBreak;
      if (!best || weight > best.weight) best = { target: { sound, position }, weight };
    }
  }
  return best?.target ?? null;
}

/** Why a word does not fit a target ("knee starts with /n/"). Null if it fits, or has no sounds to judge by. */
export function whyNotTarget(word: BankWord, target: Target): string | null {
  if (markTarget(word, target)) return null;
  const { text, phones, pattern } = word;
  const { sound, position } = target;
  const tag = ownSoundName(sound);
  if (tag !== null) return `${text} is not tagged “${tag}”`;
  if (!phones.length) return null;

  const family = isClusterFamily(sound);
  if (position === 'initial' || position === 'final') {
    const consonants = (position === 'initial' ? /^C*/ : /C*$/).exec(pattern)?.[0].length ?? 0;
    const shown = family ? Math.max(consonants, 1) : 1;
    const alone = family && consonants === 1 ? ', not a cluster' : '';
    return position === 'initial'
      ? `${text} starts with ${transcribe(phones.slice(0, shown))}${alone}`
      : `${text} ends in ${transcribe(phones.slice(-shown))}${alone}`;
  }
  const name = family ? sound.slice(0, -1) : transcribe([sound]);
  return position === 'medial' ? `${text} has no ${name} ${WHERE.medial}` : `${text} has no ${name}`;
}
