import { Pressable } from 'react-native';
import Animated from 'react-native-reanimated';

/** A Pressable that follows the `transition…` properties in its style. */
export const EasedPressable = Animated.createAnimatedComponent(Pressable) as unknown as typeof Pressable;
