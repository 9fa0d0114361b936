import dotenv from 'dotenv';
import { parseDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrate.js';
import { exitWithMessage } from '../shutdown.js';

dotenv.config({ quiet: true });
const migrationNames = await migrateDatabase(parseDatabaseUrl(process.env)).catch(exitWithMessage);
console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
