import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { corner, extent, Icon, listeningColors, timing, type IconName } from '@/design-system';
import { feelTick } from '@/services/haptics';

const HOLD_MS = 1200;

interface Props {
  icon: IconName;
  label: string;
  onHeld: () => void;
  /** A press that ended too soon. */
  onTap: () => void;
}

/**
 * A button that a toddler's tap does not work. Fingers and mice land on the inner face, which asks for a long press.
 * Screen readers and keyboards address the outer button, which acts at once.
 */
export function HoldButton({ icon, label, onHeld, onTap }: Props): ReactElement {
  const [holding, setHolding] = useState(false);
  const longPress = Gesture.LongPress()
    .withTestId('hold')
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(extent.button)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setHolding(true))
    .onStart(() => {
      feelTick();
      onHeld();
    })
    .onFinalize((_, held) => {
      setHolding(false);
      if (!held) onTap();
    });
  const filling = {
    transform: [{ scale: holding ? 1 : 0 }],
    transitionProperty: 'transform',
    transitionDuration: holding ? HOLD_MS : timing.pressMs,
    transitionTimingFunction: 'linear',
  } as const;

  return (
    <Pressable role="button" aria-label={label} onPress={onHeld} onAccessibilityTap={onHeld} style={styles.round}>
      <GestureDetector gesture={longPress}>
        <Pressable accessible={false} tabIndex={-1} importantForAccessibility="no" style={styles.face}>
          <Animated.View style={[styles.fill, filling]} />
          <View style={styles.mark}>
            <Icon name={icon} tone="quiet" />
          </View>
        </Pressable>
      </GestureDetector>
    </Pressable>
  );
}

const round = { width: extent.button, height: extent.button, borderRadius: corner.round };

const styles = StyleSheet.create({
  round,
  face: { ...round, alignItems: 'center', justifyContent: 'center', backgroundColor: listeningColors.control },
  // Wider than the button, so that the progress shows around a thumb.
  fill: {
    position: 'absolute',
    inset: -20,
    borderRadius: corner.round,
    backgroundColor: listeningColors.mark,
    opacity: 0.35,
  },
  mark: { opacity: 0.65 },
});
