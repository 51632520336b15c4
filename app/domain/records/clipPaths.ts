import type { ListWord } from './index';

/** `parent` clips never leave the device, `received` ones came from a therapist, and only `library` ones are uploaded. */
export const SHELVES = ['parent', 'received', 'library'] as const;
export type ClipPath = `${(typeof SHELVES)[number]}/${string}`;

export const clipPathOf = (word: ListWord): ClipPath =>
  word.remoteAudio ? `received/${word.remoteAudio.id}` : `parent/${word.id}`;
