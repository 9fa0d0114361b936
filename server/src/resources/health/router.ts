import { sql } from 'kysely';
import { z } from 'zod';
import { definePublicOperation } from '../../http/defineOperation.js';

const checkReachability = definePublicOperation({
  operationId: 'checkReachability',
  summary: 'Answer the app’s connectivity probe',
  method: 'head',
  path: '/health',
  handler: async () => undefined,
});

const getHealth = definePublicOperation({
  operationId: 'getHealth',
  summary: 'Check that the server can reach its database',
  method: 'get',
  path: '/health',
  response: z.object({ status: z.literal('ok') }).meta({ id: 'Health' }),
  async handler({ database }) {
    await sql`SELECT 1`.execute(database);
    return { status: 'ok' as const };
  },
});

// HEAD comes first, because Express also routes HEAD requests to a GET handler.
export const healthOperations = [checkReachability, getHealth];
