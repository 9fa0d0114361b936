import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connection.js';

/** A value, or an SQL expression that stands for one. */
export type Operand<Value> = Value | RawBuilder<Value>;
export type Operands<Values> = { [Name in keyof Values]: Operand<Values[Name]> };

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * For the busiest queries, where building the SQL text costs as much as running it. `buildQuery`
 * runs once, with a placeholder for each of the values, so every call must pass the same names.
 * Result columns are not converted to camelCase: give them single-word aliases.
 */
export function compileOnce<Values extends Record<string, unknown>, Row>(
  buildQuery: (database: Database, operands: Operands<Values>) => Compilable<Row>,
): (database: Database, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (database, values) => {
    if (!query) {
      const entries = Object.keys(values).map(name => [name, sql.val(new Placeholder(name))]);
      query = buildQuery(database, Object.fromEntries(entries)).compile();
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? values[parameter.name] : parameter,
    );
    const { rows } = await database.withoutPlugins().executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
