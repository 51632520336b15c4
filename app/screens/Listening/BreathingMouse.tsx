import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Mouse } from '@/components/Mouse';

/** In and out take six seconds together, the pace of someone falling asleep. */
const HALF_BREATH_MS = 3000;

const swayingTo = (from: ViewStyle['transform'], to: ViewStyle['transform']): object => ({
  animationName: { from: { transform: from }, to: { transform: to } },
  animationDuration: HALF_BREATH_MS,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
});

const MOVES = {
  tail: swayingTo([{ rotate: '1deg' }], [{ rotate: '-2deg' }]),
  body: swayingTo([{ scale: 1 }], [{ scale: 1.05 }]),
  feet: undefined,
  head: swayingTo([{ translateY: 2 }, { rotate: '-2.2deg' }], [{ translateY: -4 }, { rotate: '-1.2deg' }]),
};

/** Dimmed for a dark room, and dimmer still while it rests. */
export const BreathingMouse = memo(function BreathingMouse(props: { size: number; resting: boolean }): ReactElement {
  const { size, resting } = props;
  const still = useReducedMotion();
  const dimmed = { opacity: resting ? 0.36 : 0.6, transitionProperty: 'opacity', transitionDuration: 2000 } as const;
  return (
    <Animated.View
      accessible
      role="img"
      aria-label="A mouse with headphones, listening along"
      needsOffscreenAlphaCompositing
      style={[{ width: size, height: size }, dimmed]}
    >
      {(Object.keys(MOVES) as (keyof typeof MOVES)[]).map((part) => (
        <Animated.View key={part} testID={`mouse-${part}`} style={[styles.part, !still && MOVES[part]]}>
          <Mouse size={size} part={part} />
        </Animated.View>
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  // Everything moves about the point where the mouse sits.
  part: { position: 'absolute', transformOrigin: '50% 96%' },
});
