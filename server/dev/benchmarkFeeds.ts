/** Times the community's reads on 1,000,000 posts by 100,000 users. Usage: npm run bench:feeds */
import { sql } from 'kysely';
import type { Database } from '../src/database/connection.js';
import type { ViewerContext } from '../src/http/defineOperation.js';
import {
  createAuthorSource,
  createFollowingSource,
  createNearbySource,
  listPosts,
} from '../src/resources/feed/queries.js';
import { getProfile, listFollows, searchPeople } from '../src/resources/users/queries.js';
import { measureDurations, withImportedRegions } from './regionBenchmark.js';

const RUN_COUNT = 51;
const LONDON = { lat: 51.5, lng: -0.1 };
const NORTH_ATLANTIC = { lat: 58, lng: -12 };
const FIRST_PAGE = { limit: 20 };

const getUserId = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** User 1 follows 2,000 people and is followed by 20,000; user 2 follows 30. */
async function insertRows(database: Database): Promise<void> {
  // A quarter of the posts are in London, and the rest are spread over Great Britain.
  await sql`
    CREATE FUNCTION get_user_id(index integer) RETURNS uuid LANGUAGE sql IMMUTABLE
    RETURN ('00000000-0000-4000-8000-' || lpad(index::text, 12, '0'))::uuid;

    INSERT INTO users (id, email, display_name)
    SELECT get_user_id(index), index || '@example.org',
      (ARRAY['Sam', 'Maya', 'Tom', 'Priya', 'Zoë'])[index % 5 + 1] || chr(97 + index % 23)
        || ' ' || left(md5(index::text), 6)
    FROM generate_series(1, 100000) AS index;

    INSERT INTO follows (follower_id, followee_id)
    SELECT get_user_id(1), get_user_id(index * 50) FROM generate_series(1, 2000) AS index
    UNION ALL SELECT get_user_id(2), get_user_id(index * 70) FROM generate_series(1, 30) AS index
    UNION ALL SELECT get_user_id(index), get_user_id(1) FROM generate_series(3, 20002) AS index;

    INSERT INTO posts (id, author_id, caption, lat, lng, created_at)
    SELECT gen_random_uuid(), get_user_id(1 + floor(random() * 100000)::integer), md5(index::text),
      CASE WHEN index % 4 = 0 THEN 51.3 + random() * 0.4 ELSE 50 + random() * 8 END,
      CASE WHEN index % 4 = 0 THEN -0.4 + random() * 0.6 ELSE -6 + random() * 7 END,
      now() - (1000000 - index) * interval '1 minute'
    FROM generate_series(1, 1000000) AS index
  `.execute(database);
  await sql`VACUUM ANALYZE users, follows, posts`.execute(database);
}

await withImportedRegions([], async database => {
  await insertRows(database);
  // These queries use no other dependency.
  const createContext = (viewerId: string) =>
    ({ database, viewerId, signPhotoUrl: photoId => photoId }) as ViewerContext;
  const viewer = createContext(getUserId(1));
  const typicalViewer = createContext(getUserId(2));
  const { viewerId } = viewer;
  const yearAgo = new Date(Date.now() - 365 * 24 * 60 * 60 * 1000);
  const oldPage = { ...FIRST_PAGE, cursor: [yearAgo, viewerId] satisfies [Date, string] };

  const tasks = {
    'Following, 30 people': () =>
      listPosts(typicalViewer, createFollowingSource(typicalViewer.viewerId), FIRST_PAGE),
    'Following, 2,000 people': () => listPosts(viewer, createFollowingSource(viewerId), FIRST_PAGE),
    'Following, a year back': () => listPosts(viewer, createFollowingSource(viewerId), oldPage),
    'Nearby, London': () => listPosts(viewer, createNearbySource(LONDON), FIRST_PAGE),
    'Nearby, a year back': () => listPosts(viewer, createNearbySource(LONDON), oldPage),
    'Nearby, no posts': () => listPosts(viewer, createNearbySource(NORTH_ATLANTIC), FIRST_PAGE),
    'A user’s posts': () => listPosts(viewer, createAuthorSource(viewerId), FIRST_PAGE),
    'Profile, 20,000 followers': () => getProfile(viewer, viewerId),
    'Follower list': () => listFollows(viewer, viewerId, 'followers', FIRST_PAGE),
    'Search "s"': () => searchPeople(viewer, { ...FIRST_PAGE, q: 's' }),
    'Search "maya"': () => searchPeople(viewer, { ...FIRST_PAGE, q: 'maya' }),
    'Search "mayab 1"': () => searchPeople(viewer, { ...FIRST_PAGE, q: 'mayab 1' }),
  };
  for (const [name, task] of Object.entries(tasks)) {
    console.log(name, await measureDurations(Array<null>(RUN_COUNT).fill(null), task));
  }
});
