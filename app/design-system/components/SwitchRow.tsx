import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, extent, gap } from '../primitives/measures';
import { useColors } from '../semantic/SchemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch. */
export function SwitchRow({ title, detail, value, onChange }: Props): ReactElement {
  const { accent, ground, line, text } = useColors();
  const track = value
    ? ({ backgroundColor: accent.fill, borderColor: accent.edge, alignItems: 'flex-end' } as const)
    : { backgroundColor: ground.control, borderColor: line.strong };
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
      <View style={styles.text}>
        <Text kind="row">{title}</Text>
        {!!detail && (
          <Text kind="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, { backgroundColor: value ? text.onAccent : text.quiet }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    minHeight: extent.denseRow,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.sm,
  },
  text: { flex: 1 },
  track: { width: 52, padding: gap.xs, borderRadius: corner.round, borderWidth: 1 },
  thumb: { width: 22, height: 22, borderRadius: corner.round },
});
