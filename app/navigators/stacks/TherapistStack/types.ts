import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Language } from '@contract/sounds';

export type TherapistRoutes = {
  SignIn: undefined;
  Home: undefined;
  /** The caller makes the id of a new list. An id that is not stored yet means an unsaved draft. */
  ListBuilder: { listId: string; childId?: string };
  /** Records these words into the library, then goes back. */
  RecordWords: { texts: string[]; language: Language };
  PublishedList: { listId: string };
  Child: { childId: string };
  HandOver: { childId: string };
  ListCode: { listId: string };
  Settings: undefined;
  /** For a session that the server has ended. */
  SignInAgain: undefined;
};

export type TherapistScreenProps<Name extends keyof TherapistRoutes> = NativeStackScreenProps<TherapistRoutes, Name>;
export type TherapistNavigation = NativeStackNavigationProp<TherapistRoutes>;
