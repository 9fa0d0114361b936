import { buildExampleRequest, buildPhotoRequest } from '../support/exampleRequests.js';
import { expectDocumentedResponse, sendOperation } from '../support/openApi.js';

const withIdOf = key => scenario => ({ params: { id: scenario[key].id } });
const withPhotoOf = key => scenario => buildPhotoRequest(scenario, scenario[key].photoIds[0]);
const NO_CONTENT = [{ reveals: [] }];

/**
 * Each read operation's requests as the viewer.
 *
 * - `reveals`: the kinds of the author's content in the response, before any restriction.
 * - `target`: the kind whose restriction makes the response a 404.
 * - `input`: replaces the operation's example request.
 * - `exceptWhen`: a restriction that is meant not to apply.
 */
export const readCases = {
  getOperator: NO_CONTENT,
  getHealth: NO_CONTENT,
  checkReachability: NO_CONTENT,
  geocode: NO_CONTENT,
  reverseGeocode: NO_CONTENT,
  getTile: NO_CONTENT,
  getOfflineStyle: NO_CONTENT,
  getCurrentUser: NO_CONTENT,
  getNotificationPreferences: NO_CONTENT,
  listWalks: NO_CONTENT,
  getWalkTotals: NO_CONTENT,

  getPhoto: [
    { reveals: [], target: 'user' },
    { reveals: [], target: 'post', input: withPhotoOf('post') },
    { reveals: [], target: 'routePhoto', input: withPhotoOf('route') },
    { reveals: [], target: 'reviewPhoto', input: withPhotoOf('review') },
    { reveals: [], target: 'privateData', input: withPhotoOf('walk') },
  ],
  getWalk: [{ reveals: ['user', 'walk'], target: 'walk' }],

  searchRoutes: [{ reveals: ['route'] }],
  listRoutePins: [{ reveals: ['route'] }],
  listFavourites: [{ reveals: ['route'] }],
  getRoute: [
    { reveals: ['user', 'route', 'routePhoto'], target: 'route' },
    { reveals: ['reviewPhoto'], input: withIdOf('bystanderRoute') },
  ],
  listReviews: [
    { reveals: [], target: 'route' },
    { reveals: ['user', 'review', 'reviewPhoto'], input: withIdOf('bystanderRoute') },
  ],

  getFeed: [
    { reveals: ['user', 'walk', 'route', 'post'] },
    { reveals: ['user', 'walk', 'route', 'post'], input: () => ({ query: { tab: 'following' } }) },
  ],
  listUserPosts: [
    { reveals: ['user', 'walk', 'post'], target: 'user' },
    { reveals: ['route'], input: withIdOf('bystander') },
  ],
  getPost: [
    { reveals: ['user', 'walk', 'post'], target: 'post' },
    { reveals: ['route'], input: withIdOf('bystanderPost') },
  ],
  listComments: [
    { reveals: [], target: 'post' },
    { reveals: ['user', 'comment'], input: withIdOf('bystanderPost') },
  ],

  searchUsers: [{ reveals: ['user'] }],
  getUserProfile: [{ reveals: ['user'], target: 'user' }],
  listFollowers: [
    { reveals: [], target: 'user' },
    { reveals: ['user'], input: withIdOf('bystander') },
  ],
  listFollowing: [
    { reveals: [], target: 'user' },
    { reveals: ['user'], input: withIdOf('bystander') },
  ],
  listBlockedUsers: [{ reveals: [], exceptWhen: 'the viewer blocks the author' }],

  listEvents: [{ reveals: ['user', 'event'] }],
  listOwnEvents: [{ reveals: ['user', 'event'] }],
  getEvent: [
    { reveals: ['user', 'event'], target: 'event' },
    { reveals: ['user', 'route'], input: withIdOf('bystanderEvent') },
  ],
  // The page repeats the ID in its own address, so it is requested for another event.
  getEventSharePage: [{ reveals: [], input: withIdOf('bystanderEvent') }],
  listAttendees: [{ reveals: ['user'], input: withIdOf('viewerEvent') }],
  listNotifications: [{ reveals: ['user', 'event'] }],
};

export const readRequests = Object.entries(readCases).flatMap(([operationId, requests]) =>
  requests.map((request, index) => ({ operationId, index, ...request })),
);

export async function sendRead(scenario, { operationId, input }) {
  const request = input?.(scenario) ?? (await buildExampleRequest(operationId, scenario));
  const response = await sendOperation(scenario.viewer.api, operationId, request);
  expectDocumentedResponse(operationId, response);
  return response;
}
