import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type { Pool, PoolClient } from 'pg';

// Kysely passes only text and values to pg, so a statement's name travels in a leading comment.
const STATEMENT_NAME_PATTERN = /^\s*\/\* prepared: (\w+) \*\//;

/**
 * At the start of a statement, makes each connection keep its plan. The statement's text must be
 * constant, and its best plan must not depend on the values.
 */
export function prepareAs(statementName: string): RawBuilder<unknown> {
  return sql.raw(`/* prepared: ${statementName} */`);
}

/** The cast omits the overload of `query` for cursors, which this server does not use. */
function wrapClient(client: PoolClient): PostgresPoolClient {
  function runQuery(text: string, values?: unknown[]): unknown {
    const name = STATEMENT_NAME_PATTERN.exec(text)?.[1];
    return client.query(name ? { name, text } : text, values);
  }
  return { query: runQuery as PostgresPoolClient['query'], release: client.release };
}

export function enablePreparedStatements(pool: Pool): PostgresPool {
  return {
    connect: async () => wrapClient(await pool.connect()),
    end: () => pool.end(),
  };
}
