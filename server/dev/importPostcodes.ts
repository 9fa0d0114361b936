/** Runs postcodes:import from source, on the development database unless DATABASE_URL names another. */
import { prepareDatabase } from './databases.js';
import { loadDevelopmentConfig } from './environment.js';

process.env.DATABASE_URL = loadDevelopmentConfig().databaseUrl;
await prepareDatabase(process.env.DATABASE_URL);
await import('../src/cli/importPostcodes.js');
