import { memo, type ReactElement } from 'react';
import outlines from '../primitives/icons.json';
import { extent } from '../primitives/measures';
import { useColors } from '../semantic/SchemeContext';
import type { Tone } from '../semantic/schemes';
import { Glyph } from './Glyph';

export type IconName = keyof typeof outlines;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = 'main', size = extent.icon }: Props): ReactElement {
  const fill = useColors().text[tone];
  return <Glyph outline={outlines[name]} size={size} fill={fill} />;
});
