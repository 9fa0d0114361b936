/** Rebuilds the app's src/assets/map from an imported region: tiles:bundle [--region NAME]. */
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { serverDirectory } from '../../src/config.js';
import { withDatabase, type Database } from '../../src/database/connection.js';
import { DETAIL_ZOOM_RANGE, type Bounds } from '../../src/map/tileGrid.js';
import { loadDevelopmentConfig } from '../environment.js';
import { SAMPLE_REGION_NAME } from '../sampleRegion.js';
import { writeGlyphs } from './writeGlyphs.js';
import { OVERVIEW_ZOOM_RANGE, writeOverview } from './writeOverview.js';
import { writeRegion } from './writeRegion.js';
import { writeSprites } from './writeSprites.js';

const ASSET_DIRECTORY = path.join(serverDirectory, '../src/assets/map');
const UK_BOUNDS: Bounds = [-11, 49.8, 2, 60.9];
/** A region outside the UK gets this much overview around it. */
const SURROUNDINGS_DEGREES = 0.25;

async function writeBundle(database: Database, directory: string, regionName: string) {
  const regionBounds = await writeRegion(database, path.join(directory, 'region'), regionName);
  const [west, south, east, north] = regionBounds;
  const margin = SURROUNDINGS_DEGREES;
  const surroundings: Bounds = [west - margin, south - margin, east + margin, north + margin];
  await writeOverview(database, path.join(directory, 'overview'), [UK_BOUNDS, surroundings]);
  await writeGlyphs(path.join(directory, 'glyphs'));
  await writeSprites(path.join(directory, 'sprites'));
  const manifest = {
    overview: OVERVIEW_ZOOM_RANGE,
    region: { ...DETAIL_ZOOM_RANGE, bounds: regionBounds },
  };
  await writeFile(path.join(directory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

// The previous bundle is replaced only by a complete one.
const buildDirectory = await mkdtemp(path.join(tmpdir(), 'pramble-map-'));
try {
  const { values } = parseArgs({
    options: { region: { type: 'string', default: SAMPLE_REGION_NAME } },
  });
  await withDatabase(loadDevelopmentConfig().databaseUrl, database =>
    writeBundle(database, buildDirectory, values.region),
  );
  await rm(ASSET_DIRECTORY, { recursive: true, force: true });
  await cp(buildDirectory, ASSET_DIRECTORY, { recursive: true });
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await rm(buildDirectory, { recursive: true });
}
