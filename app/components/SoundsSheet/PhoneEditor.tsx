import { useCallback, useState, type ReactElement } from 'react';
import { MAX_PHONES, type Language } from '@contract/sounds';
import { Button, Chip, Segments, Sheet, Text, Wrap } from '@/design-system';
import type { PhoneKey } from '@/domain/sounds';
import { Keypad } from './Keypad';

const KINDS = [
  { value: 'consonant', label: 'Consonants' },
  { value: 'vowel', label: 'Vowels' },
] as const;

interface Props {
  text: string;
  language: Language;
  initial: readonly string[];
  onDone: (phones: readonly string[]) => void;
}

/** A key goes in at the gap that a removed sound left, or else at the end. */
export function PhoneEditor({ text, language, initial, onDone }: Props): ReactElement {
  const [{ before, after }, setParts] = useState({ before: initial, after: [] as readonly string[] });
  const [kind, setKind] = useState<PhoneKey['kind']>('consonant');
  const phones = [...before, ...after];

  const insert = useCallback(
    (phone: string) =>
      setParts((parts) =>
        parts.before.length + parts.after.length < MAX_PHONES ? { ...parts, before: [...parts.before, phone] } : parts,
      ),
    [],
  );
  const chips = phones.map((phone, at) => (
    <Chip
      key={at}
      label={phone}
      icon="close"
      aria-label={`Remove sound ${at + 1}, ${phone}`}
      onPress={() => setParts({ before: phones.slice(0, at), after: phones.slice(at + 1) })}
    />
  ));

  return (
    <Sheet
      title={`Correct “${text}”`}
      onClose={() => onDone(phones)}
      footer={
        <>
          <Wrap>
            {chips.slice(0, before.length)}
            <Text kind="title" tone="accent" aria-hidden>
              |
            </Text>
            {chips.slice(before.length)}
          </Wrap>
          <Button label="Done" onPress={() => onDone(phones)} />
        </>
      }
    >
      <Text kind="small" tone="quiet">
        Tap a wrong sound to take it out, then tap the right one.
      </Text>
      <Segments label="Keys" options={KINDS} value={kind} onChange={setKind} />
      <Keypad language={language} kind={kind} onKey={insert} />
    </Sheet>
  );
}
