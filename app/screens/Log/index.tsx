import { useMemo, type ReactElement } from 'react';
import { groupedRows } from '@/components/groupedRows';
import { WeekView } from '@/components/WeekView';
import { Button, Card, EmptyState, Row, ScreenFrame, Spinner, Text } from '@/design-system';
import { describeDuration } from '@/domain/duration';
import { localDateOf, weekStartOf } from '@/domain/log/calendar';
import { completedDays, describeDays, weeksOf } from '@/domain/log/weeks';
import { describeDate, describeWeek, STATUS_LABELS, summarise } from '@/domain/log/wording';
import type { Child, Session } from '@/domain/records';
import { useChildOrLeave } from '@/hooks/useChildOrLeave';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { shareText } from '@/services/shareText';
import { useHistoryLoaded } from '@/stores/history';
import { lists } from '@/stores/lists';
import { useSessionsOf } from '@/stores/sessions';
import { useSettings } from '@/stores/settings';

function share({ name }: Child, sessions: Session[], daysPerWeek: number): Promise<void> {
  const today = localDateOf(new Date());
  const titleOf = (id: string): string | undefined => lists.get(id)?.title;
  const text = summarise({ name, sessions, daysPerWeek, thisMonday: weekStartOf(today), titleOf });
  return shareText(`listening-log-${today}.txt`, text);
}

function sessionRow({ localDate, localTime, durationSec, status }: Session): ReactElement {
  return (
    <Row
      dense
      title={describeDate(localDate)}
      detail={`${localTime} · ${describeDuration(durationSec)}`}
      trailing={
        <Text kind="label" tone={status === 'completed' ? 'good' : 'quiet'}>
          {STATUS_LABELS[status]}
        </Text>
      }
    />
  );
}

export function LogScreen({ route }: ParentScreenProps<'Log'>): ReactElement | null {
  const { childId } = route.params;
  const child = useChildOrLeave(childId);
  const sessions = useSessionsOf(childId);
  const loaded = useHistoryLoaded();
  const { daysPerWeek } = useSettings(childId);
  const rows = useMemo(() => {
    const weeks = weeksOf(sessions).map(({ monday, sessions: items }) => ({
      items,
      title: describeWeek(monday),
      note: describeDays(completedDays(items, monday), daysPerWeek),
    }));
    return groupedRows(weeks, sessionRow);
  }, [sessions, daysPerWeek]);
  if (!child) return null;

  return (
    <ScreenFrame
      title="Log"
      intro={child.name}
      list={rows}
      footer={
        loaded &&
        sessions.length > 0 && <Button icon="share" label="Share" onPress={() => share(child, sessions, daysPerWeek)} />
      }
    >
      <Card>
        <WeekView childId={childId} />
      </Card>
      {sessions.length === 0 &&
        (loaded ? (
          <EmptyState icon="log" title="No listening yet" detail="Each session appears here when it ends." />
        ) : (
          <Spinner label="Loading the log" />
        ))}
    </ScreenFrame>
  );
}
