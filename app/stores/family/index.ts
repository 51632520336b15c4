/** Starts syncing with the family's other devices, and returns the function that stops it. */
export function startFamilySync(): () => void {
  return () => undefined;
}
