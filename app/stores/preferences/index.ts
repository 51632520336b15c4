import { z } from 'zod';
import { createSlot } from '@/stores/records/slot';

const roleSchema = z.enum(['parent', 'therapist']);
export type Role = z.infer<typeof roleSchema>;
const appearanceSchema = z.enum(['dark', 'light', 'system']);
export type Appearance = z.infer<typeof appearanceSchema>;

export const role = createSlot('role', roleSchema);
export const appearance = createSlot('appearance', appearanceSchema);

export const useAppearance = (): Appearance => appearance.use() ?? 'dark';
