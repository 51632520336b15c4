import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { showFailure, showToast } from '@/design-system';
import { notifications } from '@/services/notifications';
import { listArrivalNotifier } from '@/stores/arrivals';
import { children } from '@/stores/children';
import { purgeDeleted } from '@/stores/deletions';
import { startFamilySync } from '@/stores/family';
import { loadHistory } from '@/stores/history';
import { logInterruptedSession, useIsListening } from '@/stores/listening';
import { keepRemindersScheduled } from '@/stores/reminders/schedule';

const AFTER_FIRST_PAINT_MS = 100;

function start(openChild: (childId: string) => void): (() => void)[] {
  logInterruptedSession().catch(showFailure);
  loadHistory().then(purgeDeleted).catch(showFailure);
  const isBusy = useIsListening.getState;
  const onTap = (childId: string): unknown => !isBusy() && children.get(childId) && openChild(childId);
  return [
    notifications.listen({
      isBusy,
      onTap,
      showInApp: ({ title, childId }) => showToast(title, { label: 'Open', onPress: () => onTap(childId) }),
    }),
    keepRemindersScheduled(showFailure),
    listArrivalNotifier.start(),
    startFamilySync(),
  ];
}

/** What goes on behind a parent's screens, begun once the first one has been drawn. */
export function useFamilyWork(): void {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(() => {
    let stops: (() => void)[] = [];
    const openChild = (childId: string): void => {
      navigation?.dispatch(StackActions.popTo('Children'));
      navigation?.dispatch(StackActions.push('ChildDetail', { childId }));
    };
    const timer = setTimeout(() => (stops = start(openChild)), AFTER_FIRST_PAINT_MS);
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [navigation]);
}
