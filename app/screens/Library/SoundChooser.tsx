import type { ReactElement } from 'react';
import { Chip, Sheet, Wrap } from '@/design-system';
import type { SoundWords } from '@/domain/therapist/soundGroups';

interface Props {
  groups: SoundWords[];
  chosen?: string;
  onChoose: (sound: string | undefined) => void;
  onClose: () => void;
}

export function SoundChooser({ groups, chosen, onChoose, onClose }: Props): ReactElement {
  const options = [
    { id: undefined, label: 'All sounds' },
    ...groups.map(({ id, title, words }) => ({ id, label: `${title} · ${words.length}` })),
  ];
  return (
    <Sheet title="Show one sound" onClose={onClose}>
      <Wrap role="radiogroup" aria-label="Sound">
        {options.map(({ id, label }) => (
          <Chip
            key={id ?? 'all sounds'}
            role="radio"
            label={label}
            selected={id === chosen}
            onPress={() => {
              onChoose(id);
              onClose();
            }}
          />
        ))}
      </Wrap>
    </Sheet>
  );
}
