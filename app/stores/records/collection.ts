import type { ZodType } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { breathe, createTurns } from '@/domain/turns';
import { keysStartingWith, readValues, removeValues, writeValues } from '@/services/keyValue';
import { keepAside } from './keptAside';

const FORMAT_VERSION = 1;
const SLICE = 200;

export type ById<T> = ReadonlyMap<string, T>;

export interface Change<T> {
  save?: T[];
  remove?: string[];
}

/** Records of one kind, one storage key each. What it shows has been stored: a failed write rejects and changes nothing. */
export interface Collection<T> {
  /** A zustand store of the records by id. */
  use: UseBoundStore<StoreApi<ById<T>>>;
  get: (id: string) => T | undefined;
  all: () => T[];
  /** Reads the stored records that are not yet in memory, or those whose key name is wanted. */
  load: (wanted?: (name: string) => boolean) => Promise<void>;
  /** Changes take turns, so `decide` sees every earlier one. */
  change: (decide: (records: ById<T>) => Change<T>) => Promise<void>;
  save: (...records: T[]) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
}

export interface CollectionOptions<T> {
  name: string;
  schema: ZodType<T>;
  /** The end of the record's key, which `load` can choose by. It must never change. The id by default. */
  nameOf?: (record: T) => string;
  /** Runs after a change, with the versions that it replaced or removed. */
  afterChange?: (replaced: T[]) => Promise<void>;
}

export function createCollection<T extends { id: string }>(options: CollectionOptions<T>): Collection<T> {
  const { name, schema, nameOf = (record) => record.id, afterChange } = options;
  const prefix = `stl/${name}/`;
  const keyOf = (record: T): string => prefix + nameOf(record);
  const use = create<ById<T>>(() => new Map());
  const inTurn = createTurns();
  /** Keys that have been read or written, for which memory is up to date. */
  const seen = new Set<string>();
  /** Unreadable records that could not be copied aside yet. */
  const unsecured = new Map<string, string>();

  function parse(key: string, text: string): T | undefined {
    try {
      const { v, data } = JSON.parse(text) as { v: unknown; data: unknown };
      const record = schema.parse(data);
      return v === FORMAT_VERSION && keyOf(record) === key ? record : undefined;
    } catch {
      return undefined;
    }
  }

  async function read(keys: string[]): Promise<T[]> {
    const records: T[] = [];
    for (const [key, text] of await readValues(keys)) {
      const record = text === null ? undefined : parse(key, text);
      if (record) records.push(record);
      else if (text !== null) await keepAside(key, text).catch(() => unsecured.set(key, text));
    }
    return records;
  }

  function show(saved: T[], removed: string[] = []): void {
    if (saved.length + removed.length === 0) return;
    const next = new Map(use.getState());
    for (const record of saved) next.set(record.id, record);
    for (const id of removed) next.delete(id);
    use.setState(next, true);
  }

  async function load(wanted: (name: string) => boolean = () => true): Promise<void> {
    const keys = (await keysStartingWith(prefix)).filter((key) => !seen.has(key) && wanted(key.slice(prefix.length)));
    const records: T[] = [];
    for (let start = 0; start < keys.length; start += SLICE) {
      if (start > 0) await breathe();
      records.push(...(await read(keys.slice(start, start + SLICE))));
    }
    show(records.filter((record) => !seen.has(keyOf(record))));
    for (const key of keys) seen.add(key);
  }

  async function apply({ save = [], remove = [] }: Change<T>): Promise<void> {
    const stored = (ids: string[]): T[] => ids.flatMap((id) => use.getState().get(id) ?? []);
    const [overwritten, removed] = [stored(save.map(({ id }) => id)), stored(remove)];
    // Checked on the way in, so that the app never stores what it could not read back.
    const checked = save.map((record) => schema.parse(record));
    for (const key of checked.map(keyOf)) {
      const text = unsecured.get(key);
      if (text !== undefined) await keepAside(key, text);
    }
    await writeValues(checked.map((data) => [keyOf(data), JSON.stringify({ v: FORMAT_VERSION, data })]));
    await removeValues(removed.map(keyOf));
    for (const record of checked) seen.add(keyOf(record));
    show(checked, remove);
    await afterChange?.([...overwritten, ...removed]);
  }

  const change: Collection<T>['change'] = (decide) => inTurn(() => apply(decide(use.getState())));
  return {
    use,
    get: (id) => use.getState().get(id),
    all: () => [...use.getState().values()],
    load,
    change,
    save: (...records) => change(() => ({ save: records })),
    remove: (ids) => change(() => ({ remove: ids })),
  };
}
