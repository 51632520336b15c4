import { useState, type ReactElement, type ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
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

const EASED = { transitionProperty: 'transform', transitionDuration: `${timing.pressMs}ms` } as ViewStyle;
const RESTING: ViewStyle = { transform: [{ scale: 1 }] };
const PRESSED: ViewStyle = { transform: [{ scale: 0.97 }], opacity: 0.85 };
const DISABLED: ViewStyle = { opacity: 0.45 };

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
      style={[style, EASED, pressed ? PRESSED : RESTING, rest.disabled && DISABLED]}
    >
      {busy && whileBusy}
      {children}
    </EasedPressable>
  );
}
