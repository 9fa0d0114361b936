import { createWalk } from '../support/factories.js';

const withBody = getFields => async scenario => ({ body: await getFields(scenario) });
const withIdOf = key => withBody(scenario => ({ id: scenario[key].id }));
const withAuthorPhoto = withBody(({ post }) => ({ photoIds: post.photoIds }));

/** Gives the intruder a walk of their own, so that only the other fields are someone else's. */
const withOwnSourceWalk = getFields =>
  withBody(async scenario => ({
    sourceWalkId: (await createWalk(scenario.server, scenario.intruder)).id,
    ...getFields(scenario),
  }));

/** Takes no ID of anything that another user owns. */
const OWN_DATA = [];
/** Succeeds, but addresses only the sender's own rows, of which the intruder has none. */
const NO_EFFECT = [{ status: 204 }];

/**
 * Each write operation's attempts by an `intruder` who owns nothing. An attempt is the operation's
 * example request, with the body fields from `input`, and must give `status` and change no row.
 */
export const nonOwnerCases = {
  signUp: [{ status: 409, input: withBody(({ author }) => ({ email: author.email })) }],
  logIn: [{ status: 401, input: withBody(({ author }) => ({ email: author.email })) }],
  verifySignInCode: [{ status: 400, input: withBody(({ author }) => ({ email: author.email })) }],
  requestSignInCode: OWN_DATA,
  refreshSession: OWN_DATA,
  logOut: OWN_DATA,
  setPassword: OWN_DATA,
  requestVerificationCode: OWN_DATA,
  verifyEmail: OWN_DATA,
  deleteCurrentUser: OWN_DATA,
  updateCurrentUser: [{ status: 400 }],
  uploadPhoto: [{ status: 409, input: withBody(({ author }) => ({ id: author.avatarPhotoId })) }],

  createWalk: [
    { status: 409, input: withIdOf('walk') },
    { status: 400, input: withAuthorPhoto },
  ],
  updateWalk: [{ status: 404 }],
  deleteWalk: [{ status: 404 }],

  previewRoute: OWN_DATA,
  publishRoute: [
    { status: 404 },
    { status: 409, input: withOwnSourceWalk(({ route }) => ({ id: route.id })) },
    { status: 400, input: withOwnSourceWalk(({ post }) => ({ photoIds: post.photoIds })) },
  ],
  updateRoute: [{ status: 403 }],
  deleteRoute: [{ status: 403 }],
  saveReview: [{ status: 400, input: withAuthorPhoto }],
  deleteReview: NO_EFFECT,
  addFavourite: OWN_DATA,
  removeFavourite: NO_EFFECT,

  createPost: [
    { status: 404 },
    { status: 409, input: withIdOf('post') },
    { status: 400, input: withBody(({ post }) => ({ walkId: null, photoIds: post.photoIds })) },
  ],
  deletePost: [{ status: 403 }],
  likePost: OWN_DATA,
  unlikePost: NO_EFFECT,
  createComment: [{ status: 409, input: withIdOf('comment') }],
  deleteComment: [{ status: 403 }],
  createFollow: OWN_DATA,
  deleteFollow: NO_EFFECT,
  createBlock: OWN_DATA,
  deleteBlock: NO_EFFECT,
  createReport: OWN_DATA,

  createEvent: [{ status: 409, input: withIdOf('event') }],
  updateEvent: [{ status: 403 }],
  cancelEvent: [{ status: 403 }],
  joinEvent: OWN_DATA,
  leaveEvent: [{ status: 200 }],
  removeAttendee: [{ status: 403 }],
  acknowledgeNotifications: NO_EFFECT,
  updateNotificationPreferences: OWN_DATA,
  registerDevice: OWN_DATA,
};

/** Writes that anyone may make about content, but only while they may see that `target`. */
export const interactionCases = [
  { operationId: 'createFollow', target: 'user', status: 404 },
  { operationId: 'saveReview', target: 'route', status: 404 },
  { operationId: 'addFavourite', target: 'route', status: 404 },
  { operationId: 'likePost', target: 'post', status: 404 },
  { operationId: 'createComment', target: 'post', status: 404 },
  { operationId: 'joinEvent', target: 'event', status: 404 },
  {
    operationId: 'createPost',
    target: 'route',
    status: 404,
    input: withBody(({ route }) => ({ walkId: null, routeId: route.id })),
  },
  {
    operationId: 'createEvent',
    target: 'route',
    status: 400,
    input: withBody(({ route }) => ({ routeId: route.id })),
  },
];
