import { createStore, delMany, entries, get, promisifyRequest } from 'idb-keyval';
import type { ClipPath } from '@/domain/records/clipPaths';
import type { ClipFiles } from './types';

const CLIPS = 'clips';
const store = createStore('stl-clips', CLIPS);
let askedToPersist = false;

export const clipFiles: ClipFiles = {
  list: async () => (await entries<ClipPath, Blob>(store)).map(([path, blob]) => [path, blob.size]),
  async read(path) {
    const blob = await get<Blob>(path, store);
    try {
      return blob && new Uint8Array(await blob.arrayBuffer());
    } catch (error) {
      // The browser has lost the file behind the entry.
      if ((error as Error).name === 'NotFoundError') return undefined;
      throw error;
    }
  },
  async write(path, wav) {
    // By default a browser reports success before the bytes have reached the disk.
    const database = await store('readonly', ({ transaction }) => transaction.db);
    const writing = database.transaction(CLIPS, 'readwrite', { durability: 'strict' });
    writing.objectStore(CLIPS).put(new Blob([wav as Uint8Array<ArrayBuffer>]), path);
    await promisifyRequest(writing);
    if (!askedToPersist) void navigator.storage.persist();
    askedToPersist = true;
  },
  remove: (paths) => delMany(paths, store),
};
