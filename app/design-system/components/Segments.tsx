import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, extent, gap } from '../primitives/measures';
import { usePaints } from '../semantic/paints';
import { useColors } from '../semantic/SchemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** One choice among a few. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const colors = useColors();
  const { fill } = usePaints();
  const track = { backgroundColor: colors.ground.card, borderColor: colors.line.divider };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, track]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && fill.control, chosen && fill.outline]}
          >
            <Text kind="label" tone={chosen ? 'main' : 'quiet'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: corner.chip,
    borderWidth: StyleSheet.hairlineWidth,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: extent.touch,
    paddingHorizontal: gap.sm,
    borderRadius: corner.chip - 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
  },
});
