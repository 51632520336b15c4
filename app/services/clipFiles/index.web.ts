import { createStore, delMany, entries, get, set } from 'idb-keyval';
import type { ClipPath } from '@/domain/records/clipPaths';
import type { ClipFiles } from './types';

const store = createStore('stl-clips', 'clips');

export const clipFiles: ClipFiles = {
  list: async () => (await entries<ClipPath, Blob>(store)).map(([path, blob]) => [path, blob.size]),
  read: async (path) => {
    const blob = await get<Blob>(path, store);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },
  write: async (path, wav) => {
    await set(path, new Blob([wav as Uint8Array<ArrayBuffer>]), store);
    void navigator.storage.persist();
  },
  remove: (paths) => delMany(paths, store),
};
