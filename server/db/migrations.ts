import type { Engine } from './tables';

const OWNER = 'therapist_id text not null references therapists on delete cascade';
// Checked at commit, so that deleting an account may remove clips and what names them in any order.
const CLIP = 'references clips deferrable initially deferred';
const GRANT = `child_id text references children on delete cascade,
  list_id text references lists on delete cascade, expires_at bigint`;

function firstRelease(engine: Engine): string[] {
  return [
    `create table counters (key text primary key, hits text not null, blocked_until bigint not null,
      expires_at bigint not null)`,

    'create table therapists (id text primary key, email text not null unique, created_at bigint not null)',
    `create table sessions (token_hash text primary key, ${OWNER}, expires_at bigint not null)`,
    'create index sessions_by_owner on sessions (therapist_id)',
    `create table sign_in_codes (email_hash text primary key, code_hash text not null, tries integer not null,
      expires_at bigint not null)`,

    `create table clips (id text primary key, ${OWNER}, sha256 text not null, bytes integer not null,
      unused_since bigint)`,
    'create index clips_by_owner on clips (therapist_id, bytes)',
    `create table clip_data (clip_id text primary key references clips on delete cascade,
      wav ${engine === 'postgres' ? 'bytea' : 'blob'} not null)`,

    `create table library_words (id text primary key, ${OWNER}, word_key text not null, clip_id text ${CLIP},
      body text not null, unique (therapist_id, word_key))`,
    'create index library_words_by_clip on library_words (clip_id)',

    `create table lists (id text primary key, ${OWNER}, status text not null, title text not null,
      updated_at text not null, size integer not null, body text not null, received_words text)`,
    'create index lists_by_owner on lists (therapist_id, status, size)',
    `create table list_clips (list_id text not null references lists on delete cascade, clip_id text not null ${CLIP},
      primary key (clip_id, list_id))`,
    'create index list_clips_by_list on list_clips (list_id)',

    `create table children (id text primary key, ${OWNER}, label text not null, settings text not null,
      head_stamp text not null, last_unlink_id text, created_at bigint not null)`,
    'create index children_by_owner on children (therapist_id)',
    `create table assignments (child_id text not null references children on delete cascade,
      list_id text not null references lists on delete cascade, seq integer not null, stamp text not null,
      assigned_at bigint not null, primary key (list_id, child_id), unique (child_id, seq))`,

    `create table codes (code text primary key, ${OWNER}, ${GRANT}, unique (child_id))`,
    'create index codes_by_owner on codes (therapist_id)',
    'create index codes_by_list on codes (list_id)',
    `create table links (token_hash text primary key, code text not null, ${GRANT}, created_at bigint not null)`,
    'create index links_by_child on links (child_id)',
    'create index links_by_list on links (list_id)',

    `create table pairings (code text primary key, host_hash text not null unique, joiner_hash text unique,
      body text not null, expires_at bigint not null)`,

    `create table family_groups (key text primary key, head_seq bigint not null, head_stamp text not null,
      size bigint not null, ended_at bigint)`,
    `create table group_history (group_key text not null references family_groups, stamp text not null,
      seq bigint not null, primary key (group_key, stamp), unique (group_key, seq))`,
    `create table blobs (group_key text not null references family_groups, kind text not null, record_id text not null,
      seq bigint not null, updated_at text not null, updated_by text not null, size integer not null,
      body text not null, primary key (group_key, record_id, kind))`,
    'create index blobs_in_order on blobs (group_key, seq, size)',
  ];
}

/** Append to change the schema. A released migration is never edited. */
export const MIGRATIONS = [firstRelease];
