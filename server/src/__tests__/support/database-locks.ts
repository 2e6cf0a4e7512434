import { Client } from 'pg';
import { waitUntil } from './processes';

interface HeldLock {
  waitForBlockedRequests(requestCount: number): Promise<unknown>;
  releaseLock(): Promise<void>;
}

/** Takes a lock with `statement` and holds it, which stops requests at a known point. */
export async function holdLock(databaseUrl: string, statement: string): Promise<HeldLock> {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(`begin; ${statement}`);

  async function countBlockedConnections(): Promise<number | null> {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(`
      select from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend'
        and wait_event_type = 'Lock'`);
    return rowCount;
  }

  return {
    waitForBlockedRequests: requestCount =>
      waitUntil(async () => (await countBlockedConnections()) === requestCount),
    releaseLock: () => client.end(),
  };
}
