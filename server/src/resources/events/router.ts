import { defineOperation, definePublicOperation } from '../../http/defineOperation.js';
import { idParamsSchema } from '../../schemas/common.js';
import { timePageQuerySchema } from '../../schemas/pagination.js';
import { getEvent, listNearbyEvents, listOwnEvents } from './queries.js';
import {
  eventPageSchema,
  eventSchema,
  eventUpdateSchema,
  nearbyEventsQuerySchema,
  newEventSchema,
} from './schemas.js';
import { cancelEvent, createEvent, updateEvent } from './service.js';
import { renderSharePage } from './sharePage.js';

export const eventOperations = [
  defineOperation({
    operationId: 'listEvents',
    summary: 'List upcoming events near a point, by start time',
    method: 'get',
    path: '/events',
    query: nearbyEventsQuerySchema,
    response: eventPageSchema,
    handler: context => listNearbyEvents(context, context.query),
  }),
  defineOperation({
    operationId: 'listOwnEvents',
    summary: 'List the upcoming events that one hosts or attends, by start time',
    method: 'get',
    path: '/me/events',
    query: timePageQuerySchema,
    response: eventPageSchema,
    handler: context => listOwnEvents(context, context.query),
  }),
  defineOperation({
    operationId: 'createEvent',
    summary: 'Host an event',
    method: 'post',
    path: '/events',
    body: newEventSchema,
    response: eventSchema,
    status: 201,
    handler: context => createEvent(context, context.body),
  }),
  defineOperation({
    operationId: 'getEvent',
    summary: 'Get an event',
    method: 'get',
    path: '/events/:id',
    params: idParamsSchema,
    response: eventSchema,
    handler: context => getEvent(context, context.params.id),
  }),
  defineOperation({
    operationId: 'updateEvent',
    summary: 'Edit one’s own event; emits event:updated to its topic',
    method: 'patch',
    path: '/events/:id',
    params: idParamsSchema,
    body: eventUpdateSchema,
    response: eventSchema,
    handler: context => updateEvent(context, context.params.id, context.body),
  }),
  defineOperation({
    operationId: 'cancelEvent',
    summary: 'Cancel one’s own event; emits event:cancelled to its topic',
    method: 'post',
    path: '/events/:id/cancel',
    params: idParamsSchema,
    response: eventSchema,
    handler: context => cancelEvent(context, context.params.id),
  }),
  definePublicOperation({
    operationId: 'getEventSharePage',
    summary: 'Get the page that opens a shared event in the app',
    method: 'get',
    path: '/e/:id',
    params: idParamsSchema,
    responseContentType: 'text/html',
    handler: async ({ params, httpResponse }) =>
      httpResponse.type('html').send(renderSharePage(params.id)),
  }),
];
