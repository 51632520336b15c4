import { z } from 'zod';
import { createSlot } from '@/stores/records/slot';

/** Whether recording ends each word on silence. Off until it is chosen. */
export const handsFree = createSlot('handsFree', z.boolean());
