import { useMemo } from 'react';
import { DEFAULT_LISTENING_SETTINGS, type ListeningSettings } from '@contract/listeningSettings';
import type { TherapistList } from '@contract/lists';
import { postChildCode, postUnlink } from '@/api/children';
import { remember } from '@/domain/builder/remember';
import type { CaseloadChild } from '@/domain/therapist/overlay';
import { dependingOn } from '@/domain/therapist/writes';
import { newId } from '@/services/random';
import { afterSending } from './codes';
import { change, useView } from './desk';
import { callForChild } from './shelves';
import type { View } from './view';

const byLabel = remember((children: View['children']) => {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return [...children.values()].sort((a, b) => compare(a.label, b.label) || compare(a.id, b.id));
});

/** In the order of their labels. */
export const useCaseload = (): readonly CaseloadChild[] => useView(({ children }) => byLabel(children));

export const useCaseloadChild = (id: string | undefined): CaseloadChild | undefined =>
  useView(({ children }) => children.get(id ?? ''));

/** The lists that a child was sent, the latest first. */
export function useListsSentTo(childId: string | undefined): TherapistList[] {
  const ids = useCaseloadChild(childId)?.assignedListIds;
  const all = useView(({ lists }) => (ids ? lists : undefined));
  return useMemo(() => (ids ?? []).flatMap((id) => all?.get(id) ?? []).reverse(), [ids, all]);
}

/** Returns the new child's id. */
export async function addCaseloadChild(label: string): Promise<string> {
  const id = newId();
  await change(() => ({ writes: [{ type: 'child', child: { id, label, settings: DEFAULT_LISTENING_SETTINGS } }] }));
  return id;
}

export const changeCaseloadChild = (
  id: string,
  { label, settings }: { label?: string; settings?: Partial<ListeningSettings> },
): Promise<void> =>
  change(({ children }) => {
    const before = children.get(id);
    if (!before) throw new Error('This child has been deleted.');
    const child = { id, label: label ?? before.label, settings: { ...before.settings, ...settings } };
    return { writes: [{ type: 'child', child }], gather: true };
  });

export const deleteCaseloadChild = ({ id, label }: CaseloadChild): Promise<void> =>
  change(({ entries }) => ({
    writes: [{ type: 'childGone', id, name: label }],
    drop: dependingOn(entries.values(), id),
  }));

export const replaceChildCode = (id: string): Promise<void> =>
  afterSending(id, (desk) => callForChild(desk, (token) => postChildCode(token, id)));

/** Cuts off every device of the family, and replaces the code. */
export const unlinkFamily = (id: string): Promise<void> =>
  afterSending(id, (desk) => callForChild(desk, (token) => postUnlink(token, id, newId())));
