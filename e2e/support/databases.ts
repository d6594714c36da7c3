import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

const BASE_DATABASE_URL =
  process.env.DATABASE_URL || 'postgresql://postgres@127.0.0.1:5432/pindesk';

/** The server's time when the sample data is seeded and when each test starts: a Monday. */
export const START_TIME = '2027-01-11T08:30:00Z';

export function createDatabaseName(): string {
  return `${new URL(BASE_DATABASE_URL).pathname.slice(1)}_e2e_${randomBytes(6).toString('hex')}`;
}

export function buildDatabaseUrl(name: string): string {
  return Object.assign(new URL(BASE_DATABASE_URL), { pathname: name }).href;
}

async function runPythonModule(...moduleArguments: string[]): Promise<void> {
  await promisify(execFile)('scripts/python.sh', ['-m', ...moduleArguments]);
}

function executeSql(...statements: string[]): Promise<void> {
  return runPythonModule('dev.e2e.execute_sql', buildDatabaseUrl('postgres'), ...statements);
}

function buildDropStatement(name: string): string {
  return `DROP DATABASE IF EXISTS "${name}" WITH (FORCE)`;
}

export function createSeededDatabase(name: string): Promise<void> {
  return runPythonModule('dev.e2e.create_template', buildDatabaseUrl(name), START_TIME);
}

/** Replaces the database `name` with a copy of the template that the global setup seeded. */
export function restoreDatabase(name: string): Promise<void> {
  return executeSql(
    buildDropStatement(name),
    `CREATE DATABASE "${name}" TEMPLATE "${process.env.TEMPLATE_DATABASE_NAME}"`,
  );
}

export function dropDatabase(name: string): Promise<void> {
  return executeSql(buildDropStatement(name));
}
