import {migrateDatabase} from './postgres/migration_runner.js';
import {databaseSettingsSchema, readSettings} from './settings.js';

const {DATABASE_URL} = readSettings(databaseSettingsSchema, process.env);
const migrationNames = await migrateDatabase(DATABASE_URL);
console.log(`Applied migrations: ${migrationNames.join(', ') || 'none'}`);
