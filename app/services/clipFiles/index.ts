import { Directory, File, Paths } from 'expo-file-system';
import { SHELVES, type ClipPath } from '@/domain/records/clipPaths';
import type { ClipFiles } from './types';

const fileAt = (path: string): File => new File(Paths.document, 'clips', `${path}.wav`);

export const clipFiles: ClipFiles = {
  list: async () =>
    SHELVES.flatMap((shelf) => {
      const folder = new Directory(Paths.document, 'clips', shelf);
      folder.create({ intermediates: true, idempotent: true });
      return folder.list().map((file): [ClipPath, number] => [`${shelf}/${file.name.slice(0, -4)}`, file.size ?? 0]);
    }),
  read: async (path) => (fileAt(path).exists ? fileAt(path).bytes() : undefined),
  write: async (path, wav) => {
    const partial = new File(Paths.cache, 'clip.partial');
    partial.write(wav);
    partial.moveSync(fileAt(path), { overwrite: true });
  },
  remove: async (paths) => paths.map(fileAt).forEach((file) => file.exists && file.delete()),
};
