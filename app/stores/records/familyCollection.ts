import { nextStamp, type Stamp } from '@/domain/records';
import { deviceId } from '@/stores/device';
import { createCollection, type Collection, type CollectionOptions } from './collection';

export type Unstamped<T> = Omit<T, keyof Stamp>;

/** Records that family devices share. This device's own edits go through `write`, which stamps them. */
export interface FamilyCollection<T> extends Collection<T> {
  /** `next` gets the stored record and returns its new content, or undefined to leave it. */
  write: (id: string, next: (current: T | undefined) => Unstamped<T> | undefined) => Promise<void>;
}

export function createFamilyCollection<T extends Stamp & { id: string }>(
  options: CollectionOptions<T>,
): FamilyCollection<T> {
  const collection = createCollection(options);
  return {
    ...collection,
    write: (id, next) =>
      collection.change((records) => {
        const current = records.get(id);
        const content = next(current);
        return content ? { save: [{ ...content, ...nextStamp(current, Date.now(), deviceId()) } as T] } : {};
      }),
  };
}
