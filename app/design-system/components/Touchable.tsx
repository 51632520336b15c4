import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { timing } from '../primitives/measures';
import { useGuardedPress, type PressHandler } from '../useGuardedPress';
import { EasedPressable } from './EasedPressable';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Drawn before the children while a slow handler is at work. */
  whileBusy?: ReactNode;
}

const styles = StyleSheet.create({
  eased: { transitionProperty: 'transform', transitionDuration: `${timing.pressMs}ms` } as ViewStyle,
  resting: { transform: [{ scale: 1 }], userSelect: 'none' },
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  disabled: { opacity: 0.45 },
});

/** The base of everything that can be tapped. See `useGuardedPress` for handlers that return a promise. */
export function Touchable({ onPress, style, whileBusy, children, ...rest }: TouchableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const { press, busy } = useGuardedPress(onPress);
  return (
    <EasedPressable
      role="button"
      aria-busy={busy}
      {...rest}
      onPress={press}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, styles.eased, pressed ? styles.pressed : styles.resting, rest.disabled && styles.disabled]}
    >
      {busy && whileBusy}
      {children}
    </EasedPressable>
  );
}
