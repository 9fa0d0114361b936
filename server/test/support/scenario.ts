import { randomUUID } from 'node:crypto';
import { encodeTrack } from '../../src/geometry/track.js';
import * as rows from './factories.js';
import { uploadPhoto } from './photos.js';
import type { TestServer } from './testServer.js';
import { saveWalk } from './walkRequests.js';

let scenarioCount = 0;

/** Unique text, so that finding it in a response identifies its row. */
function createMarker(): string {
  return `m${randomUUID().slice(0, 8)}`;
}

function createRouteAt(server: TestServer, owner, { lat, lng }, overrides = {}) {
  const track = encodeTrack(rows.createStraightTrack(1000, { lat, lng }));
  return rows.createRoute(server, owner, { ...track, startLat: lat, startLng: lng, ...overrides });
}

function createEventAt(server: TestServer, host, { lat, lng }, overrides = {}) {
  return rows.createEvent(server, host, { meetLat: lat, meetLng: lng, ...overrides });
}

async function createAuthorContent(server: TestServer, author, position) {
  const uploadPhotoIds = async () => [await uploadPhoto(author)];
  const walk = await saveWalk(author, {
    track: rows.createStraightTrack(2000, position),
    title: createMarker(),
    note: createMarker(),
    photoIds: await uploadPhotoIds(),
  });
  const postInput = {
    id: randomUUID(),
    caption: createMarker(),
    walkId: walk.id,
    photoIds: await uploadPhotoIds(),
  };
  await author.api.post('/posts').send(postInput).expect(201);
  return {
    walk,
    post: postInput,
    route: await createRouteAt(server, author, position, {
      name: createMarker(),
      photoIds: await uploadPhotoIds(),
    }),
    event: await createEventAt(server, author, position, { title: createMarker() }),
  };
}

/** Content that stays visible, and that embeds or lists the author's. */
async function createBystanderContent(server: TestServer, bystander, position, authorRoute) {
  const routeId = authorRoute.id;
  return {
    bystanderRoute: await createRouteAt(server, bystander, position),
    bystanderPost: await rows.createPost(server, bystander, { ...position, routeId }),
    bystanderEvent: await createEventAt(server, bystander, position, { routeId }),
  };
}

async function linkUsers(server: TestServer, scenario) {
  const { viewer, author, bystander, route, post, event, viewerEvent, bystanderEvent } = scenario;
  await rows.createFollow(server, viewer, author);
  await rows.createFollow(server, viewer, bystander);
  await rows.createFollow(server, author, bystander);
  await rows.createFollow(server, bystander, author);
  await viewer.api.put(`/me/favourites/${route.id}`).expect(204);
  await viewer.api.put(`/posts/${post.id}/like`).expect(204);
  await viewer.api.post(`/events/${event.id}/attendance`).expect(200);
  await author.api.post(`/events/${viewerEvent.id}/attendance`).expect(200);
  await author.api.post(`/events/${bystanderEvent.id}/attendance`).expect(200);
  // Notifies the viewer.
  await rows.updateRow(server, 'events', event.id, { durationMin: 90 });
}

/**
 * An `author` with one of each kind of content, all of it visible to `viewer` and linked from a
 * `bystander`'s. Each scenario has its own `position`, beyond the search radius of the others.
 */
export async function createScenario(server: TestServer) {
  const position = { lat: 45, lng: -170 + 2 * scenarioCount++ };
  const viewer = await rows.createUser(server);
  const bystander = await rows.createUser(server);
  const author = await rows.createUser(server, {
    displayName: createMarker(),
    bio: createMarker(),
    homeLat: position.lat - 0.012345,
    homeLng: position.lng - 0.012345,
  });
  author.avatarPhotoId = await uploadPhoto(author);
  await rows.updateRow(server, 'users', author.id, { avatarPhotoId: author.avatarPhotoId });

  const content = await createAuthorContent(server, author, position);
  const bystanderContent = await createBystanderContent(server, bystander, position, content.route);
  const scenario = {
    ...{ server, position, viewer, author, bystander },
    ...content,
    ...bystanderContent,
    review: await rows.createReview(server, author, bystanderContent.bystanderRoute, {
      text: createMarker(),
      photoIds: [await uploadPhoto(author)],
    }),
    comment: await rows.createComment(server, author, bystanderContent.bystanderPost, {
      text: createMarker(),
    }),
    viewerEvent: await createEventAt(server, viewer, position),
  };
  await linkUsers(server, scenario);
  return scenario;
}
