import type { ReactElement } from 'react';
import {
  Button,
  Chip,
  gap,
  Row,
  RowGroup,
  ScreenFrame,
  Section,
  showFailure,
  SwitchRow,
  Text,
  TimeField,
  Wrap,
} from '@/design-system';
import { describeReminder, REMINDER_DAYS, rings } from '@/domain/reminders';
import { useChildOrLeave } from '@/hooks/useChildOrLeave';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { notifications } from '@/services/notifications';
import { changeReminder, NO_REMINDER, useReminder } from '@/stores/reminders';
import { askToNotify, useNotificationPermission } from '@/stores/reminders/schedule';
import { PermissionBanner } from './PermissionBanner';

export function RemindersScreen({ navigation, route }: ParentScreenProps<'Reminders'>): ReactElement | null {
  const { childId } = route.params;
  const child = useChildOrLeave(childId);
  const reminder = useReminder(childId);
  const permission = useNotificationPermission();
  if (!child) return null;
  const { weekdays, time } = reminder ?? NO_REMINDER;

  async function toggleDay(day: number): Promise<void> {
    const isFirst = !rings(reminder);
    await changeReminder(childId, ({ weekdays: days }) =>
      days.includes(day)
        ? { weekdays: days.filter((other) => other !== day) }
        : { weekdays: [...days, day], enabled: true },
    );
    if (isFirst && permission === 'unasked') askToNotify().catch(showFailure);
  }

  return (
    <ScreenFrame
      title="Reminders"
      intro={`Choose the days for a gentle reminder about ${child.name}.`}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <PermissionBanner wanted={rings(reminder)} />
      <Section title="Days">
        <Wrap style={{ columnGap: gap.xs }}>
          {REMINDER_DAYS.map(({ name, weekday }) => (
            <Chip
              key={name}
              label={name.slice(0, 3)}
              aria-label={name}
              style={{ flexGrow: 1, maxWidth: '24%', paddingHorizontal: gap.xs }}
              selected={weekdays.includes(weekday)}
              onPress={() => toggleDay(weekday)}
            />
          ))}
        </Wrap>
      </Section>
      <RowGroup>
        <Row
          title="Time"
          trailing={
            <TimeField
              label="Time"
              value={time}
              onChange={(picked) => void changeReminder(childId, () => ({ time: picked })).catch(showFailure)}
            />
          }
        />
        {weekdays.length > 0 && (
          <SwitchRow
            title="Remind me"
            detail={describeReminder(reminder)}
            value={rings(reminder)}
            onChange={(enabled) => changeReminder(childId, () => ({ enabled }))}
          />
        )}
      </RowGroup>
      {notifications.onlyWhileOpen && (
        <Text kind="small" tone="quiet">
          In a browser, reminders come only while this page is open.
        </Text>
      )}
    </ScreenFrame>
  );
}
