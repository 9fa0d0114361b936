import { defineOperation } from '../../http/defineOperation.js';
import { idParamsSchema } from '../../schemas/common.js';
import { listRoutePins, pinSearchSchema, routePinsSchema } from './pins.js';
import { getRoute } from './queries.js';
import { routeSchema, routeUpdateSchema } from './schemas.js';
import { routeSearchPageSchema, routeSearchSchema, searchRoutes } from './search.js';
import { deleteRoute, updateRoute } from './service.js';

export const routeOperations = [
  defineOperation({
    operationId: 'searchRoutes',
    summary: 'List matching routes, nearest start first',
    method: 'get',
    path: '/routes',
    query: routeSearchSchema,
    response: routeSearchPageSchema,
    handler: context => searchRoutes(context, context.query),
  }),

  defineOperation({
    operationId: 'listRoutePins',
    summary: 'List map pins that cover every matching route in an area',
    method: 'get',
    path: '/routes/pins',
    query: pinSearchSchema,
    response: routePinsSchema,
    handler: async context => ({ items: await listRoutePins(context, context.query) }),
  }),

  defineOperation({
    operationId: 'getRoute',
    summary: 'Get a route',
    method: 'get',
    path: '/routes/:id',
    params: idParamsSchema,
    response: routeSchema,
    handler: context => getRoute(context, context.params.id),
  }),

  defineOperation({
    operationId: 'updateRoute',
    summary: 'Change the attributes or photos of your route',
    method: 'patch',
    path: '/routes/:id',
    params: idParamsSchema,
    body: routeUpdateSchema,
    response: routeSchema,
    async handler(context) {
      await updateRoute(context, context.params.id, context.body);
      return getRoute(context, context.params.id);
    },
  }),

  defineOperation({
    operationId: 'deleteRoute',
    summary: 'Unpublish your route, which removes its reviews and keeps its walk',
    method: 'delete',
    path: '/routes/:id',
    params: idParamsSchema,
    handler: context => deleteRoute(context, context.params.id),
  }),
];
