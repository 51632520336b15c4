import { useEffect, useId, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { gap, timing } from '../primitives/measures';
import { ToastView } from './ToastView';

type Layer = 'screen' | 'sheet';

/** The docks on show, bottom to top. */
const useDocks = create<Record<Layer, string[]>>(() => ({ screen: [], sheet: [] }));

interface Props {
  layer: Layer;
  /** False for a screen that is under another. */
  shown?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The foot of a screen or sheet. The one on top shows the toast, and shields its whole parent as it comes up. */
export function Dock({ layer, shown = true, style, children }: Props): ReactElement {
  const id = useId();
  const onTop = useDocks(({ screen, sheet }) => (sheet.at(-1) ?? screen.at(-1)) === id);

  useLayoutEffect(() => {
    if (!shown) return;
    useDocks.setState((docks) => ({ [layer]: [...docks[layer], id] }));
    return () => useDocks.setState((docks) => ({ [layer]: docks[layer].filter((other) => other !== id) }));
  }, [id, layer, shown]);

  return (
    <>
      <View style={[styles.dock, style]}>
        <View style={layer === 'screen' && styles.floating}>{onTop && <ToastView />}</View>
        {children}
      </View>
      {onTop && <TapShield />}
    </>
  );
}

/** Covers its parent for a moment after mounting: the second half of a double tap was meant for something else. */
export function TapShield(): ReactElement | null {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), timing.settleMs);
    return () => clearTimeout(timer);
  }, []);
  return settled ? null : <View collapsable={false} testID="tap-shield" style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  dock: { gap: gap.sm, paddingHorizontal: gap.gutter },
  floating: { position: 'absolute', bottom: '100%', left: gap.gutter, right: gap.gutter },
});
