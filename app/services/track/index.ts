import { Directory, File, Paths } from 'expo-file-system';
import { writeTrack } from '@/domain/listening';
import { newId } from '@/services/random';
import type { TrackFiles } from './types';

const inUse = new Set<string>();
const folder = (): Directory => new Directory(Paths.cache, 'tracks');

function onDisk<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (cause) {
    throw new Error('The sound could not be prepared. The device may be full: free some space and try again.', {
      cause,
    });
  }
}

function removeStale(): void {
  try {
    if (!folder().exists) return;
    for (const file of folder().list()) if (!inUse.has(file.name)) file.delete();
  } catch {
    // The next call tries again, and the system may empty the cache by itself.
  }
}

export const trackFiles: TrackFiles = {
  removeStale,
  async render(track) {
    const name = `${newId()}.wav`;
    const discard = (): void => {
      inUse.delete(name);
      removeStale();
    };
    inUse.add(name);
    try {
      const file = new File(folder(), name);
      const handle = onDisk(() => {
        file.create({ intermediates: true });
        return file.open();
      });
      await writeTrack(track, (offset, bytes) =>
        onDisk(() => {
          handle.offset = offset;
          handle.writeBytes(bytes);
        }),
      ).finally(() => onDisk(() => handle.close()));
      return { uri: file.uri, discard };
    } catch (error) {
      discard();
      throw error;
    }
  },
};
