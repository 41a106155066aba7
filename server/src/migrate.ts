import { readDatabaseUrl } from './config.ts';
import { migrateDatabase } from './db/migrations.ts';

await migrateDatabase(readDatabaseUrl(process.env));
console.log('The database is up to date.');
