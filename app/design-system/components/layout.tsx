import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corner, gap } from '../primitives/measures';
import { usePaints } from '../semantic/paints';
import { Text } from './Text';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const { fill } = usePaints();
  return <View {...rest} style={[styles.card, fill.card, style]} />;
}

/** Side by side, wrapping when there is no room. */
export function Wrap({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.wrap, style]} />;
}

export function Section({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <Text kind="section" level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, borderWidth: StyleSheet.hairlineWidth, padding: gap.lg, gap: gap.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: gap.sm },
  section: { gap: gap.md, marginTop: gap.sm },
});
