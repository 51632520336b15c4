import type { ClipPath } from '@/domain/records/clipPaths';

export interface ClipFiles {
  /** Every stored clip with its size in bytes. */
  list: () => Promise<[ClipPath, number][]>;
  /** Undefined when the clip is gone. */
  read: (path: ClipPath) => Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** All or nothing: a failure leaves the earlier clip. */
  write: (path: ClipPath, wav: Uint8Array) => Promise<void>;
  remove: (paths: ClipPath[]) => Promise<void>;
}
