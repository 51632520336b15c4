import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export interface GlyphProps {
  outline: string;
  size: number;
  fill: string;
}

export function Glyph({ outline, size, fill }: GlyphProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={outline} fill={fill} />
    </Svg>
  );
}
