import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type ParentRoutes = {
  Children: undefined;
  ChildDetail: { childId: string };
  Lists: { childId: string };
  /** With `listId`, edits that list. */
  EnterWords: { childId: string; listId?: string };
  Record: { listId: string };
  Listening: { childId: string; listId: string };
  Log: { childId: string };
  Reminders: { childId: string };
  LinkTherapist: { childId: string };
  FamilyDevices: undefined;
  Settings: undefined;
};

export type ParentScreenProps<Name extends keyof ParentRoutes> = NativeStackScreenProps<ParentRoutes, Name>;
export type ParentNavigation = NativeStackNavigationProp<ParentRoutes>;
