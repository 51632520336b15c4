import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typeStyles, type TextKind } from '../primitives/type';
import { useColors } from '../semantic/SchemeContext';
import type { Tone } from '../semantic/schemes';

interface Props extends TextProps {
  kind?: TextKind;
  tone?: Tone;
  centred?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2;
}

export function Text({ kind = 'body', tone = 'main', centred, level, style, ...rest }: Props): ReactElement {
  const color = useColors().text[tone];
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <NativeText
      {...heading}
      {...rest}
      style={[typeStyles[kind], { color, maxWidth: '100%' }, centred && { textAlign: 'center' }, style]}
    />
  );
}
