import { randomUUID } from 'node:crypto';
import type { Page, Schemas } from '../../src/api/types';
import type { InMemoryAccounts } from './accounts';
import { requireFound, type Handlers } from './handlerTypes';

type Profile = Schemas['Profile'];
type Post = Schemas['Post'];
type Comment = Schemas['Comment'];

export interface InMemoryCommunity {
  addProfile(values?: Partial<Profile>): Profile;
  addPost(author: Schemas['UserSummary'], values?: Partial<Post>): Post;
  addComment(author: Schemas['UserSummary'], post: Post, values?: Partial<Comment>): Comment;
  posts: Map<string, Post>;
  blockedIds: Set<string>;
  handlers: Handlers;
}

/** Newest first. */
function toPage<Item>(rows: Map<string, Item>, isIncluded: (item: Item) => boolean): Page<Item> {
  return { items: [...rows.values()].filter(isIncluded).reverse(), nextCursor: null };
}

function storeRow<Row extends { id: string }>(rows: Map<string, Row>, row: Row): Row {
  rows.set(row.id, row);
  return row;
}

function updateRow<Row>(rows: Map<string, Row>, id: string | undefined, change: Partial<Row>) {
  rows.set(`${id}`, { ...requireFound(rows.get(`${id}`)), ...change });
  return undefined;
}

export function createInMemoryCommunity(accounts: InMemoryAccounts): InMemoryCommunity {
  const profiles = new Map<string, Profile>();
  const posts = new Map<string, Post>();
  const comments = new Map<string, Comment>();
  const blockedIds = new Set<string>();

  const addProfile: InMemoryCommunity['addProfile'] = values =>
    storeRow(profiles, {
      id: randomUUID(),
      displayName: 'Priya',
      avatarUrl: null,
      bio: '',
      isFollowed: false,
      isFollower: false,
      followerCount: 0,
      followingCount: 0,
      ...values,
    });

  const addPost: InMemoryCommunity['addPost'] = (author, values) =>
    storeRow(posts, {
      id: randomUUID(),
      authorId: author.id,
      author,
      walkId: null,
      walk: null,
      route: null,
      caption: 'Fed the ducks',
      photoUrls: [],
      areaName: null,
      lat: null,
      lng: null,
      likeCount: 0,
      commentCount: 0,
      isLiked: false,
      createdAt: new Date().toISOString(),
      ...values,
    });

  const addComment: InMemoryCommunity['addComment'] = (author, post, values) =>
    storeRow(comments, {
      id: randomUUID(),
      postId: post.id,
      authorId: author.id,
      author,
      text: 'Lovely',
      createdAt: new Date().toISOString(),
      ...values,
    });

  const { id, displayName } = accounts.user;
  const ownProfile = addProfile({ id, displayName });

  const handlers: Handlers = {
    'GET /feed': () => toPage(posts, post => !blockedIds.has(post.authorId)),
    'POST /posts': ({ body }) => addPost(ownProfile, { id: body.id, caption: body.caption }),
    'GET /posts/{id}': ({ path }) => requireFound(posts.get(`${path.id}`)),
    'DELETE /posts/{id}': ({ path }) => void posts.delete(`${path.id}`),
    'PUT /posts/{id}/like': ({ path }) => updateRow(posts, path.id, { isLiked: true }),
    'DELETE /posts/{id}/like': ({ path }) => updateRow(posts, path.id, { isLiked: false }),
    'GET /posts/{id}/comments': ({ path }) => toPage(comments, ({ postId }) => postId === path.id),
    'POST /posts/{id}/comments': ({ path, body }) =>
      addComment(ownProfile, requireFound(posts.get(`${path.id}`)), body),
    'DELETE /comments/{id}': ({ path }) => void comments.delete(`${path.id}`),

    'GET /users': ({ query }) =>
      toPage(profiles, profile => profile.displayName.includes(`${query.get('q')}`)),
    'GET /users/{id}': ({ path }) => requireFound(profiles.get(`${path.id}`)),
    'GET /users/{id}/posts': ({ path }) => toPage(posts, post => post.authorId === path.id),
    'GET /users/{id}/followers': () => toPage(profiles, profile => profile.isFollower),
    'GET /users/{id}/following': () => toPage(profiles, profile => profile.isFollowed),
    'POST /follows': ({ body }) => updateRow(profiles, body.followeeId, { isFollowed: true }),
    'DELETE /follows/{id}': ({ path }) => updateRow(profiles, path.id, { isFollowed: false }),

    'POST /reports': () => undefined,
    'POST /blocks': ({ body }) => void blockedIds.add(body.blockedId),
    'DELETE /blocks/{id}': ({ path }) => void blockedIds.delete(`${path.id}`),
    'GET /blocks': () => ({
      items: toPage(profiles, profile => blockedIds.has(profile.id)).items.map(profile => ({
        ...profile,
        blockedAt: new Date().toISOString(),
      })),
      nextCursor: null,
    }),
  };
  return { addProfile, addPost, addComment, posts, blockedIds, handlers };
}
