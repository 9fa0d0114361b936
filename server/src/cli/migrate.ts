import dotenv from 'dotenv';
import { parseDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';

dotenv.config({ quiet: true });
const migrationNames = await migrateDatabase(parseDatabaseUrl(process.env));
console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
