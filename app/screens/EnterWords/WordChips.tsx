import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_LIST_WORDS, wordTextSchema } from '@contract/text';
import { LineSheet } from '@/components/LineSheet';
import { shortened } from '@/components/WordEntry/shortened';
import { corner, extent, gap, IconButton, Section, showToast, Text, Touchable, useColors, Wrap } from '@/design-system';
import { count } from '@/domain/plural';
import { insertWord, isTooLong, readTyped, replaceWord, type TypedWords } from '@/domain/wordLists';
import { useLatest } from '@/hooks/useLatest';

interface Props {
  value: TypedWords;
  onChange: (value: TypedWords) => void;
}

/** Past the limit, enough are drawn to remove a few too many. */
const MOST_DRAWN = MAX_LIST_WORDS + 20;

export function WordChips({ value, onChange }: Props): ReactElement | null {
  const [editing, setEditing] = useState<string>();
  const latest = useLatest({ value, onChange });
  const remove = useCallback(
    (word: string) => {
      const apply = (edit: (typed: TypedWords) => TypedWords): void =>
        latest.current?.onChange(edit(latest.current.value));
      const at = latest.current && readTyped(latest.current.value).words.indexOf(word);
      apply((typed) => replaceWord(typed, word));
      showToast(`Removed “${shortened(word)}”`, {
        label: 'Undo',
        onPress: () => apply((typed) => insertWord(typed, word, at)),
      });
    },
    [latest],
  );

  // The keystroke is painted first, and the chips follow.
  const words = useDeferredValue(readTyped(value).words);
  const chips = useMemo(
    () =>
      words
        .slice(0, MOST_DRAWN)
        .map((word) => <WordChip key={word} word={word} onEdit={setEditing} onRemove={remove} />),
    [words, remove],
  );
  if (words.length === 0) return null;
  return (
    <Section title={count(words.length, 'word')}>
      <Wrap role="list" aria-label="Words found">
        {chips}
      </Wrap>
      {editing !== undefined && (
        <LineSheet
          title="Edit word"
          label="Word"
          action="Done"
          initial={editing}
          schema={wordTextSchema}
          onSave={(text) => onChange(replaceWord(value, editing, text))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}

interface ChipProps {
  word: string;
  onEdit: (word: string) => void;
  onRemove: (word: string) => void;
}

const WordChip = memo(function WordChip({ word, onEdit, onRemove }: ChipProps): ReactElement {
  const { ground, line } = useColors();
  const label = shortened(word);
  return (
    <View role="listitem" style={[styles.chip, { backgroundColor: ground.control, borderColor: line.edge }]}>
      <Touchable aria-label={`Edit ${label}`} style={styles.word} onPress={() => onEdit(word)}>
        <Text kind="row" tone={isTooLong(word) ? 'danger' : 'main'}>
          {label}
        </Text>
      </Touchable>
      <IconButton plain icon="close" label={`Remove ${label}`} onPress={() => onRemove(word)} />
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: corner.chip,
    borderWidth: StyleSheet.hairlineWidth,
  },
  word: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: extent.touch,
    minHeight: extent.touch,
    paddingLeft: gap.lg,
    paddingVertical: gap.xs,
  },
});
