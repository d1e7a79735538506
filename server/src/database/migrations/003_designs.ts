import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table uploads (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      purpose text not null,
      storage_path text not null unique,
      width_px integer not null,
      height_px integer not null,
      bg_removed boolean not null default false,
      is_blank boolean not null default false,
      collect_after timestamptz,
      created_at timestamptz not null default now()
    );
    create index on uploads (owner_id);
    create index on uploads (owner_id, created_at desc, id) where collect_after is null;
    create index on uploads (collect_after) where collect_after is not null;

    create table designs (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      format_id uuid not null constraint designs_format_exists references formats,
      variant_id uuid constraint designs_variant_exists references product_variants,
      title text not null,
      document_json json not null,
      document_hash text not null,
      upload_paths text[] not null default '{}',
      thumbnail_path text,
      favourite boolean not null default false,
      conflict_source_id uuid,
      device_id text,
      change_number bigint not null,
      updated_at timestamptz(3) not null
    );
    create index on designs (owner_id, updated_at desc, id);
    create index on designs (owner_id, change_number);
    create index on designs (thumbnail_path);
    create index on designs using gin (upload_paths);

    create table design_tombstones (
      owner_id uuid not null references users on delete cascade,
      id uuid not null,
      document_hash text,
      device_id text,
      change_number bigint not null,
      primary key (owner_id, id)
    );
    create index on design_tombstones (owner_id, change_number);

    create table design_change_counters (
      owner_id uuid primary key references users on delete cascade,
      change_number bigint not null
    );

    create table design_device_revisions (
      owner_id uuid not null references users on delete cascade,
      design_id uuid not null,
      device_id text not null,
      revision bigint not null,
      conflict_copy_id uuid,
      primary key (owner_id, design_id, device_id)
    );
  `.execute(database);
}
