/**
 * On iOS a secret outlives an uninstall. Trust one only while the record that it belongs to is still in storage.
 * Names may hold letters, digits, ".", "-" and "_".
 */
export interface Keystore {
  read: (name: string) => Promise<string | null>;
  write: (name: string, secret: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}
