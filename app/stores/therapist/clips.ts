import { useCallback } from 'react';
import { downloadClip } from '@/api/clipDownload';
import { hasCode } from '@/api/http';
import type { ClipPath } from '@/domain/records/clipPaths';
import { clipsNamedBy } from '@/domain/therapist/writes';
import { removeClips, saveClip, useClips } from '@/stores/clips';
import { callAs, whileSignedIn } from './account';
import { isOnDevice, libraryPath, pathsOnDevice } from './clipStore';
import { currentDesk, useDesk, useView, type Desk } from './desk';
import { refreshShelf } from './shelves';

/** Gives a clip's size in bytes, and so its length, without a download. */
export function useClipBytes(): (audioId: string) => number | undefined {
  const [desk, onDevice, onServer] = [useDesk(), useClips(), useView(({ clips }) => clips)];
  return useCallback(
    (audioId) => onServer.get(audioId)?.bytes ?? (desk && onDevice.get(libraryPath(desk, audioId))),
    [desk, onDevice, onServer],
  );
}

async function download(desk: Desk, audioId: string): Promise<void> {
  if (!desk.view.getState().clips.has(audioId)) await refreshShelf(desk, 'library');
  const clip = desk.view.getState().clips.get(audioId);
  if (!clip) throw new Error('This recording is missing. Record the word again.');
  const wav = await callAs(desk, (token) => downloadClip(clip, token));
  await whileSignedIn(desk, () => saveClip(libraryPath(desk, audioId), wav));
}

/** Where a clip is on this device, after downloading it if need be. */
export async function fetchClip(audioId: string): Promise<ClipPath> {
  const desk = currentDesk();
  try {
    if (!isOnDevice(desk, audioId)) await download(desk, audioId);
  } catch (cause) {
    if (!hasCode(cause, 'unreachable')) throw cause;
    throw new Error('This recording is not on this device yet. Go online to hear it.', { cause });
  }
  return libraryPath(desk, audioId);
}

/** Frees the space of recordings that no word, list or queued write names any more. */
export const removeUnusedClips = (desk: Desk): Promise<void> =>
  whileSignedIn(desk, async () => {
    const { words, lists, entries, fetched } = desk.view.getState();
    const paths = pathsOnDevice(desk);
    if (!fetched.library || !fetched.lists || paths.length === 0) return;
    const used = new Set([
      ...[...words.values()].map((word) => word.audioFileId),
      ...[...lists.values()].flatMap((list) => clipsNamedBy({ type: 'list', list })),
      ...[...entries.values()].flatMap(({ write }) => clipsNamedBy(write)),
    ]);
    const { length } = libraryPath(desk, '');
    await removeClips(paths.filter((path) => !used.has(path.slice(length))));
  });
