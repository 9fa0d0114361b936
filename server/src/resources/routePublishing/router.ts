import { computeAccessibilityReport, listMappedObstacles } from '../../accessibility/reports.js';
import { decodeTrack } from '../../geometry/track.js';
import { defineOperation } from '../../http/defineOperation.js';
import { lockOwnerMaskOptions, maskRouteColumns } from '../../privacy/storedMasks.js';
import {
  publishedRouteSchema,
  routeInputSchema,
  routePreviewInputSchema,
  routePreviewSchema,
} from './schemas.js';
import { publishWalk } from './service.js';

const publishRoute = defineOperation({
  operationId: 'publishRoute',
  summary: 'Publish one’s own walk as a route; repeating its ID replaces it',
  method: 'post',
  path: '/routes',
  body: routeInputSchema,
  response: publishedRouteSchema,
  status: 201,
  handler: context => publishWalk(context, context.body),
});

const previewRoute = defineOperation({
  operationId: 'previewRoute',
  summary: 'Show what others would see of a track, without storing anything',
  method: 'post',
  path: '/routes/preview',
  body: routePreviewInputSchema,
  response: routePreviewSchema,
  async handler({ database, viewerId, body }) {
    const maskOptions = await lockOwnerMaskOptions(database, viewerId);
    const { polyline, segmentStarts, isPartlyHidden } = maskRouteColumns(body, maskOptions, body);
    const visibleTrack = decodeTrack({ polyline, segmentStarts });
    const { report } = await computeAccessibilityReport(database, visibleTrack);
    return {
      polyline,
      segmentStarts,
      isPartlyHidden,
      mappedObstacles: listMappedObstacles(report),
    };
  },
});

export const routePublishingOperations = [publishRoute, previewRoute];
