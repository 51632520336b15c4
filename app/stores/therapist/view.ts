import { create, type StoreApi } from 'zustand';
import type { ClipInfo } from '@contract/audio';
import type { LibraryWord } from '@contract/library';
import type { TherapistList } from '@contract/lists';
import { isSame } from '@/api/rows';
import { overlayChildren, overlayLists, overlayWords, type CaseloadChild } from '@/domain/therapist/overlay';
import { inTurnOrder, WRITE_KINDS, type Entry, type ShelfName, type Write } from '@/domain/therapist/writes';
import type { ById } from '@/stores/records/collection';
import type { Account, Shelves } from './account';

/** What the screens show. Each map, and each record in it, stays the same object until its content changes. */
export interface View {
  /** By `libraryKey`. */
  words: ById<LibraryWord>;
  lists: ById<TherapistList>;
  children: ById<CaseloadChild>;
  /** The clips that the server has. */
  clips: ById<ClipInfo>;
  entries: ById<Entry>;
  fetched: Partial<Shelves>;
}

const NONE = new Map<string, never>();
export const EMPTY_VIEW: View = { words: NONE, lists: NONE, children: NONE, clips: NONE, entries: NONE, fetched: {} };

function steady<T>(before: ById<T>, next: Map<string, T>): ById<T> {
  let changed = before.size !== next.size;
  next.forEach((record, key) => {
    const earlier = before.get(key);
    if (earlier === record) return;
    if (earlier && isSame(earlier, record)) next.set(key, earlier);
    else changed = true;
  });
  return changed ? next : before;
}

const writesTo = (name: ShelfName, entries: ById<Entry>): Write[] =>
  inTurnOrder([...entries.values()].filter(({ write }) => WRITE_KINDS[write.type].shelf === name)).map(
    ({ write }) => write,
  );

function nextView(view: View, fetched: Partial<Shelves>, entries: ById<Entry>): View {
  function lay<T>(name: ShelfName, before: ById<T>, overlay: (writes: Write[]) => Map<string, T>): ById<T> {
    const writes = writesTo(name, entries);
    const untouched = fetched[name] === view.fetched[name] && isSame(writesTo(name, view.entries), writes);
    return untouched ? before : steady(before, overlay(writes));
  }
  const clips = fetched.library?.clips;
  return {
    words: lay('library', view.words, (writes) => overlayWords(fetched.library?.words ?? [], writes)),
    lists: lay('lists', view.lists, (writes) => overlayLists(fetched.lists?.lists ?? [], writes)),
    children: lay('children', view.children, (writes) => overlayChildren(fetched.children?.children ?? [], writes)),
    clips: clips === view.fetched.library?.clips ? view.clips : new Map(clips?.map((clip) => [clip.id, clip])),
    entries,
    fetched,
  };
}

export function createView({ fetched, queue }: Account): StoreApi<View> {
  const view = create<View>(() => EMPTY_VIEW);
  const update = (): void => view.setState(nextView(view.getState(), fetched.getState(), queue.use.getState()), true);
  fetched.subscribe(update);
  queue.use.subscribe(update);
  return view;
}
