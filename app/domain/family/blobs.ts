import type { BlobKind, EncryptedBlob } from '@contract/sync';
import { closeBox, openBox } from './box';
import type { GroupKeys, Random } from './keys';
import { SCHEMAS, type FamilyRecord } from './kinds';

/** Spaces round the content up, so that a blob's size does not tell the length of a name. */
const BLOCK_BYTES = 128;
const SPACE = 0x20;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export function sealRecord(keys: GroupKeys, kind: BlobKind, record: FamilyRecord, random: Random): EncryptedBlob {
  const json = encoder.encode(JSON.stringify({ groupId: keys.groupId, kind, record }));
  const padded = new Uint8Array(Math.ceil(json.length / BLOCK_BYTES) * BLOCK_BYTES).fill(SPACE);
  padded.set(json);
  const { id: recordId, updatedAt, updatedBy } = record;
  return { kind, recordId, updatedAt, updatedBy, ...closeBox(padded, keys.sealingKey, random) };
}

/** Undefined unless the blob opens, holds a sound record, and says inside what it says outside. */
export function openRecord(keys: GroupKeys, blob: EncryptedBlob): FamilyRecord | undefined {
  const content = openBox(blob, keys.sealingKey);
  if (!content) return undefined;
  try {
    const inside = JSON.parse(decoder.decode(content)) as Record<string, unknown>;
    const record = SCHEMAS[blob.kind].parse(inside.record);
    const samePlace = inside.groupId === keys.groupId && inside.kind === blob.kind && record.id === blob.recordId;
    return samePlace && record.updatedAt === blob.updatedAt && record.updatedBy === blob.updatedBy ? record : undefined;
  } catch {
    return undefined;
  }
}
