import { sql, type PostgresPool, type PostgresPoolClient, type RawBuilder } from 'kysely';
import type { Pool } from 'pg';
import type { Operand } from './compileOnce.js';

const MARKER = '/* prepared */';

/**
 * End a frequent query with `.modifyEnd(asPreparedStatement)`, and PostgreSQL stops planning it
 * after five executions. Every connection keeps each distinct SQL text, so input must not vary it.
 */
export const asPreparedStatement = sql.raw(MARKER);

/**
 * PostgreSQL keeps planning a prepared statement when knowing its values gives a lower estimated
 * cost. A subquery's result is unknown to the planner, so both estimates are the same.
 */
export function hideFromPlanner<Value>(
  value: Operand<Value>,
  type: 'integer' | 'text' | 'text[]' | 'uuid[]',
): RawBuilder<Value> {
  return sql`(SELECT ${value}::${sql.raw(type)})::${sql.raw(type)}`;
}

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
