/** A request that succeeds in a scenario, for each operation that needs input. */
import { randomUUID } from 'node:crypto';
import { createEmailAddress, findLatestCode, PASSWORD, requestCode, signUp } from './accounts.js';
import { createStraightTrack } from './factories.js';
import { createImage, signPhotoUrl } from './photos.js';
import { buildRouteInput, buildWalkInput } from './walkRequests.js';

const withId = ({ id }, input = {}) => ({ params: { id }, ...input });

export function buildPhotoRequest({ server, viewer }, photoId: string) {
  const { searchParams } = new URL(signPhotoUrl(server, viewer, photoId), server.url);
  return { params: { id: photoId }, query: Object.fromEntries(searchParams) };
}

const accountRequests = {
  signUp: () => ({ body: { email: createEmailAddress(), password: PASSWORD, displayName: 'Tom' } }),
  logIn: async ({ server }) => ({
    body: { email: (await signUp(server)).email, password: PASSWORD },
  }),
  requestSignInCode: ({ viewer }) => ({ body: { email: viewer.email } }),
  async verifySignInCode({ server }) {
    const email = createEmailAddress();
    return { body: { email, code: await requestCode(server, email), displayName: 'Tom' } };
  },
  refreshSession: ({ viewer }) => ({ body: { refreshToken: viewer.refreshToken } }),
  logOut: ({ viewer }) => ({ body: { refreshToken: viewer.refreshToken } }),
  async setPassword({ server }) {
    const body = { currentPassword: PASSWORD, newPassword: PASSWORD };
    return { user: await signUp(server), body };
  },
  requestVerificationCode: async ({ server }) => ({ user: await signUp(server) }),
  async verifyEmail({ server }) {
    const user = await signUp(server);
    await user.api.post('/me/email/request').expect(204);
    return { user, body: { code: findLatestCode(server.emails, user.email) } };
  },
  updateCurrentUser: ({ author, position }) => ({
    user: author,
    body: { avatarPhotoId: author.avatarPhotoId, homeLat: position.lat, homeLng: position.lng },
  }),
  uploadPhoto: async () => ({
    body: { id: randomUUID(), file: await createImage().jpeg().toBuffer() },
  }),
  getPhoto: scenario => buildPhotoRequest(scenario, scenario.author.avatarPhotoId),
};

const walkAndRouteRequests = {
  createWalk: ({ author, position }) => ({
    user: author,
    body: buildWalkInput({ track: createStraightTrack(1000, position) }),
  }),
  getWalk: ({ walk }) => withId(walk),
  updateWalk: ({ author, walk }) => withId(walk, { user: author, body: { title: 'Edited' } }),
  deleteWalk: ({ author, walk }) => withId(walk, { user: author }),
  previewRoute: ({ walk: { polyline, segmentStarts } }) => ({ body: { polyline, segmentStarts } }),
  publishRoute: ({ author, walk }) => ({
    user: author,
    body: buildRouteInput(walk, { id: walk.id }),
  }),
  searchRoutes: ({ position }) => ({ query: position }),
  listRoutePins: ({ position: { lat, lng } }) => ({
    query: { west: lng - 0.5, south: lat - 0.5, east: lng + 0.5, north: lat + 0.5 },
  }),
  getRoute: ({ route }) => withId(route),
  updateRoute: ({ author, route }) => withId(route, { user: author, body: { name: 'Edited' } }),
  deleteRoute: ({ author, route }) => withId(route, { user: author }),
  listReviews: ({ route }) => withId(route),
  saveReview: ({ route }) => withId(route, { body: { rating: 5 } }),
  deleteReview: ({ author, bystanderRoute }) => withId(bystanderRoute, { user: author }),
  addFavourite: ({ route }) => withId(route),
  removeFavourite: ({ route }) => withId(route),
  geocode: ({ position }) => ({ query: { q: 'Newport', ...position } }),
  reverseGeocode: ({ position }) => ({ query: position }),
  getTile: () => ({ params: { z: 14, x: 9327, y: 4742 } }),
  getOfflineStyle: ({ server }) => ({ query: { apiUrl: server.url } }),
};

const communityRequests = {
  getFeed: ({ position }) => ({ query: { tab: 'nearby', ...position } }),
  createPost: ({ author, walk }) => ({ user: author, body: { id: randomUUID(), walkId: walk.id } }),
  getPost: ({ post }) => withId(post),
  deletePost: ({ author, post }) => withId(post, { user: author }),
  likePost: ({ post }) => withId(post),
  unlikePost: ({ post }) => withId(post),
  listComments: ({ post }) => withId(post),
  createComment: ({ post }) => withId(post, { body: { id: randomUUID(), text: 'Lovely' } }),
  deleteComment: ({ author, comment }) => withId(comment, { user: author }),
  searchUsers: ({ author }) => ({ query: { q: author.displayName } }),
  getUserProfile: ({ author }) => withId(author),
  listUserPosts: ({ author }) => withId(author),
  listFollowers: ({ author }) => withId(author),
  listFollowing: ({ author }) => withId(author),
  createFollow: ({ author }) => ({ body: { followeeId: author.id } }),
  deleteFollow: ({ author }) => withId(author),
  createBlock: ({ author }) => ({ body: { blockedId: author.id } }),
  deleteBlock: ({ author }) => withId(author),
  createReport: ({ post }) => ({ body: { targetType: 'post', targetId: post.id, reason: 'Spam' } }),
};

const eventRequests = {
  listEvents: ({ position }) => ({ query: position }),
  createEvent: ({ author, event: { title, startsAt, meetLat, meetLng, meetLabel } }) => ({
    user: author,
    body: { id: randomUUID(), title, startsAt, durationMin: 60, meetLat, meetLng, meetLabel },
  }),
  getEvent: ({ event }) => withId(event),
  getEventSharePage: ({ event }) => withId(event),
  updateEvent: ({ author, event }) =>
    withId(event, { user: author, body: { meetLat: event.meetLat, meetLng: 0 } }),
  cancelEvent: ({ author, event }) => withId(event, { user: author }),
  joinEvent: ({ event }) => withId(event),
  leaveEvent: ({ event }) => withId(event),
  listAttendees: ({ author, event }) => withId(event, { user: author }),
  removeAttendee: ({ author, viewer, event }) => ({
    user: author,
    params: { id: event.id, userId: viewer.id },
  }),
  async acknowledgeNotifications({ viewer }) {
    const { items } = (await viewer.api.get('/me/notifications')).body;
    return { body: { ids: items.map(({ id }) => id), state: 'read' } };
  },
  updateNotificationPreferences: () => ({ body: { isJoinAlertEnabled: false } }),
  registerDevice: () => ({ body: { token: 'device-token', platform: 'ios' } }),
};

const exampleRequests = {
  ...accountRequests,
  ...walkAndRouteRequests,
  ...communityRequests,
  ...eventRequests,
};

/** Returns `{user, params?, query?, body?}`. The user is the viewer unless an owner is needed. */
export async function buildExampleRequest(operationId: string, scenario) {
  return { user: scenario.viewer, ...(await exampleRequests[operationId]?.(scenario)) };
}
