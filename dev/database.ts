import { ConfigurationError } from '@surimono/server/environment';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/surimono_dev';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = '3D000';

/** Returns `DATABASE_URL` or its default; with `name`, the URL of that database on the same server. */
export function getDatabaseUrl(
  name?: string,
  baseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
): string {
  if (!/^postgres(ql)?:\/\//.test(baseUrl) || !URL.canParse(baseUrl)) {
    throw new ConfigurationError(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);
  }
  const url = new URL(baseUrl);
  url.pathname = name ?? url.pathname;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
        `Start it, or set DATABASE_URL; the default is ${DEFAULT_DATABASE_URL}`,
      { cause },
    );
  });
  return client;
}

/** Runs `operation` in the maintenance database of the server that `databaseUrl` names. */
export async function withAdminClient<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(getDatabaseUrl('postgres', databaseUrl));
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    const cause = error instanceof Error && error.cause;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_CODE)) {
      throw error;
    }
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await withAdminClient(databaseUrl, client =>
      client.query(`create database ${name} template template0 encoding 'UTF8'`),
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await withAdminClient(databaseUrl, client =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
