/** Times the event reads on 20,000 events with 200,000 attendees. Usage: npm run bench:events */
import { sql } from 'kysely';
import type { Database } from '../src/database/connection.js';
import type { Coordinate } from '../src/geometry/track.js';
import type { ViewerContext } from '../src/http/defineOperation.js';
import { getEvent, listNearbyEvents, listOwnEvents } from '../src/resources/events/queries.js';
import { loadDevelopmentConfig } from './environment.js';
import { measureDurations, withImportedRegions } from './regionBenchmark.js';

const RUN_COUNT = 101;
const FIRST_PAGE = { limit: 20 };

/** A quarter of the events are in London, and the rest are spread over Great Britain. */
async function insertRows(database: Database): Promise<void> {
  await sql`
    INSERT INTO users (id, email, display_name)
    SELECT md5(index::text)::uuid, index || '@example.org', 'Parent ' || index
    FROM generate_series(0, 9999) AS index;

    INSERT INTO events (id, host_id, title, starts_at, duration_min, meet_lat, meet_lng, meet_label)
    SELECT md5('event' || index)::uuid, md5((index % 10000)::text)::uuid, 'Walk ' || index,
      now() + random() * interval '90 days', 60,
      CASE WHEN index % 4 = 0 THEN 51.3 + random() * 0.4 ELSE 50 + random() * 8 END,
      CASE WHEN index % 4 = 0 THEN -0.4 + random() * 0.6 ELSE -6 + random() * 7 END,
      'Park gate'
    FROM generate_series(1, 20000) AS index;
    ANALYZE users, events;

    INSERT INTO attendance (event_id, user_id)
    SELECT md5('event' || index)::uuid, md5(((index + slot * 37) % 10000)::text)::uuid
    FROM generate_series(1, 20000) AS index, generate_series(1, 10) AS slot
  `.execute(database);
  await sql`VACUUM ANALYZE events, attendance`.execute(database);
}

await withImportedRegions([], async database => {
  await insertRows(database);
  const { eventId, userId } = await database
    .selectFrom('attendance')
    .select(['eventId', 'userId'])
    .limit(1)
    .executeTakeFirstOrThrow();
  // These queries use no other dependency.
  const config = loadDevelopmentConfig();
  const context = { config, database, viewerId: userId, signPhotoUrl: id => id } as ViewerContext;
  const listNearby = (origin: Coordinate) =>
    listNearbyEvents(context, { ...origin, ...FIRST_PAGE, radiusKm: 25 });

  const tasks: Record<string, () => Promise<unknown>> = {
    'Nearby, London': () => listNearby({ lat: 51.5, lng: -0.1 }),
    'Nearby, rural': () => listNearby({ lat: 52.5, lng: -3.3 }),
    'Nearby, no events': () => listNearby({ lat: 58, lng: -12 }),
    'My events': () => listOwnEvents(context, FIRST_PAGE),
    'One event': () => getEvent(context, eventId),
  };
  for (const [name, task] of Object.entries(tasks)) {
    console.log(name, await measureDurations(Array<null>(RUN_COUNT).fill(null), task));
  }
});
