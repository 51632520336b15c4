export { groupKeysOf, KEY_BYTES, type GroupKeys } from './keys';
export type { FamilyRecord } from './kinds';
export { savedLedgerSchema } from './ledger';
export { hostPairing, joinPairing, type Mailbox, type PairingStep } from './pairing';
export type { GroupServer, Home } from './ports';
export { createFamilySync } from './sync';
