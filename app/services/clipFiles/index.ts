import { Directory, File, Paths } from 'expo-file-system';
import blobUtil from 'react-native-blob-util';
import { SHELVES, type ClipPath } from '@/domain/records/clipPaths';
import { keepOutOfBackups, withoutScheme } from '@/services/backups';
import type { ClipFiles } from './types';

// A move deletes its target and then renames. So a clip is written as "partial", renamed "whole" once it is, and only
// then moved over the old one. Whenever the app is killed, a whole copy is left, and the next launch puts it in place.
type Stage = 'partial' | 'whole' | 'wav';

const folderAt = (...parts: string[]): Directory => new Directory(Paths.document, 'clips', ...parts);
const fileAt = (path: string, stage: Stage = 'wav'): File => new File(Paths.document, 'clips', `${path}.${stage}`);
const putInPlace = (path: string): void => fileAt(path, 'whole').moveSync(fileAt(path), { overwrite: true });

function discard(file: File): void {
  if (file.exists) file.delete();
}

let outsideBackups = false;

/** One native call for a whole shelf, off the JavaScript thread. expo-file-system would take two for each clip. */
async function listShelf(shelf: (typeof SHELVES)[number]): Promise<[ClipPath, number][]> {
  const folder = folderAt(shelf);
  if (!folder.exists) return [];
  const sizes = new Map<ClipPath, number>();
  for (const { filename, size } of await blobUtil.fs.lstat(decodeURIComponent(withoutScheme(folder)))) {
    const dot = filename.lastIndexOf('.');
    const [path, stage] = [`${shelf}/${filename.slice(0, dot)}` as const, filename.slice(dot + 1)];
    if (stage === 'partial') discard(fileAt(path, stage));
    if (stage === 'whole') putInPlace(path);
    if (stage === 'whole' || (stage === 'wav' && !sizes.has(path))) sizes.set(path, Number(size));
  }
  return [...sizes];
}

export const clipFiles: ClipFiles = {
  list: async () => (await Promise.all(SHELVES.map(listShelf))).flat(),
  read: async (path) => (fileAt(path).exists ? fileAt(path).bytes() : undefined),
  async write(path, wav) {
    folderAt(path.slice(0, path.indexOf('/'))).create({ intermediates: true, idempotent: true });
    if (!outsideBackups) await keepOutOfBackups(folderAt());
    outsideBackups = true;
    // Nothing is awaited from here on, so two writes cannot interleave.
    try {
      fileAt(path, 'partial').write(wav);
      fileAt(path, 'partial').moveSync(fileAt(path, 'whole'), { overwrite: true });
    } finally {
      discard(fileAt(path, 'partial'));
    }
    putInPlace(path);
  },
  remove: async (paths) => paths.flatMap((path) => [fileAt(path, 'whole'), fileAt(path)]).forEach(discard),
};
