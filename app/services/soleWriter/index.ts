/** Resolves once no other copy of the app is using this device's storage. A phone runs only one. */
export function becomeSoleWriter(_onWaiting: (takeOver: () => void) => void): Promise<void> {
  return Promise.resolve();
}
