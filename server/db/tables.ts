import type { BlobKind } from '@contract/sync';
import type { CompiledQuery, Kysely } from 'kysely';

// Times are milliseconds since 1970. A `body` is JSON, stored as it is sent, so that reading needs no parsing.
export interface Tables {
  meta: { name: string; value: string };
  counters: { key: string; hits: string; blocked_until: number; expires_at: number };
  therapists: { id: string; email: string; created_at: number };
  sessions: { token_hash: string; therapist_id: string; expires_at: number };
  sign_in_codes: { email_hash: string; code_hash: string; tries: number; expires_at: number };
  /** `unused_since` is null whenever a word or a list names the clip. */
  clips: { id: string; therapist_id: string; sha256: string; bytes: number; unused_since: number | null };
  clip_data: { clip_id: string; wav: Buffer };
  library_words: { id: string; therapist_id: string; word_key: string; clip_id: string | null; body: string };
  lists: {
    id: string;
    therapist_id: string;
    /** A deleted published list stays as `withdrawn` while a family may still be fetching its clips. */
    status: 'draft' | 'published' | 'withdrawn';
    title: string;
    updated_at: string;
    size: number;
    body: string;
    /** The words as a family receives them, in JSON. Null for a draft. */
    received_words: string | null;
  };
  list_clips: { list_id: string; clip_id: string };
  children: {
    id: string;
    therapist_id: string;
    label: string;
    settings: string;
    /** The stamp of the newest assignment. */
    head_stamp: string;
    last_unlink_id: string | null;
    created_at: number;
  };
  assignments: { child_id: string; list_id: string; seq: number; stamp: string; assigned_at: number };
  codes: GrantColumns & { code: string; therapist_id: string };
  links: GrantColumns & { token_hash: string; code: string; created_at: number };
  pairings: { code: string; host_hash: string; joiner_hash: string | null; body: string; expires_at: number };
  family_groups: { key: string; head_seq: number; head_stamp: string; size: number; ended_at: number | null };
  /** One random stamp for each write. A restored database lacks the stamps of the writes that it lost. */
  group_history: { group_key: string; stamp: string; seq: number };
  blobs: {
    group_key: string;
    kind: BlobKind;
    record_id: string;
    seq: number;
    updated_at: string;
    updated_by: string;
    size: number;
    body: string;
  };
}

/** A code or a link opens either a child, for good, or one list, for a time. */
interface GrantColumns {
  child_id: string | null;
  list_id: string | null;
  expires_at: number | null;
}

/** The database, or a transaction in it. */
export type Db = Kysely<Tables>;

export type Rows<Row> = Row[] | Promise<Row[]>;
/** Turns a query into a prepared statement of the driver's own, which runs outside any transaction. */
export type Prepare = (query: CompiledQuery) => (parameters: unknown[]) => Rows<unknown>;
export type Database = Db & { prepare: Prepare };

export type Engine = 'sqlite' | 'postgres';
