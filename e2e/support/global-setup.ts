import { createDatabaseName, createSeededDatabase, dropDatabase } from './databases';

/** Seeds one template database for the run, and returns the teardown that drops it. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const name = createDatabaseName();
  process.env.TEMPLATE_DATABASE_NAME = name;

  try {
    await createSeededDatabase(name);
  } catch (error) {
    await dropDatabase(name);
    throw error;
  }
  return () => dropDatabase(name);
}
