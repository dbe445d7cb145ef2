import { randomUUID } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/kitcall';
const INVALID_CATALOG_NAME = '3D000';

export const getDevDatabaseUrl = (): string => process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

const getDatabaseName = (databaseUrl: string) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the URL of a database that does not exist yet, on the development PostgreSQL server. */
export const createTemporaryDatabaseUrl = (): string =>
  replaceDatabaseName(getDevDatabaseUrl(), `kitcall_test_${randomUUID().replaceAll('-', '')}`);

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const runAdminStatement = (databaseUrl: string, createStatement: (quotedName: string) => string) =>
  runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    createStatement(pg.escapeIdentifier(getDatabaseName(databaseUrl))),
  );

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    const { code, message } = error as Error & { code?: string };
    if (code === INVALID_CATALOG_NAME) {
      return runAdminStatement(
        databaseUrl,
        (name) => `create database ${name} encoding 'UTF8' template template0`,
      );
    }
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL to postgres://user:password@host:port/kitcall.`,
      { cause: error },
    );
  }
}

export const dropDatabase = (databaseUrl: string): Promise<void> =>
  runAdminStatement(databaseUrl, (name) => `drop database if exists ${name} with (force)`);
