import type { Compilable } from 'kysely';
import type { Pool, QueryResultRow } from 'pg';

const statementNames = new Map<string, string>();

/**
 * Runs a query as a prepared statement, which PostgreSQL stops planning after a few executions.
 * Every connection keeps each distinct SQL text, so the query must have only a few of them. Result
 * columns are not converted to camelCase: give them single-word aliases.
 */
export async function executePrepared<Row extends QueryResultRow>(
  pool: Pool,
  query: Compilable<Row>,
): Promise<Row[]> {
  const { sql: text, parameters } = query.compile();
  const name = statementNames.get(text) ?? `prepared-${statementNames.size}`;
  statementNames.set(text, name);
  const { rows } = await pool.query<Row>({ name, text, values: [...parameters] });
  return rows;
}
