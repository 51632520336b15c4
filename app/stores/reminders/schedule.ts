import { create } from 'zustand';
import { planAlarms } from '@/domain/reminders';
import { createTurns } from '@/domain/turns';
import { onForeground } from '@/services/activity';
import { notifications } from '@/services/notifications';
import type { Permission } from '@/services/notifications/types';
import { children } from '@/stores/children';
import { reminders } from './index';

/** Undefined until the device has said. */
export const useNotificationPermission = create<Permission | undefined>(() => undefined);

const inTurn = createTurns();

/** Makes the scheduled notifications match the stored reminders. */
const reconcileReminders = (): Promise<void> =>
  inTurn(async () => {
    useNotificationPermission.setState(await notifications.permission(), true);
    await notifications.schedule(planAlarms(children.all(), reminders.use.getState(), new Date()));
  });

export async function askToNotify(): Promise<void> {
  await notifications.ask();
  await reconcileReminders();
}

/** Reconciles now, after every edit, deletion or sync, and on return to the foreground. */
export function keepRemindersScheduled(onFailure: (error: unknown) => void): () => void {
  const reconcile = (): void => void reconcileReminders().catch(onFailure);
  const stops = [reminders.use.subscribe(reconcile), children.use.subscribe(reconcile), onForeground(reconcile)];
  reconcile();
  return () => stops.forEach((stop) => stop());
}
