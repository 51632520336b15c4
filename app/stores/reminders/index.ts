import { reminderSchema } from '@/domain/records';
import { createFamilyCollection } from '@/stores/records/familyCollection';

export const reminders = createFamilyCollection({ name: 'reminder', schema: reminderSchema });
