import { fileURLToPath } from 'node:url';
import type { Database } from '../src/database/connection.js';
import { importRegion } from '../src/map/importRegion.js';
import { readOsmFeatures } from '../src/map/readOsmFeatures.js';
import type { Bounds } from '../src/map/tileGrid.js';

export const SAMPLE_REGION_NAME = 'sample';
export const SAMPLE_REGION_BOUNDS: Bounds = [24.9352, 60.1642, 24.9534, 60.1791];
export const SAMPLE_REGION_FILE_PATH = fileURLToPath(
  new URL('data/helsinki-centre.geojsonseq.gz', import.meta.url),
);

/** Imports central Helsinki (© OpenStreetMap contributors, ODbL) and returns the region's id. */
export function importSampleRegion(database: Database): Promise<number> {
  return importRegion(database, {
    name: SAMPLE_REGION_NAME,
    dataDate: '2019-04-21',
    bounds: SAMPLE_REGION_BOUNDS,
    features: readOsmFeatures(SAMPLE_REGION_FILE_PATH),
  });
}
