import { useState, type ReactElement } from 'react';
import { listTitleSchema, wordKey } from '@contract/text';
import { WordEntry } from '@/components/WordEntry';
import { Banner, Button, ScreenFrame, showFailure, Text, TextField } from '@/design-system';
import { localDateOf } from '@/domain/log/calendar';
import { describeDate } from '@/domain/log/wording';
import { count } from '@/domain/plural';
import type { Child, WordList } from '@/domain/records';
import { clipPathOf } from '@/domain/records/clipPaths';
import { fromWords, NOTHING_TYPED, readTyped, type TypedWords } from '@/domain/wordLists';
import { newId } from '@/services/random';
import { useClips } from '@/stores/clips';
import { lists, readiness, saveTypedList } from '@/stores/lists';
import { keepUnsaved, unsavedLists, type UnsavedList } from '@/stores/typedWords';
import { WordChips } from './WordChips';

interface Props {
  heading: string;
  child: Child;
  /** The list to edit. */
  list?: WordList;
  onSaved: (listId: string, recorded: boolean) => void;
}

/** What saving an edit does to the recordings, if anything. */
function useRecordingNote(list: WordList | undefined, words: string[]): string | undefined {
  const clips = useClips();
  if (!list) return undefined;
  const staying = new Set(words.map(wordKey));
  const lost = list.words.filter((word) => clips.has(clipPathOf(word)) && !staying.has(wordKey(word.text))).length;
  return lost > 0 ? `Saving deletes ${count(lost, 'recording')}. A changed word needs recording again.` : undefined;
}

export function ListForm({ heading, child, list, onSaved }: Props): ReactElement {
  const fresh = (): UnsavedList => ({
    id: list?.id ?? child.id,
    childId: child.id,
    typed: list ? fromWords(list.words.map(({ text }) => text)) : NOTHING_TYPED,
  });
  const [listId] = useState(() => list?.id ?? newId());
  const [resumed, setResumed] = useState(() => unsavedLists.get(list?.id ?? child.id));
  const [form, setForm] = useState(() => resumed ?? fresh());
  const [errors, setErrors] = useState<{ words?: string; title?: string }>({});
  const { words, limit } = readTyped(form.typed);
  const suggested = list?.title ?? `Words of ${describeDate(localDateOf(new Date()))}`;
  const note = useRecordingNote(list, words);

  function change(part: Partial<UnsavedList>): void {
    const next = { ...form, ...part };
    setForm(next);
    setErrors({});
    keepUnsaved(next).catch(showFailure);
  }
  const setTyped = (typed: TypedWords): void => change({ typed });

  async function discard(): Promise<void> {
    await unsavedLists.remove([form.id]);
    setResumed(undefined);
    setForm(fresh());
  }

  async function save(): Promise<void> {
    // The cause may have scrolled out of sight, so it is also thrown, which shows it beside the button.
    if (limit) throw new Error(limit);
    if (words.length === 0) return setErrors({ words: 'Type, paste or scan at least one word.' });
    const title = listTitleSchema.safeParse(form.title?.trim() || suggested);
    if (!title.success) {
      const message = title.error.issues[0]?.message;
      setErrors({ title: message });
      throw new Error(message);
    }
    await saveTypedList({ id: listId, childId: child.id, title: title.data, texts: words });
    await unsavedLists.remove([form.id]);
    onSaved(listId, readiness(lists.get(listId)!).state === 'ready');
  }

  return (
    <ScreenFrame
      title={heading}
      intro={child.name}
      footer={
        <>
          {!!note && (
            <Text kind="small" tone="accent" centred role="status">
              {note}
            </Text>
          )}
          <Button label="Save" onPress={save} />
        </>
      }
    >
      {!!resumed && (!!list || !!resumed.typed.text) && (
        <Banner message="This is where you left off. It is not saved as a list yet.">
          <Button compact look="secondary" label={list ? 'Discard changes' : 'Start again'} onPress={discard} />
        </Banner>
      )}
      <WordEntry value={form.typed} onChange={setTyped} error={errors.words}>
        <WordChips value={form.typed} onChange={setTyped} />
      </WordEntry>
      <TextField
        label="Title"
        value={form.title ?? suggested}
        placeholder={suggested}
        error={errors.title}
        onChangeText={(title) => change({ title })}
      />
    </ScreenFrame>
  );
}
