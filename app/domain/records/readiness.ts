import { count } from '@/domain/plural';
import { clipPathOf, type ClipPath } from './clipPaths';
import type { WordList } from './index';

export interface Readiness {
  /** `elsewhere`: a family member made the list, and a parent's clips do not travel. */
  state: 'ready' | 'unfinished' | 'elsewhere' | 'downloading';
  /** Words whose clip is on this device. */
  present: number;
}

export function readinessOf(list: WordList, clips: { has: (path: ClipPath) => boolean }, deviceId: string): Readiness {
  const present = list.words.filter((word) => clips.has(clipPathOf(word))).length;
  if (present === list.words.length) return { state: 'ready', present };
  if (list.source === 'therapist') return { state: 'downloading', present };
  return { state: list.updatedBy === deviceId ? 'unfinished' : 'elsewhere', present };
}

export const RECORD_PROMPTS = { unfinished: 'Finish recording', elsewhere: 'Record on this device' } as const;

export function describeReadiness({ words, source }: WordList, { state, present }: Readiness): string {
  if (state === 'ready') return count(words.length, 'word') + (source === 'therapist' ? ' from your therapist' : '');
  return `${present} of ${words.length} ${state === 'downloading' ? 'downloaded' : 'recorded'}`;
}
