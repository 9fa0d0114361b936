import { z } from 'zod';
import { defineOperation } from '../../http/defineOperation.js';
import { idParamsSchema } from '../../schemas/common.js';
import { timePageQuerySchema, toPage } from '../../schemas/pagination.js';
import { toMaskedWalk, toWalk, toWalkSummary } from './mappers.js';
import { deleteOwnWalk, getVisibleWalk, listOwnWalks, sumOwnWalks } from './queries.js';
import {
  maskedWalkSchema,
  walkInputSchema,
  walkPageSchema,
  walkSchema,
  walkTotalsSchema,
  walkUpdateSchema,
} from './schemas.js';
import { saveWalk, updateWalkDetails } from './service.js';

const createWalk = defineOperation({
  operationId: 'createWalk',
  summary: 'Save a private walk; repeating its ID replaces it',
  method: 'post',
  path: '/walks',
  body: walkInputSchema,
  response: walkSchema,
  status: 201,
  async handler(context) {
    return toWalk(await saveWalk(context, context.body), context.signPhotoUrl);
  },
});

const listWalks = defineOperation({
  operationId: 'listWalks',
  summary: 'List the signed-in user’s walks, newest first',
  method: 'get',
  path: '/walks',
  query: timePageQuerySchema,
  response: walkPageSchema,
  async handler({ database, viewerId, query }) {
    const rows = await listOwnWalks(database, viewerId, query);
    return toPage(rows, query.limit, row => [row.startedAt, row.id], toWalkSummary);
  },
});

const getWalkTotals = defineOperation({
  operationId: 'getWalkTotals',
  summary: 'Add up the signed-in user’s walks',
  method: 'get',
  path: '/me/walk-totals',
  response: walkTotalsSchema,
  handler: ({ database, viewerId }) => sumOwnWalks(database, viewerId),
});

const getWalk = defineOperation({
  operationId: 'getWalk',
  summary: 'Get one’s own walk, or the masked form of another user’s shared walk',
  method: 'get',
  path: '/walks/:id',
  params: idParamsSchema,
  response: z.union([walkSchema, maskedWalkSchema]),
  async handler({ database, viewerId, signPhotoUrl, params }) {
    const row = await getVisibleWalk(database, viewerId, params.id);
    return row.ownerId === viewerId ? toWalk(row, signPhotoUrl) : toMaskedWalk(row);
  },
});

const updateWalk = defineOperation({
  operationId: 'updateWalk',
  summary: 'Change a walk’s title, note, photos or attributes',
  method: 'patch',
  path: '/walks/:id',
  params: idParamsSchema,
  body: walkUpdateSchema,
  response: walkSchema,
  async handler(context) {
    const row = await updateWalkDetails(context, context.params.id, context.body);
    return toWalk(row, context.signPhotoUrl);
  },
});

const deleteWalk = defineOperation({
  operationId: 'deleteWalk',
  summary: 'Delete a walk; a route published from it remains',
  method: 'delete',
  path: '/walks/:id',
  params: idParamsSchema,
  handler: ({ database, viewerId, params }) => deleteOwnWalk(database, viewerId, params.id),
});

export const walkOperations = [
  createWalk,
  listWalks,
  getWalkTotals,
  getWalk,
  updateWalk,
  deleteWalk,
];
