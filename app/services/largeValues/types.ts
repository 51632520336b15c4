/** Text that is too large for the key-value store, which a browser caps at about 5 MB in all. */
export interface LargeValues {
  /** Names may hold letters, digits, "." and "-". */
  read: (name: string) => Promise<string | undefined>;
  /** All or nothing: a failure leaves the earlier text. */
  write: (name: string, text: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}
