import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, extent, gap } from '../primitives/measures';
import { usePaints } from '../semantic/paints';
import { useColors } from '../semantic/SchemeContext';
import type { Tone } from '../semantic/schemes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Look = 'primary' | 'secondary' | 'plain' | 'danger';

const TONES: Record<Look, Tone> = { primary: 'onAccent', secondary: 'main', plain: 'accent', danger: 'danger' };

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: Look;
  icon?: IconName;
  compact?: boolean;
}

export function Button({ label, look = 'primary', icon, compact, style, ...rest }: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill } = usePaints();
  return (
    <Touchable
      {...rest}
      whileBusy={<ActivityIndicator aria-hidden color={colors.text[TONES[look]]} />}
      style={[
        styles.button,
        compact && styles.compact,
        look !== 'plain' && (look === 'primary' ? fill.accent : fill.control),
        style,
      ]}
    >
      {icon && <Icon name={icon} tone={TONES[look]} />}
      <Text kind={compact ? 'label' : 'row'} tone={TONES[look]} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  plain?: boolean;
}

export function IconButton({ icon, label, plain, style, ...rest }: IconButtonProps): ReactElement {
  const { fill } = usePaints();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.round, !plain && fill.control, style]}>
      <Icon name={icon} tone={plain ? 'quiet' : 'main'} />
    </Touchable>
  );
}

const centre = { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round } as const;

const styles = StyleSheet.create({
  button: {
    ...centre,
    flexDirection: 'row',
    gap: gap.sm,
    minHeight: extent.button,
    maxWidth: '100%',
    paddingHorizontal: gap.xl,
    paddingVertical: gap.sm,
  },
  compact: { minHeight: extent.touch, paddingHorizontal: gap.lg },
  label: { flexShrink: 1 },
  round: { ...centre, width: extent.touch, height: extent.touch },
});
