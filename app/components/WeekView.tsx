import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, Text, useColors } from '@/design-system';
import { addDays, weekStartOf } from '@/domain/log/calendar';
import { completedDays, describeDays } from '@/domain/log/weeks';
import { WEEKDAYS } from '@/domain/log/wording';
import { useToday } from '@/hooks/useToday';
import { useSessionsOf } from '@/stores/sessions';
import { useSettings } from '@/stores/settings';

/** This week's completed days against the target. */
export const WeekView = memo(function WeekView({ childId }: { childId: string }): ReactElement {
  const { accent, ground, line } = useColors();
  const today = useToday();
  const monday = weekStartOf(today);
  const days = completedDays(useSessionsOf(childId), monday);
  const listened = WEEKDAYS.filter((_, day) => days[day]).join(', ');
  return (
    <View style={styles.week}>
      <View
        accessible
        role="img"
        aria-label={listened ? `Listened on ${listened}` : 'No listening yet'}
        style={styles.days}
      >
        {WEEKDAYS.map((name, day) => (
          <View
            key={name}
            style={[
              styles.day,
              { backgroundColor: days[day] ? accent.fill : ground.row },
              addDays(monday, day) === today && { borderColor: days[day] ? accent.edge : line.strong },
            ]}
          >
            <Text
              kind={days[day] ? 'label' : 'small'}
              tone={days[day] ? 'onAccent' : 'quiet'}
              maxFontSizeMultiplier={1.3}
            >
              {name[0]}
            </Text>
          </View>
        ))}
      </View>
      <Text kind="small" tone="quiet">
        {describeDays(days, useSettings(childId).daysPerWeek)} this week
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  week: { gap: gap.sm },
  days: { flexDirection: 'row', gap: gap.xs + 2 },
  day: {
    flex: 1,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
