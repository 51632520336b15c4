// A therapist's data. Screens read the device's copy, and every change is a queued write laid over that copy.
export type { CaseloadChild } from '@/domain/therapist/overlay';
export {
  addCaseloadChild,
  changeCaseloadChild,
  deleteCaseloadChild,
  replaceChildCode,
  unlinkFamily,
  useCaseload,
  useCaseloadChild,
  useListsSentTo,
} from './children';
export { fetchClip, useClipBytes } from './clips';
export { setLanguage, useLanguage } from './language';
export { deleteWord, listsUsing, saveRecording, saveSounds, useWordBank } from './library';
export {
  deleteList,
  draftFrom,
  duplicateList,
  publishList,
  requestListCode,
  saveDraft,
  useTherapistList,
  useTherapistLists,
  type Draft,
} from './lists';
export { deleteAccount, resumeSession, signedIn, signIn, signOut, unsentCount } from './session';
export { useDesk } from './desk';
export {
  refreshShelves,
  useKeepInSync,
  useSendFailure,
  useSessionExpired,
  useShelfLoaded,
  useShelfQuery,
  useUnsent,
} from './refresh';
export { describeRefused, discardRefused, keepAsNewDraft, retryRefused, useRefused } from './refusals';
