import pg from 'pg';

const DEFAULT_ADDRESS = 'postgres://postgres:postgres@127.0.0.1:5432/';

/** The address of a database on the PostgreSQL server that DATABASE_URL points to. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL?.trim() || DEFAULT_ADDRESS);
  url.pathname = name;
  return url.href;
}

export async function query(
  url: string,
  text: string,
  values?: unknown[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export function administer(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  return query(databaseUrl('postgres'), text, values);
}

export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (!rowCount) {
    await administer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding utf8`,
    );
  }
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
