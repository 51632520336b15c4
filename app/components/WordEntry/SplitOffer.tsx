import { useState, type ReactElement } from 'react';
import { Banner, Button } from '@/design-system';
import { readTyped, replaceWord, splitAtSpaces, splittable, type TypedWords } from '@/domain/wordLists';
import { shortened } from './shortened';

/** Asks about one line at a time. Keeping one whole says that the others are phrases too. */
export function SplitOffer({
  value,
  onChange,
}: {
  value: TypedWords;
  onChange: (value: TypedWords) => void;
}): ReactElement | null {
  const [kept, setKept] = useState<string[]>([]);
  const lines = splittable(readTyped(value).words);
  const line = lines.find((each) => !kept.includes(each));
  if (!line) return null;
  const words = splitAtSpaces(line);
  return (
    <Banner message={`Is “${shortened(line)}” one phrase, or separate words?`}>
      <Button
        compact
        look="secondary"
        label={`Split into ${words.length} words`}
        onPress={() => onChange(replaceWord(value, line, ...words))}
      />
      <Button compact look="plain" label="Keep whole" onPress={() => setKept(lines)} />
    </Banner>
  );
}
