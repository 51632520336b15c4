import { readTyped, type TypedWords } from '@/domain/wordLists';
import { keepUnsaved, unsavedLists } from './index';

// A draft holds words alone. Lines that were set aside, and text past a limit, wait on this device, under the account's id.

export function keepBesideDraft(id: string, accountId: string, typed: TypedWords): Promise<void> {
  const { setAside, limit } = readTyped(typed);
  return setAside.length > 0 || limit ? keepUnsaved({ id, childId: accountId, typed }) : forgetBesideDraft(id);
}

export async function keptBesideDraft(id: string): Promise<TypedWords | undefined> {
  await unsavedLists.load((name) => name === id);
  return unsavedLists.get(id)?.typed;
}

export async function forgetBesideDraft(id: string): Promise<void> {
  if (await keptBesideDraft(id)) await unsavedLists.remove([id]);
}

export async function forgetBesideDrafts(accountId: string): Promise<void> {
  await unsavedLists.load();
  await unsavedLists.remove(unsavedLists.all().flatMap(({ id, childId }) => (childId === accountId ? id : [])));
}
