// Puts a device in a state without walking there, by writing what the app itself would have stored.
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { DEFAULT_LISTENING_SETTINGS, type ListeningSettings } from '@contract/listeningSettings';
import { toneClip } from '@server/testing/callers';
import type { Child, Session, WordList } from '@/domain/records';

export interface Seed {
  /** Storage keys after "stl/", with their data. */
  records: Record<string, unknown>;
  clips: Record<string, Uint8Array>;
}

interface ChildSeed {
  name?: string;
  words?: string[];
  title?: string;
  /** The WAV for each word, or undefined to leave it unrecorded. A tone by default. */
  clip?: (text: string, index: number) => Uint8Array | undefined;
  settings?: Partial<ListeningSettings>;
  sessions?: (Pick<Session, 'localDate'> & Partial<Session>)[];
}

const DEVICE = 'seeded-device';
export const slot = (name: string, value: unknown): Seed['records'] => ({ [`${name}/only`]: { id: 'only', value } });

export function family(...members: ChildSeed[]): Seed & { children: Child[]; lists: WordList[] } {
  const device = `${DEVICE}-${randomUUID()}`;
  const records = { ...slot('role', 'parent'), ...slot('device', device) };
  const clips: Seed['clips'] = {};
  const lists: WordList[] = [];
  const children = members.map((member, order): Child => {
    const { name = 'Mia', words = [], title = 'This week', clip = () => toneClip(), settings, sessions = [] } = member;
    const createdAt = new Date(Date.UTC(2026, 0, 1, 0, order)).toISOString();
    const stamp = { updatedAt: createdAt, updatedBy: device };
    const [childId, listId] = [randomUUID(), randomUUID()];
    const listWords = words.map((text, index) => {
      const [id, wav] = [randomUUID(), clip(text, index)];
      if (wav) clips[`parent/${id}`] = wav;
      return { id, text };
    });
    if (words.length) {
      const status = listWords.every(({ id }) => clips[`parent/${id}`]) ? 'ready' : 'draft';
      lists.push({ ...stamp, id: listId, childId, title, source: 'parent', createdAt, status, words: listWords });
      records[`list/${listId}`] = lists.at(-1);
    }
    if (settings)
      records[`settings/${childId}`] = { ...stamp, id: childId, ...DEFAULT_LISTENING_SETTINGS, ...settings };
    for (const session of sessions) {
      const id = randomUUID();
      const usual = { startedAt: `${session.localDate}T17:05:00.000Z`, localTime: '17:05', durationSec: 185 };
      records[`session/${session.localDate}/${id}`] = {
        ...stamp,
        id,
        childId,
        listId,
        status: 'completed',
        ...usual,
        ...session,
      };
    }
    return (records[`child/${childId}`] = {
      ...stamp,
      id: childId,
      name,
      createdAt,
      activeListId: words.length ? listId : undefined,
    });
  });
  return { records, clips, children, lists };
}

/** A browser's storage as text: its records, its large values, and its clips in base64. */
type SavedDevice = Record<'storage' | 'large' | 'clips', Record<string, string>>;

/** Puts it all in place and opens the app. */
export async function restoreDevice(page: Page, saved: SavedDevice): Promise<void> {
  await page.goto('/metadata.json');
  // A string, because the bench's compiler adds helpers to functions that the page does not have.
  await page.evaluate(`(async ({ storage, large, clips }) => {
    const fill = (name, store, values, convert) => new Promise((done, fail) => {
      const opening = indexedDB.open(name);
      opening.onupgradeneeded = () => opening.result.createObjectStore(store);
      opening.onsuccess = () => {
        const writing = opening.result.transaction(store, 'readwrite');
        for (const [key, value] of Object.entries(values)) writing.objectStore(store).put(convert(value), key);
        writing.oncomplete = () => done(opening.result.close());
        writing.onerror = () => fail(writing.error);
      };
    });
    for (const [key, value] of Object.entries(storage)) localStorage.setItem(key, value);
    await fill('stl-large', 'values', large, String);
    await fill('stl-clips', 'clips', clips, (wav) => new Blob([Uint8Array.from(atob(wav), (c) => c.charCodeAt(0))]));
  })(${JSON.stringify(saved)})`);
  await page.goto('/');
}

const mapEntries = <T>(
  record: Record<string, T>,
  map: (key: string, value: T) => [string, string],
): Record<string, string> => Object.fromEntries(Object.entries(record).map(([key, value]) => map(key, value)));

/** Stores the seed and opens the app. The appearance follows the system, so that `look` can switch it. */
export const seed = (page: Page, { records = {}, clips = {} }: Partial<Seed> = {}): Promise<void> =>
  restoreDevice(page, {
    storage: mapEntries({ ...slot('appearance', 'system'), ...records }, (key, data) => [
      `stl/${key}`,
      JSON.stringify({ v: 1, data }),
    ]),
    clips: mapEntries(clips, (path, wav) => [path, Buffer.from(wav).toString('base64')]),
    large: {},
  });

/** The data of every stored record of one kind. */
export const storedRecords = <T>(page: Page, kind: string): Promise<T[]> =>
  page.evaluate(
    (prefix) =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith(prefix))
        .map(([, value]) => JSON.parse(value).data),
    `stl/${kind}/`,
  );

export const storedClipPaths = (page: Page): Promise<string[]> =>
  page.evaluate(`new Promise((done) => {
    indexedDB.open('stl-clips').onsuccess = ({ target }) => {
      target.result.transaction('clips').objectStore('clips').getAllKeys().onsuccess = (read) => done(read.target.result);
    };
  })`);

/** Fills the site's record storage to its last byte, and returns the function that empties it again. */
export async function fillStorage(page: Page): Promise<() => Promise<unknown>> {
  await page.evaluate(`{
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try { localStorage.filler = filler + 'x'.repeat(size); filler = localStorage.filler; } catch {}
    }
  }`);
  return () => page.evaluate('delete localStorage.filler');
}
