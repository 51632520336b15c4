import { z } from 'zod';

export const SETTING_RANGES = {
  daysPerWeek: { min: 1, max: 7, step: 1 },
  repeatsPerWord: { min: 1, max: 5, step: 1 },
  pauseMs: { min: 1000, max: 5000, step: 500 },
  sessionMaxMin: { min: 1, max: 15, step: 1 },
} as const;

const within = ({ min, max }: { min: number; max: number }): z.ZodNumber => z.number().int().min(min).max(max);

export const listeningSettingsSchema = z.object({
  daysPerWeek: within(SETTING_RANGES.daysPerWeek),
  repeatsPerWord: within(SETTING_RANGES.repeatsPerWord),
  pauseMs: within(SETTING_RANGES.pauseMs),
  sessionMaxMin: within(SETTING_RANGES.sessionMaxMin),
});
export type ListeningSettings = z.infer<typeof listeningSettingsSchema>;

export const DEFAULT_LISTENING_SETTINGS: ListeningSettings = {
  daysPerWeek: 5,
  repeatsPerWord: 3,
  pauseMs: 2000,
  sessionMaxMin: 5,
};
