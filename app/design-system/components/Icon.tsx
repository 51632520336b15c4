import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import outlines from '../primitives/icons.json';
import { extent } from '../primitives/measures';
import { useColors } from '../semantic/SchemeContext';
import type { Tone } from '../semantic/schemes';

export type IconName = keyof typeof outlines;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export const Icon = memo(function Icon({ name, tone = 'main', size = extent.icon }: Props): ReactElement {
  const fill = useColors().text[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={outlines[name]} fill={fill} />
    </Svg>
  );
});
