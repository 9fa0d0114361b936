import { defineOperation } from '../../http/defineOperation.js';
import { idParamsSchema } from '../../schemas/common.js';
import { createPageSchema, timePageQuerySchema } from '../../schemas/pagination.js';
import { routeSummarySchema } from '../routes/summary.js';
import { addFavourite, listFavourites, removeFavourite } from './queries.js';

export const favouriteOperations = [
  defineOperation({
    operationId: 'listFavourites',
    summary: 'List your favourite routes, most recently saved first',
    method: 'get',
    path: '/me/favourites',
    query: timePageQuerySchema,
    response: createPageSchema('RouteSummaryPage', routeSummarySchema),
    handler: context => listFavourites(context, context.query),
  }),

  defineOperation({
    operationId: 'addFavourite',
    summary: 'Save a route to your favourites',
    method: 'put',
    path: '/me/favourites/:id',
    params: idParamsSchema,
    handler: context => addFavourite(context, context.params.id),
  }),

  defineOperation({
    operationId: 'removeFavourite',
    summary: 'Remove a route from your favourites',
    method: 'delete',
    path: '/me/favourites/:id',
    params: idParamsSchema,
    handler: context => removeFavourite(context, context.params.id),
  }),
];
