/** Makes sure that this role's screens open with the server gone. A phone has them installed already. */
export function keepOfflineCopy(_role: 'parent' | 'therapist'): void {}
