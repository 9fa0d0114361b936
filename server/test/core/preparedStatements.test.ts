import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { compileOnce } from '../../src/database/compileOnce.js';
import { asPreparedStatement } from '../../src/database/preparedStatements.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function countPreparedStatementsAfter(query) {
  return server.database.connection().execute(async connection => {
    await query.execute(connection);
    const { rows } = await sql`
      SELECT FROM pg_prepared_statements WHERE statement = ${query.compile(connection).sql}
    `.execute(connection);
    return rows.length;
  });
}

test('prepares a marked statement', async () => {
  expect(await countPreparedStatementsAfter(sql`SELECT ${1}::int ${asPreparedStatement}`)).toBe(1);
});

test('does not prepare an unmarked statement', async () => {
  expect(await countPreparedStatementsAfter(sql`SELECT ${1}::int`)).toBe(0);
});

test('a query compiled once uses the values of each call', async () => {
  const subtract = compileOnce((database, { minuend, subtrahend }) =>
    database.selectNoFrom(sql`${minuend}::int - ${subtrahend}::int`.as('difference')),
  );
  await subtract(server.database, { minuend: 1, subtrahend: 1 });

  expect(await subtract(server.database, { subtrahend: 2, minuend: 9 })).toEqual([
    { difference: 7 },
  ]);
});
