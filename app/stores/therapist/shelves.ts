// The copy of the server's data. It was checked as it arrived and can be fetched again, so a launch only parses it.
import type { TherapistChild } from '@contract/children';
import { getChildren } from '@/api/children';
import { getLibrary } from '@/api/library';
import { getLists } from '@/api/lists';
import { isSame } from '@/api/rows';
import { SHELF_NAMES, WRITE_KINDS, type ShelfName } from '@/domain/therapist/writes';
import { largeValues } from '@/services/largeValues';
import { saveFailure } from '@/services/saveFailure';
import { callAs, whileSignedIn, type Account, type Shelves } from './account';

const FETCHERS: { [Name in ShelfName]: (token: string, known?: Shelves[Name]) => Promise<Shelves[Name]> } = {
  library: getLibrary,
  lists: getLists,
  children: getChildren,
};

const fileOf = ({ id }: Account, name: ShelfName): string => `therapist.${id}.${name}.v1.json`;

export async function loadShelves(account: Account): Promise<void> {
  const read = async (name: ShelfName): Promise<Partial<Shelves>> => {
    const text = await largeValues.read(fileOf(account, name));
    return text ? { [name]: JSON.parse(text) as unknown } : {};
  };
  const found = await Promise.all(SHELF_NAMES.map((name) => read(name).catch(() => ({}))));
  account.stored = Object.assign({}, ...found) as Partial<Shelves>;
  account.fetched.setState({ ...account.stored }, true);
}

export async function removeShelves(account: Account): Promise<void> {
  for (const name of SHELF_NAMES) await largeValues.remove(fileOf(account, name));
  account.stored = {};
  account.fetched.setState({}, true);
}

const keep = <Name extends ShelfName>(account: Account, name: Name, shelf: Shelves[Name]): Promise<void> =>
  whileSignedIn(account, async () => {
    if (!isSame(account.fetched.getState()[name], shelf)) account.fetched.setState({ [name]: shelf });
    if (isSame(account.stored[name], shelf)) return;
    await largeValues
      .write(fileOf(account, name), JSON.stringify(shelf))
      .catch((error: unknown) => Promise.reject(saveFailure(error)));
    account.stored[name] = shelf;
  });

/** Fetches a shelf, then lets go of the writes that the server had taken before it was asked. */
export const refreshShelf = <Name extends ShelfName>(account: Account, name: Name): Promise<void> =>
  account.fetching[name](async () => {
    const taken = account.queue.all().filter(({ sent, write }) => sent && WRITE_KINDS[write.type].shelf === name);
    const known: Partial<Shelves>[Name] = account.fetched.getState()[name];
    await keep(account, name, await callAs(account, (token) => FETCHERS[name](token, known)));
    await account.queue.change((entries) => ({
      remove: taken.filter(({ id, order }) => entries.get(id)?.order === order).map(({ id }) => id),
    }));
  });

/** For a call that answers with a child, whose code only the server knows. */
export const callForChild = (account: Account, call: (token: string) => Promise<TherapistChild>): Promise<void> =>
  account.fetching.children(async () => {
    const child = await callAs(account, call);
    const others = account.fetched.getState().children?.children.filter(({ id }) => id !== child.id);
    if (others) await keep(account, 'children', { children: [...others, child] });
  });
