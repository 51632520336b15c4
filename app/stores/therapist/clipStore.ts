import type { ClipPath } from '@/domain/records/clipPaths';
import { useClips } from '@/stores/clips';
import type { Account } from './account';

/** The account's id is in the path, so that a clip is only ever uploaded to, and cleared with, its own account. */
export const libraryPath = ({ id }: Pick<Account, 'id'>, audioId: string): ClipPath => `library/${id}_${audioId}`;

export const isOnDevice = (account: Account, audioId: string): boolean =>
  useClips.getState().has(libraryPath(account, audioId));

export function pathsOnDevice(account: Account): ClipPath[] {
  const prefix = libraryPath(account, '');
  return [...useClips.getState().keys()].filter((path) => path.startsWith(prefix));
}
