import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, extent, gap } from '../primitives/measures';
import { usePaints } from '../semantic/paints';
import { useColors } from '../semantic/SchemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  tabs: { label: string; icon: IconName; active: boolean; onPress: () => void }[];
}

export function FloatingTabs({ tabs }: Props): ReactElement {
  const colors = useColors();
  const { fill } = usePaints();
  const bottom = useSafeAreaInsets().bottom + gap.lg;
  const capsule = { bottom, backgroundColor: colors.ground.card, borderColor: colors.line.divider };
  return (
    <View role="tablist" style={[styles.capsule, capsule]}>
      {tabs.map(({ label, icon, active, onPress }) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={active}
          onPress={onPress}
          style={[styles.tab, active && fill.accent]}
        >
          <Icon name={icon} tone={active ? 'onAccent' : 'quiet'} />
          <Text kind="caption" tone={active ? 'onAccent' : 'quiet'} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: extent.tabBar,
    padding: gap.xs,
    borderRadius: corner.round,
    borderWidth: 1,
  },
  tab: { minWidth: 92, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: corner.round },
});
