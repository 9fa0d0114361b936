import { createBlock, hideRow, updateRow } from '../support/factories.js';

/** For each kind of the author's content, the values that reveal it in a response. */
function listMarkers({ author, walk, route, review, post, comment, event }) {
  return {
    user: [author.id, author.displayName, author.bio, author.avatarPhotoId],
    walk: [walk.id, walk.title],
    route: [route.id, route.name],
    routePhoto: route.photoIds,
    review: [review.id, review.text],
    reviewPhoto: review.photoIds,
    post: [post.id, post.caption, ...post.photoIds],
    comment: [comment.id, comment.text],
    event: [event.id, event.title],
    privateData: [author.email, author.homeLat, walk.note, walk.polyline, ...walk.photoIds],
  };
}

export function listRevealedKinds(scenario, { text = '' }): string[] {
  const containsMarker = marker => text.includes(JSON.stringify(String(marker)).slice(1, -1));
  return Object.entries(listMarkers(scenario))
    .filter(([, markers]) => markers.some(containsMarker))
    .map(([kind]) => kind);
}

const personalKinds = ['user', 'walk', 'post', 'comment', 'event', 'routePhoto', 'reviewPhoto'];
const allKinds = [...personalKinds, 'route', 'review'];

const hide = (table, key) => scenario => hideRow(scenario.server, table, scenario[key].id);
const deleteAsAuthor = getPath => scenario =>
  scenario.author.api.delete(getPath(scenario)).expect(204);

/** `[description, kinds that the viewer may no longer see, action]` */
export const restrictions = [
  // The row alone, which leaves follows and attendance in place: reads must not rely on their removal.
  [
    'the viewer blocks the author',
    allKinds,
    ({ server, viewer, author }) => createBlock(server, viewer, author),
  ],
  [
    'the author blocks the viewer',
    allKinds,
    ({ server, viewer, author }) => createBlock(server, author, viewer),
  ],

  ['the author is hidden', allKinds, hide('users', 'author')],
  ['the route is hidden', ['route', 'routePhoto'], hide('routes', 'route')],
  ['the review is hidden', ['review', 'reviewPhoto'], hide('reviews', 'review')],
  ['the post is hidden', ['post', 'walk'], hide('posts', 'post')],
  ['the comment is hidden', ['comment'], hide('comments', 'comment')],
  ['the event is hidden', ['event'], hide('events', 'event')],

  [
    'the walk is private',
    ['walk'],
    ({ server, walk }) => updateRow(server, 'walks', walk.id, { visibility: 'private' }),
  ],

  // Routes and reviews remain, as "Former member".
  ['the account is deleted', personalKinds, deleteAsAuthor(() => '/me')],
  [
    'the account is purged',
    personalKinds,
    ({ server, author }) => author.api.delete('/me').expect(204).then(server.runJobs),
  ],
  ['the walk is deleted', ['walk'], deleteAsAuthor(({ walk }) => `/walks/${walk.id}`)],
  [
    'the route is deleted',
    ['route', 'routePhoto'],
    deleteAsAuthor(({ route }) => `/routes/${route.id}`),
  ],
  [
    'the review is deleted',
    ['review', 'reviewPhoto'],
    deleteAsAuthor(({ review }) => `/routes/${review.routeId}/reviews/mine`),
  ],
  ['the post is deleted', ['post', 'walk'], deleteAsAuthor(({ post }) => `/posts/${post.id}`)],
  [
    'the comment is deleted',
    ['comment'],
    deleteAsAuthor(({ comment }) => `/comments/${comment.id}`),
  ],
];
