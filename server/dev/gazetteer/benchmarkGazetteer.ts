/**
 * Times searches on a gazetteer of national size, made by copying the names of the given regions
 * across a grid. Usage: npm run bench:gazetteer -- REGION.geojsonseq…
 */
import { sql } from 'kysely';
import { findNearestLocality } from '../../src/gazetteer/findNearestLocality.js';
import { searchPlaces } from '../../src/gazetteer/searchPlaces.js';
import { measureDurations, withImportedRegions } from '../regionBenchmark.js';

const COPY_COUNT = 400;
const ADDRESS_COPY_COUNT = 40;
const NEAR = { lat: 51.58, lng: -3 };
const QUERIES = [
  'newport',
  'chu',
  'high street',
  'chruch road',
  '100 stow hill',
  'high st oakham',
  'no such place anywhere',
];

await withImportedRegions(process.argv.slice(2), async database => {
  await sql`
    INSERT INTO gazetteer_entries (region_id, search_key, kind, name, context, population, lat, lng)
    SELECT region_id, search_key, kind, name, context, population,
      lat + (copy / 20) * 0.3, lng + (copy % 20) * 0.2
    FROM gazetteer_entries, generate_series(1, ${COPY_COUNT}::int) AS copy
    WHERE kind <> 'address' OR copy <= ${ADDRESS_COPY_COUNT}
  `.execute(database);
  await sql`VACUUM ANALYZE gazetteer_entries`.execute(database);
  console.log((await sql`SELECT count(*) FROM gazetteer_entries`.execute(database)).rows[0]);

  for (const query of QUERIES) {
    const inputs = Array<string>(21).fill(query);
    console.log(query, await measureDurations(inputs, text => searchPlaces(database, text, NEAR)));
  }
  const points = Array<typeof NEAR>(21).fill(NEAR);
  console.log('reverse', await measureDurations(points, at => findNearestLocality(database, at)));
});
