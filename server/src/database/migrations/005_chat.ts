import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table chat_threads (
      user_id uuid primary key references users on delete cascade,
      last_message_at timestamptz(3) not null,
      is_unanswered boolean not null
    );
    create index on chat_threads (is_unanswered desc, last_message_at desc, user_id);

    create table chat_messages (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references chat_threads on delete cascade,
      sender_role text not null check (sender_role in ('member', 'staff')),
      body text not null,
      attachment_path text,
      attachment_width_px integer,
      attachment_height_px integer,
      order_id uuid references orders,
      order_number text,
      client_key text,
      is_read boolean not null default false,
      sent_at timestamptz(3) not null,
      unique (user_id, sent_at)
    );
    create index on chat_messages (attachment_path) where attachment_path is not null;
    create index on chat_messages (sender_role, user_id) where not is_read;
  `.execute(database);
}
