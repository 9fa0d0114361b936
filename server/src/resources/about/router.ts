import { z } from 'zod';
import { definePublicOperation } from '../../http/defineOperation.js';

const getOperator = definePublicOperation({
  operationId: 'getOperator',
  summary: 'Get the contact address of whoever runs this server',
  method: 'get',
  path: '/about',
  response: z.object({ contactEmail: z.string() }).meta({ id: 'Operator' }),
  handler: async ({ config }) => ({ contactEmail: config.contactEmail }),
});

export const aboutOperations = [getOperator];
