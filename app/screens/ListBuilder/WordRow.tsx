import { createContext, memo, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Target } from '@contract/sounds';
import { Button, gap, IconButton, Row, Text, Wrap } from '@/design-system';
import { markTarget, whyNotTarget, type BankWord } from '@/domain/builder';
import type { WordActions } from './useWordActions';

interface Props {
  word: BankWord;
  target: Target | null;
  /** Left out for a typed word, which is in the list by being there. */
  checked?: boolean;
  /** The child has had this word before. */
  had: boolean;
  nearMiss?: BankWord | null;
  actions: WordActions;
}

/** The target is bold and underlined as well as coloured. */
function transcription({ phones }: BankWord, marked: readonly number[]): ReactNode[] {
  if (phones.length === 0) return ['No sounds'];
  const said = phones.map((phone, at) =>
    marked.includes(at) ? (
      <Text key={at} kind="label" tone="accent" style={styles.target}>
        {phone}
      </Text>
    ) : (
      phone
    ),
  );
  return ['/', ...said, '/'];
}

export const WordRow = memo(function WordRow({ word, target, checked, had, nearMiss, actions }: Props): ReactElement {
  const { text, recorded, ownSounds, soundsFrom, phones } = word;
  const marked = target && markTarget(word, target);
  const misfit = target && !marked && whyNotTarget(word, target);
  const notes = [soundsFrom === 'guess' && phones.length > 0 && 'a guess', ...ownSounds, had && 'had before'];
  const typed = checked === undefined;

  const detail = (
    <>
      {transcription(word, marked ?? [])}
      {notes.map((note) => note && ` · ${note}`)}
      {!recorded && checked !== false && ' · '}
      {!recorded && checked !== false && (
        <Text kind="label" tone="accent">
          {'Record\u00A0now'}
        </Text>
      )}
      {!!misfit && <Text kind="small" tone="danger">{`\n${misfit}`}</Text>}
    </>
  );
  const controls = (
    <>
      {recorded ? (
        <IconButton icon="play" label={`Hear ${text}`} onPress={() => actions.hear(word)} />
      ) : (
        <IconButton plain icon="microphone" label={`Record ${text}`} onPress={() => actions.record([word])} />
      )}
      {typed ? (
        <IconButton plain icon="close" label={`Remove ${text}`} onPress={() => actions.toggle(word)} />
      ) : (
        <IconButton plain icon="edit" label={`Sounds of ${text}`} onPress={() => actions.showSounds(text)} />
      )}
    </>
  );

  return (
    <>
      <Row
        dense
        title={text}
        detail={detail}
        checked={checked}
        trailing={controls}
        onPress={() => (typed ? actions.showSounds(text) : actions.toggle(word))}
      />
      {nearMiss && (
        <Wrap style={styles.offer}>
          <Button
            compact
            look="secondary"
            label={`Use “${nearMiss.text}”${nearMiss.recorded ? ', already recorded' : ''}`}
            onPress={() => actions.swap(word, nearMiss)}
          />
        </Wrap>
      )}
    </>
  );
});

/** Rows read their tick from here, so that a tick leaves the list around them as it is. */
export const TickedWords = createContext<ReadonlySet<BankWord>>(new Set());

export function TickRow(props: Omit<Props, 'checked'>): ReactElement {
  return <WordRow {...props} checked={useContext(TickedWords).has(props.word)} />;
}

const styles = StyleSheet.create({
  target: { textDecorationLine: 'underline' },
  offer: { paddingHorizontal: gap.lg, paddingBottom: gap.md },
});
