import type { ReceivedList } from '@contract/link';
import type { WordList } from './index';

/** An id that follows from two others, digit by digit. */
const blend = (a: string, b: string): string =>
  a.replace(/[0-9a-f]/g, (digit, at: number) => (parseInt(digit, 16) ^ parseInt(b.charAt(at), 16)).toString(16));

/**
 * Every family device makes the same id for a therapist's list, so it never appears twice. Its stamp is the earliest
 * there is, so whatever a parent has done to it on another device wins.
 */
export const listFromTherapist = (list: ReceivedList, childId: string, grantToken: string): WordList => ({
  id: blend(childId, list.id),
  childId,
  title: list.title,
  source: 'therapist',
  remoteListId: list.id,
  grantToken,
  createdAt: list.assignedAt,
  status: 'ready',
  words: list.words.map(({ text, audioFileId: id, sha256, bytes }) => ({
    id,
    text,
    remoteAudio: { id, sha256, bytes },
  })),
  updatedAt: new Date(0).toISOString(),
  updatedBy: grantToken.slice(0, 8),
});
