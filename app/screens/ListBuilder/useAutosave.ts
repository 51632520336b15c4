import { useEffect, useRef, useState } from 'react';
import { showFailure } from '@/design-system';
import { saveDraft, useDesk, useTherapistList } from '@/stores/therapist';
import { keepBesideDraft } from '@/stores/typedWords/therapistDrafts';
import type { DraftAtWork } from './useDraft';

/** Long enough for the tick to be painted first. */
const AFTER_PAINT_MS = 40;

export type SaveState = 'new' | 'saved' | 'failed';

/** Saves every change, also one made just before leaving. Looking around in an empty list saves nothing. */
export function useAutosave({ list, workings: { typed } }: DraftAtWork): SaveState {
  const accountId = useDesk()?.id;
  const exists = !!useTherapistList(list.id);
  const [failed, setFailed] = useState(false);
  const content = JSON.stringify(list);
  const last = useRef({ content, typed });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (!accountId || (content === last.current.content && typed === last.current.typed)) return;
    last.current = { content, typed };
    if (!exists && !typed.text) return clearTimeout(timer.current);

    async function save(owner: string): Promise<void> {
      await saveDraft(list);
      await keepBesideDraft(list.id, owner, typed);
    }
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      save(accountId).then(
        () => setFailed(false),
        (error: unknown) => {
          setFailed(true);
          showFailure(error);
        },
      );
    }, AFTER_PAINT_MS);
  }, [accountId, content, exists, list, typed]);

  return failed ? 'failed' : exists ? 'saved' : 'new';
}
