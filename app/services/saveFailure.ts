/** What a person sees when the device refuses a write. */
export const saveFailure = (cause: unknown): Error =>
  new Error('That could not be saved. The device may be full: free some space and try again.', { cause });
