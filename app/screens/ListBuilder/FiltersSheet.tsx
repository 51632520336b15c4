import { useState, type ReactElement } from 'react';
import type { Target } from '@contract/sounds';
import { Button, Chip, RowGroup, Section, Segments, Sheet, SwitchRow, Text, Wrap } from '@/design-system';
import { explainFew, findWords, NO_FILTERS, type Filters, type WordBank } from '@/domain/builder';
import { count } from '@/domain/plural';
import { isClusterFamily, soundCatalogue, transcribe } from '@/domain/sounds';
import { toggled } from '@/domain/toggled';

const NEIGHBOURS = [
  { value: 'any', label: 'Either' },
  { value: 'alone', label: 'Alone' },
  { value: 'cluster', label: 'In a cluster' },
] as const;

const SYLLABLES = ['1', '2', '3 or more'];

export const countFilters = ({ neighbours, syllables, recordedOnly, without }: Filters): number =>
  [neighbours !== 'any', syllables.length, recordedOnly, without.length].filter(Boolean).length;

interface Props {
  bank: WordBank;
  target: Target;
  initial: Filters;
  onClose: (filters: Filters) => void;
}

export function FiltersSheet({ bank, target, initial, onClose }: Props): ReactElement {
  const [filters, setFilters] = useState(initial);
  const set = (changed: Partial<Filters>): void => setFilters({ ...filters, ...changed });
  const left = findWords(bank, { target, filters }).length;
  const shortage = explainFew(bank, { target, filters });
  const consonants = soundCatalogue(bank.language).filter(
    ({ sound }) => !isClusterFamily(sound) && (sound !== target.sound || filters.without.includes(sound)),
  );

  return (
    <Sheet
      title="Filters"
      onClose={() => onClose(filters)}
      footer={
        <>
          {shortage && shortage.cause !== 'position' && (
            <Text kind="small" tone="accent" role="status" centred>
              {shortage.message}
            </Text>
          )}
          <Wrap>
            <Button
              look="secondary"
              label="Clear"
              disabled={!countFilters(filters)}
              onPress={() => setFilters(NO_FILTERS)}
            />
            <Button label={`Show ${count(left, 'word')}`} style={{ flexGrow: 1 }} onPress={() => onClose(filters)} />
          </Wrap>
        </>
      }
    >
      <Section title="Sounds to leave out">
        <Wrap>
          {consonants.map(({ sound, name }) => (
            <Chip
              key={sound}
              label={name === sound ? name : `${name.replace(/ \(.*/, '')} ${transcribe([sound])}`}
              aria-label={`Leave out ${name}`}
              selected={filters.without.includes(sound)}
              onPress={() => set({ without: toggled(filters.without, sound) })}
            />
          ))}
        </Wrap>
      </Section>
      <Section title="Alone or in a cluster">
        <Segments
          label="Alone or in a cluster"
          options={NEIGHBOURS}
          value={filters.neighbours}
          onChange={(neighbours) => set({ neighbours })}
        />
      </Section>
      <Section title="Syllables">
        <Wrap>
          {SYLLABLES.map((label, index) => (
            <Chip
              key={label}
              label={label}
              aria-label={`Syllables: ${label}`}
              selected={filters.syllables.includes(index + 1)}
              onPress={() => set({ syllables: toggled(filters.syllables, index + 1) })}
            />
          ))}
        </Wrap>
      </Section>
      <RowGroup>
        <SwitchRow
          title="Recorded only"
          value={filters.recordedOnly}
          onChange={(recordedOnly) => set({ recordedOnly })}
        />
      </RowGroup>
    </Sheet>
  );
}
