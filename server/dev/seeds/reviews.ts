import type { Dependencies } from '../../src/dependencies.js';
import type { ReviewTag } from '../../src/resources/reviews/schemas.js';
import { sampleRoutes, type SampleRoute } from './sampleRoutes.js';
import { storeSeedPhoto } from './seedPhotos.js';
import { seedUsers } from './users.js';

const HOUR_MS = 60 * 60 * 1000;
const REVIEW_COUNTS = [4, 4, 3, 4, 2, 3, 2, 3, 4, 2, 1, 0, 2, 1];

/** A review is used only on a route whose map data supports all of its tags. */
const REVIEWS: [rating: number, tags: ReviewTag[], text: string][] = [
  [5, ['buggy-friendly', 'step-free'], 'Never had to lift the buggy once. Asleep by halfway.'],
  [
    5,
    ['playground nearby', 'benches'],
    'Swings for the big one, a bench for feeding the small one.',
  ],
  [4, ['buggy-friendly', 'café'], 'Easy pushing, and you pass a café just when you need it.'],
  [4, ['toilets', 'dog-friendly'], 'Toilets on the way, which matters now we’re potty training.'],
  [5, ['buggy-friendly', 'benches'], 'Wide enough for our double buggy, with places to sit.'],
  [3, ['muddy when wet'], 'Lovely when it’s dry. The gravel gets puddly after rain.'],
  [5, ['step-free', 'café', 'benches'], 'Our Friday morning regular. Coffee first, then a lap.'],
  [4, ['dog-friendly'], 'Busier at lunchtime, so we go early. Plenty for a toddler to point at.'],
  [5, ['buggy-friendly', 'playground nearby'], 'Allow an extra half hour for the playground.'],
  [4, ['benches'], 'A good leg-stretch, with somewhere to stop for snacks.'],
];

async function getTagSupport({ database }: Dependencies, routeId: string) {
  const { buggyFriendly, stepFree, surface, mappedFacilities } = await database
    .selectFrom('routes')
    .select(['buggyFriendly', 'stepFree', 'surface', 'mappedFacilities'])
    .where('id', '=', routeId)
    .executeTakeFirstOrThrow();
  return {
    'buggy-friendly': buggyFriendly,
    'step-free': stepFree,
    'playground nearby': mappedFacilities.includes('playground'),
    benches: mappedFacilities.includes('bench'),
    toilets: mappedFacilities.includes('toilets'),
    café: mappedFacilities.includes('cafe'),
    'muddy when wet': surface !== 'paved',
    'dog-friendly': true,
  } satisfies Record<ReviewTag, boolean>;
}

function rotateItems<Item>(items: Item[], offset: number): Item[] {
  const index = offset % items.length;
  return [...items.slice(index), ...items.slice(0, index)];
}

async function insertRouteReviews(dependencies: Dependencies, route: SampleRoute, index: number) {
  const isSupported = await getTagSupport(dependencies, route.id);
  const reviews = rotateItems(REVIEWS, index * 3).filter(([, tags]) =>
    tags.every(tag => isSupported[tag]),
  );
  // Maya has written none, so that the test login can try Write review on any route.
  const authors = rotateItems(Object.values(seedUsers), index)
    .filter(user => user !== route.owner && user !== seedUsers.maya)
    .slice(0, REVIEW_COUNTS[index]);

  for (const [reviewIndex, author] of authors.entries()) {
    const review = reviews[reviewIndex];
    if (!review) break;
    const [rating, tags, text] = review;
    const photoIds =
      reviewIndex < 2 ? [await storeSeedPhoto(dependencies, author.id, 2 + reviewIndex)] : [];
    const createdAt = new Date(Date.now() - (5 + index * 4 + reviewIndex * 75) * HOUR_MS);
    await dependencies.database
      .insertInto('reviews')
      .values({ routeId: route.id, authorId: author.id, rating, tags, text, photoIds, createdAt })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function insertSampleReviews(dependencies: Dependencies): Promise<void> {
  for (const [index, route] of sampleRoutes.entries()) {
    await insertRouteReviews(dependencies, route, index);
  }
}
