import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../src/dependencies.js';
import { publishPost } from '../../src/resources/posts/service.js';
import { sampleRoutes } from './sampleRoutes.js';
import { storeSeedPhoto } from './seedPhotos.js';
import { seedUsers } from './users.js';

type SeedUser = (typeof seedUsers)[keyof typeof seedUsers];

interface SamplePost {
  author: SeedUser;
  hoursAgo: number;
  caption: string;
  /** The author's own route is posted as the walk that it came from. */
  routeName?: string;
  photoIndexes: number[];
  likers: SeedUser[];
  comments: [SeedUser, string][];
}

const HOUR_MS = 60 * 60 * 1000;
const COMMENT_INTERVAL_MS = 17 * 60 * 1000;
const SAMPLE_POSITION = { lat: 60.172, lng: 24.944 };

const { maya, tom, priya, aino, sam, hannah } = seedUsers;

const followeesByUser: [SeedUser, SeedUser[]][] = [
  [maya, [priya, tom, aino]],
  [tom, [maya, priya, sam]],
  [priya, [maya, aino, hannah, tom]],
  [aino, [priya, hannah]],
  [sam, [maya, priya]],
  [hannah, [maya, priya, aino]],
];

const samplePosts: SamplePost[] = [
  {
    author: priya,
    hoursAgo: 2,
    caption: 'Asleep before the glasshouses. Smooth the whole way round.',
    routeName: 'Botanic Garden wander',
    photoIndexes: [0, 2],
    likers: [maya, tom, aino, sam],
    comments: [
      [tom, 'Would a double buggy fit through the gate?'],
      [priya, 'Easily! It’s the wide one by the café.'],
      [aino, 'Our favourite on a frosty morning.'],
    ],
  },
  {
    author: tom,
    hoursAgo: 7,
    caption: 'Both twins napped at the same time. I walked an extra lap just in case.',
    routeName: 'Siltasaari waterside',
    photoIndexes: [],
    likers: [priya, sam],
    comments: [[maya, 'Never stop walking. That’s the rule.']],
  },
  {
    author: hannah,
    hoursAgo: 11,
    caption: 'Four small walkers, one dandelion, twenty minutes.',
    photoIndexes: [2],
    likers: [aino, priya, maya],
    comments: [],
  },
  {
    author: aino,
    hoursAgo: 27,
    caption: 'A weekend out of town. He walked the first 200 metres and supervised the rest.',
    photoIndexes: [1, 0, 3, 2],
    likers: [hannah, priya],
    comments: [[hannah, 'What a view!']],
  },
  {
    author: sam,
    hoursAgo: 50,
    caption: 'Can confirm: not a single step, and a bench whenever you need one.',
    routeName: 'Kaisaniemi Park loop',
    photoIndexes: [],
    likers: [aino],
    comments: [],
  },
  {
    author: maya,
    hoursAgo: 75,
    caption: 'Ada waved at every tram. Cinnamon bun at the far end.',
    routeName: 'Esplanade stroll',
    photoIndexes: [3],
    likers: [tom, priya, sam, hannah],
    comments: [[priya, 'Count us in next time.']],
  },
];

function getAttachment({ author, routeName }: SamplePost) {
  const route = sampleRoutes.find(({ name }) => name === routeName);
  return route?.owner === author ? { walkId: route.walkId } : { routeId: route?.id };
}

async function insertSamplePost(dependencies: Dependencies, post: SamplePost, id: string) {
  const { database } = dependencies;
  const { author, caption } = post;
  const createdAtMs = Date.now() - post.hoursAgo * HOUR_MS;
  const photoIds = await Promise.all(
    post.photoIndexes.map(photoIndex => storeSeedPhoto(dependencies, author.id, photoIndex)),
  );
  const location = { ...getAttachment(post), ...SAMPLE_POSITION };
  await database.deleteFrom('posts').where('id', '=', id).execute();
  await publishPost(database, author.id, { id, caption, photoIds, ...location });
  await database
    .updateTable('posts')
    .set({ createdAt: new Date(createdAtMs) })
    .where('id', '=', id)
    .execute();
  await database
    .insertInto('likes')
    .values(post.likers.map(user => ({ postId: id, userId: user.id })))
    .execute();
  for (const [index, [user, text]] of post.comments.entries()) {
    const createdAt = new Date(createdAtMs + (index + 1) * COMMENT_INTERVAL_MS);
    await database
      .insertInto('comments')
      .values({ id: randomUUID(), postId: id, authorId: user.id, text, createdAt })
      .execute();
  }
}

export async function insertSampleCommunity(dependencies: Dependencies): Promise<void> {
  const follows = followeesByUser.flatMap(([follower, followees]) =>
    followees.map(followee => ({ followerId: follower.id, followeeId: followee.id })),
  );
  await dependencies.database
    .insertInto('follows')
    .values(follows)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  for (const [index, post] of samplePosts.entries()) {
    const id = `c0000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
    await insertSamplePost(dependencies, post, id);
  }
}
