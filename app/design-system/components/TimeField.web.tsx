import { useContext, useState, type ReactElement } from 'react';
import { corner, extent, gap } from '../primitives/measures';
import { typeStyles } from '../primitives/type';
import { SchemeContext, useColors } from '../semantic/SchemeContext';
import type { TimeFieldProps } from './TimeField';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { ground, line, text } = useColors();
  const { fontFamily, fontSize } = typeStyles.row;
  // A half-typed time is empty, and must not be put back under the person's fingers.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="time"
      aria-label={label}
      value={typed ?? value}
      onBlur={() => setTyped(undefined)}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      style={{
        fontFamily,
        fontSize,
        minHeight: extent.touch,
        padding: `0 ${gap.sm}px`,
        color: text.main,
        background: ground.card,
        border: `1px solid ${line.strong}`,
        borderRadius: corner.small,
        colorScheme: useContext(SchemeContext),
      }}
    />
  );
}
