import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupedRows } from '@/components/groupedRows';
import { Banner, Button, gap, ProgressBar, RowGroup, ScreenFrame, SwitchRow, Text } from '@/design-system';
import { nextUnrecorded } from '@/domain/audio/recorderState';
import { handsFree as handsFreeChoice } from '@/stores/handsFree';
import { Dock } from './Dock';
import { TroubleBanner } from './TroubleBanner';
import type { RecorderWord, WordRecorderProps } from './types';
import { useRecorder } from './useRecorder';
import { WordRow } from './WordRow';

export type { RecorderWord } from './types';

/** Longer words would break in the largest type on a small phone. */
const LONGEST_IN_LARGEST_TYPE = 11;

/** A whole screen, frame and title included, that records words one after another. */
export function WordRecorder<Word extends RecorderWord>(props: WordRecorderProps<Word>): ReactElement {
  const { words, note, onDone } = props;
  const [recorder, state] = useRecorder(props);
  const handsFree = handsFreeChoice.use() ?? false;
  const at = words.findIndex(({ key }) => key === state.key);
  const word = words[at];
  const recorded = words.filter((each) => each.recorded).length;
  const row = (each: RecorderWord): ReactElement => <WordRow word={each} recorder={recorder} state={state} />;

  if (!word) {
    const next = nextUnrecorded(words);
    return (
      <ScreenFrame
        key="all"
        title="Record"
        intro={`${recorded} of ${words.length} recorded`}
        list={groupedRows([{ items: words.map((each) => ({ ...each, id: each.key })) }], row)}
        footer={
          next === undefined ? (
            <Button icon="tick" label="Done" onPress={onDone} />
          ) : (
            <Button icon="microphone" label="Carry on recording" onPress={() => recorder.show(next)} />
          )
        }
      >
        {next === undefined && (
          <Banner kind="done" message="Every word is recorded. Replay or redo any of them here." />
        )}
      </ScreenFrame>
    );
  }

  const nearby = word.recorded ? word : words.find((each) => each.key === state.justSaved && each.recorded);
  const isLong = word.text.split(' ').some(({ length }) => length > LONGEST_IN_LARGEST_TYPE);
  const troubled = !!(state.trouble ?? state.saveFailure);
  return (
    <ScreenFrame
      key="one"
      title="Record"
      intro={`${at + 1} of ${words.length}`}
      actions={
        <Button
          compact
          look="secondary"
          icon="list"
          label="All words"
          disabled={state.phase !== 'idle'}
          onPress={() => recorder.show(undefined)}
        />
      }
      footer={
        <>
          {troubled ? (
            <TroubleBanner recorder={recorder} state={state} />
          ) : (
            nearby && <RowGroup>{row(nearby)}</RowGroup>
          )}
          <Dock recorder={recorder} state={state} handsFree={handsFree} />
        </>
      }
    >
      <ProgressBar label="Words recorded" value={recorded} max={words.length} />
      <View aria-live="polite" style={styles.stage}>
        <Text kind={isLong ? 'title' : 'word'} level={2} centred maxFontSizeMultiplier={1.4}>
          {word.text}
        </Text>
      </View>
      {!!note && <Banner message={note} />}
      <RowGroup>
        <SwitchRow
          title="Hands-free"
          detail="Moves on when you stop speaking"
          value={handsFree}
          onChange={handsFreeChoice.set}
        />
      </RowGroup>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: 'center', paddingVertical: gap.sm } });
