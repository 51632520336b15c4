import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { listeningColors } from '@/design-system';
import { CANVAS, MIRROR, paintOf, PARTS } from './drawing';

interface Props {
  size: number;
  /** Draws one part alone, in its usual place. */
  part?: keyof typeof PARTS;
}

export const Mouse = memo(function Mouse({ size, part }: Props): ReactElement {
  const shapes = part ? PARTS[part] : Object.values(PARTS).flat();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${CANVAS} ${CANVAS}`} aria-hidden>
      {shapes.flatMap((shape, index) => {
        const paint = paintOf(shape, listeningColors.mouse[shape.color]);
        return [
          <Path key={index} {...paint} />,
          shape.pair && <Path key={`${index}m`} {...paint} transform={MIRROR} />,
        ];
      })}
    </Svg>
  );
});
