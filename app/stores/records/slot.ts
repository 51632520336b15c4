import { z, type ZodType } from 'zod';
import { createCollection } from './collection';

/** One stored value, with a collection's guarantees. It is undefined until it has been loaded or set. */
export interface Slot<T> {
  use: () => T | undefined;
  get: () => T | undefined;
  load: () => Promise<void>;
  set: (value: T) => Promise<void>;
  /** Takes its turn, so `next` sees every earlier write. */
  update: (next: (value: T | undefined) => T) => Promise<void>;
  clear: () => Promise<void>;
}

const id = 'only';

export function createSlot<T>(name: string, schema: ZodType<T>): Slot<T> {
  const holder = createCollection({ name, schema: z.object({ id: z.string(), value: schema }) });
  const update: Slot<T>['update'] = (next) =>
    holder.change((records) => ({ save: [{ id, value: next(records.get(id)?.value) }] }));
  return {
    use: () => holder.use((records) => records.get(id)?.value),
    get: () => holder.get(id)?.value,
    load: () => holder.load(),
    set: (value) => update(() => value),
    update,
    clear: () => holder.remove([id]),
  };
}
