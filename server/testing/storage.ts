import { randomBytes } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

/** When set, every test's database is a new one on this PostgreSQL server. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export async function queryPostgres(text, values = []) {
  const client = new Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty data folder and, on PostgreSQL, an empty database. `{postgres: false}` insists on SQLite. */
export async function createStorage({ postgres = Boolean(TEST_DATABASE_URL) } = {}) {
  const data = mkdtempSync(join(tmpdir(), 'robot-parts-'));
  const name = `test_${randomBytes(8).toString('hex')}`;
  let databaseUrl;
  if (postgres) {
    await queryPostgres(`create database ${name}`);
    const url = new URL(TEST_DATABASE_URL);
    url.pathname = name;
    databaseUrl = url.href;
  }
  return {
    name,
    data,
    databaseUrl,
    async remove() {
      // A killed server's backup may still be writing there.
      await rm(data, { recursive: true, force: true, maxRetries: 3 });
      if (postgres) await queryPostgres(`drop database ${name} with (force)`);
    },
  };
}
