import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { postImportHooks } from './postImportHooks.js';
import { insertBackdrop, insertClippedFeatures, selectCoverage } from './regionGeometry.js';
import { stageFeatures, type FeatureSource } from './stageFeatures.js';
import type { Bounds } from './tileGrid.js';

export interface RegionImport {
  /** An earlier import with this name is replaced. */
  name: string;
  /** The date of the OpenStreetMap extract, as YYYY-MM-DD. */
  dataDate: string;
  features: FeatureSource;
  /** The area that the extract maps completely. By default it is derived from the features. */
  bounds?: Bounds;
  onProgress?(message: string): void;
}

/** Imports in one transaction, so readers see the previous data until it succeeds. Returns the id. */
export function importRegion(database: Database, region: RegionImport): Promise<number> {
  const { name, dataDate, features, bounds, onProgress } = region;
  return database.transaction().execute(async transaction => {
    await stageFeatures(transaction, features, count => onProgress?.(`Read ${count} features`));

    onProgress?.('Computing coverage');
    await transaction.deleteFrom('mapRegions').where('name', '=', name).execute();
    const { id } = await transaction
      .insertInto('mapRegions')
      .values({ name, dataDate, coverage: sql`${selectCoverage(bounds)}` })
      .returning('id')
      .executeTakeFirstOrThrow();

    onProgress?.('Storing features');
    if ((await insertClippedFeatures(transaction, id)) === 0) {
      throw new Error(`Region "${name}" has no map features within its bounds`);
    }
    await insertBackdrop(transaction, id);
    await sql`ANALYZE map_features`.execute(transaction);

    for (const runHook of postImportHooks) {
      onProgress?.(`Running ${runHook.name}`);
      await runHook(transaction, id);
    }
    return id;
  });
}
