import { useState, type ReactElement } from 'react';
import { Button, Chip, Section, Text, Wrap } from '@/design-system';
import { bringBack, readTyped, type TypedWords } from '@/domain/wordLists';
import { shortened } from './shortened';

const SHOWN_AT_FIRST = 8;
const SHOWN_PER_PRESS = 50;

export function SetAside({
  value,
  onChange,
}: {
  value: TypedWords;
  onChange: (value: TypedWords) => void;
}): ReactElement | null {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const { setAside } = readTyped(value);
  if (setAside.length === 0) return null;
  return (
    <Section title="Set aside">
      <Text kind="small" tone="quiet">
        These did not look like words for the list. Tap one to bring it back.
      </Text>
      <Wrap>
        {setAside.slice(0, shown).map((line) => (
          <Chip
            key={line}
            icon="add"
            label={shortened(line)}
            aria-label={`Bring back ${shortened(line)}`}
            onPress={() => onChange(bringBack(value, line))}
          />
        ))}
        {setAside.length > shown && (
          <Button
            compact
            look="plain"
            label={`Show more (${setAside.length - shown})`}
            onPress={() => setShown(shown + SHOWN_PER_PRESS)}
          />
        )}
      </Wrap>
    </Section>
  );
}
