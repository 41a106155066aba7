import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/db/migrations.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
