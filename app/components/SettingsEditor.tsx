import type { ReactElement } from 'react';
import { SETTING_RANGES, type ListeningSettings } from '@contract/listeningSettings';
import { IconButton, Row, RowGroup } from '@/design-system';
import { count } from '@/domain/plural';

const FIELDS: { key: keyof ListeningSettings; title: string; describe: (value: number) => string }[] = [
  { key: 'daysPerWeek', title: 'Days a week', describe: (days) => count(days, 'day') },
  { key: 'repeatsPerWord', title: 'Each word plays', describe: (times) => count(times, 'time') },
  { key: 'pauseMs', title: 'Pause after a word', describe: (ms) => count(ms / 1000, 'second') },
  { key: 'sessionMaxMin', title: 'Longest session', describe: (minutes) => count(minutes, 'minute') },
];

interface Props {
  settings: ListeningSettings;
  /** Left out, the settings are read-only. */
  onChange?: (changed: Partial<ListeningSettings>) => unknown;
}

export function SettingsEditor({ settings, onChange }: Props): ReactElement {
  return (
    <RowGroup>
      {FIELDS.map(({ key, title, describe }) => {
        const { min, max, step } = SETTING_RANGES[key];
        const value = settings[key];
        const move = (by: number): unknown => onChange?.({ [key]: Math.min(max, Math.max(min, value + by)) });
        const steppers = onChange && (
          <>
            <IconButton icon="less" label={`${title}: less`} disabled={value <= min} onPress={() => move(-step)} />
            <IconButton icon="add" label={`${title}: more`} disabled={value >= max} onPress={() => move(step)} />
          </>
        );
        return <Row key={key} dense title={title} detail={describe(value)} trailing={steppers} />;
      })}
    </RowGroup>
  );
}
