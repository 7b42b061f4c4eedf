import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { Client } from 'pg';
import { connectionTo } from '../db/postgres';
import type { CommitSignal } from './commitSignal';

const CHANNEL = 'robot_parts_commits';
const RECONNECT_MS = 500;
/** Tells our advisory locks from any other program's. */
const KEY_LOCK_CLASS = 0x524f424f;

/** For a new row of `commits`. PostgreSQL delivers it with the commit, so no process can die between the two. */
export const NOTIFY_PEERS = sql`pg_notify(${CHANNEL}, "teamId" || ' ' || version)`;

/** This process's line to the others on the same PostgreSQL database. */
export class Peers {
  private client?: Client;
  private closed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly secretKey: Buffer,
    private readonly commits: CommitSignal,
  ) {}

  async join(): Promise<void> {
    const client = (this.client = new Client(connectionTo(this.databaseUrl)));
    // 'end' follows every error that matters here.
    client.on('error', () => {});
    client.on('notification', ({ payload = '' }) => {
      const [teamId = '', version] = payload.split(' ');
      this.commits.announce(teamId, Number(version));
    });
    try {
      await client.connect();
      await this.checkKey(client);
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => void this.rejoin());
  }

  async leave(): Promise<void> {
    this.closed = true;
    await this.client?.end();
  }

  private async rejoin(): Promise<void> {
    let reported = '';
    while (!this.closed) {
      try {
        await this.join();
        return this.commits.announceGap();
      } catch (error) {
        if (String(error) !== reported && !this.closed) {
          console.error(`Reconnecting to PostgreSQL. ${(reported = String(error))}`);
        }
        await sleep(RECONNECT_MS);
      }
    }
  }

  /**
   * Each process holds a lock numbered after its key, so a different key shows at once. Nothing is stored,
   * which leaves a host who lost the key free to start with a new one.
   */
  private async checkKey(client: Client): Promise<void> {
    const fingerprint = createHash('sha256').update(this.secretKey).digest().readUInt32BE() >>> 1;
    await client.query('select pg_advisory_lock_shared($1, $2)', [KEY_LOCK_CLASS, fingerprint]);
    const { rowCount } = await client.query(
      `select from pg_locks join pg_database on pg_database.oid = database
       where datname = current_database() and locktype = 'advisory' and classid = $1 and objid <> $2`,
      [KEY_LOCK_CLASS, fingerprint],
    );
    if (rowCount) {
      throw new Error(
        'Another Robot Parts process uses this database with a different secret key. ' +
          'Give every process the same SECRET_KEY: the text of the first one’s secret.key file.',
      );
    }
  }
}
