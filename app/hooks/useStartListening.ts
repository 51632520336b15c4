import { useNavigation } from '@react-navigation/native';
import { confirm } from '@/design-system';
import { hintFor, warningFor } from '@/domain/listening/warnings';
import type { WordList } from '@/domain/records';
import type { ParentNavigation } from '@/navigators/stacks/ParentStack/types';
import { headphonesConnected } from '@/services/headphones';
import { output } from '@/services/player/output';
import { systemVolume } from '@/services/volume';
import { startListening } from '@/stores/listening/session';

/** Checks the headphones and the volume, starts the sound, and opens the dark screen. Call it straight from a press. */
export function useStartListening(): (list: WordList) => Promise<void> {
  const navigation = useNavigation<ParentNavigation>();
  return async (list) => {
    output.allowSound();
    const surroundings = { volume: await systemVolume(), headphones: headphonesConnected() };
    const warning = warningFor(surroundings);
    if (warning && !(await confirm({ ...warning, yes: 'Start anyway', no: 'Not yet' }))) return;
    if (await startListening(list, hintFor(surroundings))) {
      navigation.navigate('Listening', { childId: list.childId, listId: list.id });
    }
  };
}
