import type { ReactElement } from 'react';
import type { GlyphProps } from './Glyph';

const KEEPS_SIZE = { flexShrink: 0 };

// A list of words draws dozens of icons, and the browser's own elements cost far less than react-native-svg's.
export function Glyph({ outline, size, fill }: GlyphProps): ReactElement {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={KEEPS_SIZE}>
      <path d={outline} fill={fill} />
    </svg>
  );
}
