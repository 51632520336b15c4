import { DEFAULT_LISTENING_SETTINGS, type ListeningSettings } from '@contract/listeningSettings';
import { settingsSchema } from '@/domain/records';
import { linkedTherapist, useLinkedTherapist } from '@/stores/links';
import { createFamilyCollection } from '@/stores/records/familyCollection';

export const ownSettings = createFamilyCollection({ name: 'settings', schema: settingsSchema });

/** The settings in force: the therapist's while one is linked, and otherwise the parent's own. */
export const settingsFor = (childId: string): ListeningSettings =>
  linkedTherapist(childId)?.settings ?? ownSettings.get(childId) ?? DEFAULT_LISTENING_SETTINGS;

export function useSettings(childId: string): ListeningSettings {
  const own = ownSettings.use((all) => all.get(childId));
  return useLinkedTherapist(childId)?.settings ?? own ?? DEFAULT_LISTENING_SETTINGS;
}

export const changeOwnSettings = (id: string, changed: Partial<ListeningSettings>): Promise<void> =>
  ownSettings.write(id, (current) => ({ id, ...DEFAULT_LISTENING_SETTINGS, ...current, ...changed }));
