import { localDateOf } from '@/domain/log/calendar';
import { useNow } from './useNow';

export const useToday = (): string => localDateOf(new Date(useNow(60_000)));
