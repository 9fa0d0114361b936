import { resolve } from 'node:path';
import dotenv from 'dotenv';
import { refreshStaleAccessibility } from '../accessibility/reports.js';
import { parseDatabaseUrl } from '../config.js';
import { withDatabase } from '../database/connection.js';
import { migrateDatabase } from '../database/migrate.js';
import { importRegion } from '../map/importRegion.js';
import { parseImportArguments } from '../map/parseImportArguments.js';
import { readOsmFeatures } from '../map/readOsmFeatures.js';

dotenv.config({ quiet: true });

try {
  const { files, name, date, bounds } = parseImportArguments(process.argv.slice(2));
  // npm runs a script in the package's directory, and records the caller's in INIT_CWD.
  const features = readOsmFeatures(resolve(process.env.INIT_CWD ?? '', files[0]));
  const databaseUrl = parseDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  await withDatabase(databaseUrl, database =>
    importRegion(database, { name, dataDate: date, bounds, features, onProgress: console.log }),
  );
  console.log(`Imported region "${name}"`);
} catch (error) {
  console.error(`Nothing was imported. ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}

console.log('Checking routes against the new map data');
await withDatabase(parseDatabaseUrl(process.env), refreshStaleAccessibility);
