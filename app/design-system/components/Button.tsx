import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { corner, extent, gap } from '../primitives/measures';
import { useColors } from '../semantic/SchemeContext';
import type { Colors, Tone } from '../semantic/schemes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Look = 'primary' | 'secondary' | 'plain' | 'danger';

const TONES: Record<Look, Tone> = { primary: 'onAccent', secondary: 'main', plain: 'accent', danger: 'danger' };

export function fillOf(look: Look, colors: Colors): ViewStyle {
  if (look === 'plain') return {};
  const [backgroundColor, borderColor] =
    look === 'primary' ? [colors.accent.fill, colors.accent.edge] : [colors.ground.control, colors.line.edge];
  return { backgroundColor, borderColor, borderWidth: StyleSheet.hairlineWidth };
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: Look;
  icon?: IconName;
  compact?: boolean;
}

export function Button({ label, look = 'primary', icon, compact, style, ...rest }: ButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      {...rest}
      whileBusy={<ActivityIndicator aria-hidden color={colors.text[TONES[look]]} />}
      style={[styles.button, compact && styles.compact, fillOf(look, colors), style]}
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
  const fill = fillOf(plain ? 'plain' : 'secondary', useColors());
  return (
    <Touchable {...rest} aria-label={label} style={[styles.round, fill, style]}>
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
