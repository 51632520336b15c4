import { useMemo, type ReactElement } from 'react';
import type { Target } from '@contract/sounds';
import { groupedRows } from '@/components/groupedRows';
import { Disc, Row, ScreenFrame, Text } from '@/design-system';
import { ownSoundNames, recordedCounts } from '@/domain/builder';
import { SOUND_GROUPS, soundCatalogue, type SoundInfo } from '@/domain/sounds';
import type { Frame } from './frame';
import { LanguageChoice } from './LanguageChoice';
import type { DraftAtWork } from './useDraft';

interface Props {
  frame: Frame;
  draft: DraftAtWork;
  current: Target | null;
  onDone: () => void;
}

/** Every sound is drawn soon after the first few, so that a quick flick to the clusters finds no gap. */
const SCREENS_DRAWN = 11;

const OWN_SOUNDS_HINT = (
  <Text kind="small" tone="quiet">
    Working in another language? Type the list, open a word and tag it with a sound of your own. It then appears here.
  </Text>
);

export function SoundPicker({ frame, draft, current, onDone }: Props): ReactElement {
  const { bank, change } = draft;
  const recorded = useMemo(() => recordedCounts(bank), [bank]);
  const groups = useMemo(() => {
    const sounds = soundCatalogue(bank.language, ownSoundNames(bank)).map((info) => ({ ...info, id: info.sound }));
    return SOUND_GROUPS.map((title) => ({ title, items: sounds.filter(({ group }) => group === title) }));
  }, [bank]);

  function choose({ sound, positions }: SoundInfo): void {
    const position = positions.find((each) => each === current?.position) ?? positions[0] ?? 'any';
    change((workings) => ({ ...workings, chosen: { sound, position }, offered: [] }));
    onDone();
  }

  const rows = groupedRows(groups, (info) => {
    const detail = [info.examples.join(', '), `${recorded.get(info.sound) ?? 0}\u00A0recorded`]
      .filter(Boolean)
      .join(' · ');
    return (
      <Row
        dense
        leading={<Disc symbol={info.symbol} accent={info.sound === current?.sound} />}
        title={info.name}
        detail={detail}
        label={`${info.name}: ${detail}`}
        onPress={() => choose(info)}
      />
    );
  });

  return (
    <ScreenFrame
      {...frame.props}
      intro="Choose a target sound."
      onBack={current ? onDone : undefined}
      list={{ ...rows, windowSize: SCREENS_DRAWN, ListFooterComponent: OWN_SOUNDS_HINT }}
    >
      {frame.top}
      <LanguageChoice draft={draft} />
    </ScreenFrame>
  );
}
