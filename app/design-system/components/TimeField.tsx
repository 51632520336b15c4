import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useContext, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SchemeContext } from '../semantic/SchemeContext';
import { Button } from './Button';

export interface TimeFieldProps {
  label: string;
  /** "HH:mm". */
  value: string;
  onChange: (value: string) => void;
}

/** The system's own picker: a dialog on Android, and inline on iOS. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const scheme = useContext(SchemeContext);
  const picker = {
    mode: 'time' as const,
    // Any date will do on which no clock changes.
    value: new Date(`2026-01-15T${value}:00`),
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toTimeString().slice(0, 5)),
  };
  if (Platform.OS === 'ios') {
    return <DateTimePicker {...picker} display="compact" themeVariant={scheme} accessibilityLabel={label} />;
  }
  return (
    <Button
      compact
      look="secondary"
      label={value}
      aria-label={`${label}, ${value}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
