import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

const MARKER = '/* prepared */';

/**
 * End a frequent query with `.modifyEnd(asPreparedStatement)`, and PostgreSQL stops planning it
 * after five executions. Every connection keeps each distinct SQL text, so input must not vary it.
 */
export const asPreparedStatement = sql.raw(MARKER);

/** Adapts `pool` for Kysely, which never names a statement. node-postgres prepares named ones. */
export function nameMarkedStatements(pool: Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (text.endsWith(MARKER) && !statementNames.has(text)) {
      statementNames.set(text, `prepared-${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: getStatementName(text), text, values });
      // The interface also has an overload for cursors, which this server does not configure.
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
