import { memo, useDeferredValue, type ReactElement } from 'react';
import { WordEntry } from '@/components/WordEntry';
import { Row, RowGroup, ScreenFrame, Section, Text } from '@/design-system';
import { describeTarget, matchTyped, whyNotTarget } from '@/domain/builder';
import { count } from '@/domain/plural';
import { useFewAtATime } from '@/hooks/useFewAtATime';
import type { Frame } from './frame';
import type { DraftAtWork } from './useDraft';
import { useSteadyTarget } from './useSteadyTarget';
import type { WordActions } from './useWordActions';
import { WordRow } from './WordRow';

interface Props {
  frame: Frame;
  draft: DraftAtWork;
  actions: WordActions;
}

export function TypeWords({ frame, draft, actions }: Props): ReactElement {
  const { workings, change, bank, had } = draft;
  // The keystroke is painted first, and the rows follow.
  const list = useDeferredValue(draft.list, { ...draft.list, words: [] });
  return (
    <ScreenFrame {...frame.props}>
      {frame.top}
      <WordEntry value={workings.typed} onChange={(typed) => change((now) => ({ ...now, typed }))}>
        {list.words.length > 0 && <Matches {...{ list, bank, had, actions }} />}
      </WordEntry>
    </ScreenFrame>
  );
}

const ROWS_AT_FIRST = 20;

type MatchesProps = Pick<DraftAtWork, 'list' | 'bank' | 'had'> & { actions: WordActions };

const Matches = memo(function Matches({ list, bank, had, actions }: MatchesProps): ReactElement {
  const matches = matchTyped(
    bank,
    list.words.map(({ text }) => text),
  );
  const target = useSteadyTarget(list.target);
  const { shown, showMore } = useFewAtATime(matches, ROWS_AT_FIRST);

  const misfits = matches.filter(({ word }) => target && whyNotTarget(word, target)).length;
  const nearMisses = matches.filter(({ nearMiss }) => nearMiss).length;
  const findings = [
    `${matches.filter(({ word }) => word.recorded).length} of ${matches.length} recorded`,
    misfits > 0 && count(misfits, 'word does not fit', 'words do not fit'),
    nearMisses > 0 && count(nearMisses, 'near miss', 'near misses'),
  ];

  return (
    <Section title={target ? `Target: ${describeTarget(target)}` : 'No shared sound yet'}>
      <Text kind="small" tone="quiet">
        {findings.filter(Boolean).join(' · ')}. Tap a word to correct its sounds.
      </Text>
      <RowGroup>
        {shown.map(({ word, nearMiss }, place) => (
          <WordRow key={place} {...{ word, nearMiss, target, actions }} had={had.has(word.key)} />
        ))}
        {showMore && (
          <Row dense icon="unfold" title={`Show more (${matches.length - shown.length})`} onPress={showMore} />
        )}
      </RowGroup>
    </Section>
  );
});
