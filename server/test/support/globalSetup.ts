import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';

/** Migrates once per run; each test file copies this template. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  project.provide('templateDatabaseUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
