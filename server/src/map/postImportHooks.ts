import type { Database } from '../database/connection.js';
import { indexRegionNames } from '../gazetteer/indexRegionNames.js';

export type PostImportHook = (transaction: Database, regionId: number) => Promise<void>;

/** Derive data from a region's map_features. They run in order, in the import's transaction. */
export const postImportHooks: PostImportHook[] = [indexRegionNames];
