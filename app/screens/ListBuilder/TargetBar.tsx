import type { ReactElement } from 'react';
import { View } from 'react-native';
import { POSITIONS, type Language, type Position, type Target } from '@contract/sounds';
import { Chip, gap, Segments, Wrap } from '@/design-system';
import { POSITION_NAMES } from '@/domain/builder';
import { soundInfo, transcribe } from '@/domain/sounds';

interface Props {
  language: Language;
  target: Target;
  onChangeSound: () => void;
  onPosition: (position: Position) => void;
}

export function TargetBar({ language, target, onChangeSound, onPosition }: Props): ReactElement {
  const { name, symbol, positions } = soundInfo(language, target.sound);
  const offered = POSITIONS.filter((position) => positions.includes(position) || position === target.position);
  return (
    <Wrap style={{ columnGap: gap.xs }}>
      <Chip
        style={{ paddingHorizontal: gap.sm, flexGrow: 0.3 }}
        icon="unfold"
        label={symbol === target.sound ? transcribe([symbol]) : name}
        aria-label={`Change sound, now ${name}`}
        onPress={onChangeSound}
      />
      {offered.length > 1 && (
        <View style={{ flexGrow: 1, maxWidth: '100%' }}>
          <Segments
            label="Position"
            options={offered.map((value) => ({ value, label: POSITION_NAMES[value] }))}
            value={target.position}
            onChange={onPosition}
          />
        </View>
      )}
    </Wrap>
  );
}
