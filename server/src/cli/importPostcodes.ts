import { readdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import dotenv from 'dotenv';
import { parseDatabaseUrl } from '../config.js';
import { withDatabase } from '../database/connection.js';
import { migrateDatabase } from '../database/migrate.js';
import { importPostcodes } from '../gazetteer/importPostcodes.js';

dotenv.config({ quiet: true });

try {
  const [directoryArgument, ...otherArguments] = process.argv.slice(2);
  if (!directoryArgument || otherArguments.length > 0) {
    throw new Error('Usage: npm run postcodes:import -- DIRECTORY (Data/CSV of Code-Point Open)');
  }
  // npm runs a script in the package's directory, and records the caller's in INIT_CWD.
  const directory = resolve(process.env.INIT_CWD ?? '', directoryArgument);
  const fileNames = (await readdir(directory)).filter(name => name.endsWith('.csv'));
  if (fileNames.length === 0) throw new Error(`${directory} contains no .csv files`);

  const databaseUrl = parseDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  const { importedCount, unlocatedCount } = await withDatabase(databaseUrl, database =>
    importPostcodes(
      database,
      fileNames.map(name => join(directory, name)),
      progress => console.log(`Read ${progress.importedCount} postcodes`),
    ),
  );
  console.log(`Imported ${importedCount} postcodes; ${unlocatedCount} have no coordinates`);
} catch (error) {
  console.error(`Nothing was imported. ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
