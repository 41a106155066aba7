import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const databaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/firmkin';

function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** Returns the address of another database on the server at `databaseUrl`. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceQuery(
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(getSiblingDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = getDatabaseName(url);
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rowCount === 0) await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates a database with a unique name, empty or as a copy of `templateUrl`, and returns its address. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `firmkin_test_${randomUUID().slice(0, 8)}`;
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  await runMaintenanceQuery(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  return getSiblingDatabaseUrl(name);
}

export async function dropDatabase(url: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(url))} WITH (FORCE)`,
  );
}
