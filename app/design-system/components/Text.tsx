import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { typeStyles, type TextKind } from '../primitives/type';
import { usePaints } from '../semantic/paints';
import type { Tone } from '../semantic/schemes';

interface Props extends TextProps {
  kind?: TextKind;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2;
}

export function Text({ kind = 'body', tone = 'main', centred, level, style, ...rest }: Props): ReactElement {
  const color = usePaints().text[tone];
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <NativeText
      {...heading}
      {...rest}
      style={[styles[kind], color, styles.contained, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typeStyles, contained: { maxWidth: '100%' }, centred: { textAlign: 'center' } });
