import { findSound, isClusterFamily, soundInfo, transcribe } from '@/domain/sounds';
import { CLUSTER_FAMILIES, ownSound, ownSoundName } from '@contract/sounds';
import type { Language, Position, Target } from '@contract/sounds';
import { MAX_TITLE_LENGTH } from '@contract/text';
import { remember } from './remember';
import type { BankWord, WordBank } from './wordBank';

/** The indices of the phones to mark, or null if the word lacks the target. A tag marks no phone. */
export function markTarget(word: BankWord, { sound, position }: Target): readonly number[] | null {
  const tag = ownSoundName(sound);
  if (tag !== null) return word.ownSounds.includes(tag) ? [] : null;
  const marked = findSound(word, sound, position);
  return marked.length ? marked : null;
}

/** Every sound that the word is an example of in this position. */
const soundsIn = remember((word: BankWord, position: Position): string[] => {
  const { phones, pattern, ownSounds } = word;
  const sounds = phones.filter(
    (phone, at) =>
      pattern[at] === 'C' &&
      phones.indexOf(phone) === at &&
      (position === 'any' || findSound(word, phone, position).length),
  );
  if (pattern.includes('CC'))
    sounds.push(...CLUSTER_FAMILIES.filter((family) => findSound(word, family, position).length));
  return position === 'any' && ownSounds.length ? [...sounds, ...new Set(ownSounds.map(ownSound))] : sounds;
});

export function countSounds(words: readonly BankWord[], position: Position): Map<string, number> {
  const counts = new Map<string, number>();
  const add = (sound: string): unknown => counts.set(sound, (counts.get(sound) ?? 0) + 1);
  words.forEach((word) => soundsIn(word, position).forEach(add));
  return counts;
}

/** For each sound, how many recorded words have it. A sound with none is absent. */
export const recordedCounts = (bank: WordBank, position: Position = 'any'): Map<string, number> =>
  countSounds(
    bank.words.filter((word) => word.recorded),
    position,
  );

export const POSITION_NAMES: Record<Position, string> = {
  initial: 'Start',
  medial: 'Middle',
  final: 'End',
  any: 'Any',
};
export const WHERE: Record<Position, string> = {
  initial: 'at the start',
  medial: 'in the middle',
  final: 'at the end',
  any: 'anywhere',
};

/** "/k/ at the start", "s-clusters anywhere", or the name of an own sound. */
export const describeTarget = ({ sound, position }: Target): string =>
  ownSoundName(sound) ?? `${isClusterFamily(sound) ? sound : transcribe([sound])} ${WHERE[position]}`;

/** Families read the title, so it names the sound in letters where its IPA symbol would puzzle them. */
function titleOf(language: Language, target: Target): string {
  const { name } = soundInfo(language, target.sound);
  const inLetters = ownSoundName(target.sound) === null && name !== target.sound;
  return inLetters ? `${name} ${WHERE[target.position]}` : describeTarget(target);
}

/** A title from the target, or else from the first words, numbered if one of `taken` already has it. */
export function suggestTitle(
  language: Language,
  target: Target | null,
  words: readonly string[],
  taken: readonly string[] = [],
): string {
  const opening = words.slice(0, 3).join(', ') + (words.length > 3 ? '…' : '');
  const whole = target ? titleOf(language, target) : opening || 'New list';
  const base = [...whole]
    .slice(0, MAX_TITLE_LENGTH - ' (9999)'.length)
    .join('')
    .trim();
  const used = new Set(taken);
  let title = base;
  for (let number = 2; used.has(title); number++) title = `${base} (${number})`;
  return title;
}
