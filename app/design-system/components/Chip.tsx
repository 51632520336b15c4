import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, extent, gap } from '../primitives/measures';
import { usePaints } from '../semantic/paints';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Given, the chip is a checkbox. Left out, it is a button. */
  selected?: boolean;
  /** Drawn after the label. */
  icon?: IconName;
}

export function Chip({ label, selected, icon, style, ...rest }: Props): ReactElement {
  const fill = usePaints().fill[selected ? 'accent' : 'control'];
  const checkbox = selected !== undefined && ({ role: 'checkbox', 'aria-checked': selected } as const);
  return (
    <Touchable {...checkbox} {...rest} style={[styles.chip, fill, style]}>
      <Text kind="label" tone={selected ? 'onAccent' : 'main'} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} tone={selected ? 'onAccent' : 'quiet'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    minHeight: extent.touch,
    minWidth: extent.touch,
    maxWidth: '100%',
    paddingHorizontal: gap.lg,
    paddingVertical: gap.xs,
    borderRadius: corner.chip,
  },
  label: { flexShrink: 1 },
});
