import { reminderSchema, type Reminder } from '@/domain/records';
import { createFamilyCollection, type Unstamped } from '@/stores/records/familyCollection';

export const reminders = createFamilyCollection({ name: 'reminder', schema: reminderSchema });

type Choice = Omit<Unstamped<Reminder>, 'id'>;
export const NO_REMINDER: Choice = { weekdays: [], time: '17:00', enabled: true };

export const useReminder = (childId: string): Reminder | undefined => reminders.use((all) => all.get(childId));

export const changeReminder = (id: string, change: (current: Choice) => Partial<Choice>): Promise<void> =>
  reminders.write(id, (stored) => ({ id, ...(stored ?? NO_REMINDER), ...change(stored ?? NO_REMINDER) }));
