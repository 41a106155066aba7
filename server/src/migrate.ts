import { ConfigError, readDatabaseUrl } from './config.ts';
import { migrateDatabase } from './db/migrations.ts';

try {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
