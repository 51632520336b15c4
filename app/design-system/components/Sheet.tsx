import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, extent, gap } from '../primitives/measures';
import { useColors } from '../semantic/SchemeContext';
import { IconButton } from './Button';
import { Dock } from './Dock';
import { SheetLayer } from './SheetLayer';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
}

/**
 * A panel over the screen, open for as long as it is rendered. A tap outside does not close it, so a slip loses no
 * typing.
 */
export function Sheet({ title, onClose, children, footer }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const panel = { backgroundColor: colors.ground.screen, borderColor: colors.line.divider };
  return (
    <SheetLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.shade, { backgroundColor: colors.shade }]}>
        <View style={[styles.panel, panel, { marginTop: insets.top + gap.xl }]}>
          <View style={styles.head}>
            <Text kind="section" level={1} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          <Dock layer="sheet" style={{ paddingBottom: insets.bottom + gap.lg }}>
            {footer}
          </Dock>
        </View>
      </KeyboardAvoidingView>
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: extent.column,
    borderTopWidth: 1,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: gap.md, padding: gap.gutter },
  title: { flex: 1 },
  body: { gap: gap.lg, paddingHorizontal: gap.gutter, paddingBottom: gap.sm },
});
