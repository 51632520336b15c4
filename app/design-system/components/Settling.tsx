import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { timing } from '../primitives/measures';

interface Props extends ViewProps {
  /** Set while something else is on top. */
  covered?: boolean;
}

/** Takes no taps for a moment after it appears: the second half of a double tap was meant for what stood here before. */
export function Settling({ covered = false, children, ...rest }: Props): ReactElement {
  return (
    <View {...rest}>
      {children}
      {!covered && <Shield />}
    </View>
  );
}

function Shield(): ReactElement | null {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), timing.settleMs);
    return () => clearTimeout(timer);
  }, []);
  return settled ? null : <View collapsable={false} style={{ position: 'absolute', inset: 0 }} />;
}
