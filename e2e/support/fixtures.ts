import { writeFile } from 'node:fs/promises';
import { test as base } from '@playwright/test';
import { TOKEN_KEY } from '../../dev/preview/stand-ins/stores';
import { admin, employee, type Credentials } from './accounts';
import { createApiClient, type ApiClient } from './api-requests';
import { START_TIME, createDatabaseName, dropDatabase, restoreDatabase } from './databases';
import { createPhoneControls, type PhoneControls } from './phone-controls';
import { createServerControls, type ServerControls } from './server-controls';
import { startServerProcess, type ServerProcess } from './server-process';

interface WorkerFixtures {
  databaseName: string;
  serverProcess: ServerProcess;
}

interface TestFixtures {
  server: ServerControls;
  createApi(account: Credentials): Promise<ApiClient>;
  adminApi: ApiClient;
  employeeApi: ApiClient;
  /** Opens the app as a fresh install, signed in as `account` if one is given. */
  openApp(account?: Credentials): Promise<void>;
  phone: PhoneControls;
}

async function createSession(serverUrl: string, { email, password }: Credentials): Promise<string> {
  const session = await createApiClient(serverUrl)('post', '/auth/login', {
    body: { email, password },
  });
  return session.token;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  databaseName: [createDatabaseName(), { scope: 'worker' }],
  serverProcess: [
    async ({ databaseName }, provide) => {
      await restoreDatabase(databaseName);
      const serverProcess = await startServerProcess(databaseName);
      try {
        await serverProcess.waitUntilHealthy();
        await provide(serverProcess);
      } finally {
        await serverProcess.stop();
        await dropDatabase(databaseName);
      }
    },
    { scope: 'worker' },
  ],

  async server({ databaseName, serverProcess }, provide, testInfo) {
    await restoreDatabase(databaseName);
    // The first request fails on a closed connection, which makes the server replace its pool.
    await serverProcess.waitUntilHealthy();
    const server = await createServerControls(serverProcess.url);
    await server.freezeClock(START_TIME);
    serverProcess.consumeLog();

    await provide(server);

    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), serverProcess.consumeLog());
    }
  },

  createApi: ({ server }, provide) =>
    provide(async account => createApiClient(server.url, await createSession(server.url, account))),
  adminApi: async ({ createApi }, provide) => provide(await createApi(admin)),
  employeeApi: async ({ createApi }, provide) => provide(await createApi(employee)),

  openApp: ({ server, page }, provide) =>
    provide(async account => {
      const entries = account ? { [TOKEN_KEY]: await createSession(server.url, account) } : {};
      // A document of the preview's origin gives access to its storage before the app starts.
      await page.goto(`${process.env.PREVIEW_URL}/preview.css`);
      await page.evaluate(values => {
        localStorage.clear();
        Object.assign(localStorage, values);
      }, entries);
      await page.goto(`${process.env.PREVIEW_URL}/?apiUrl=${server.url}`);
    }),

  phone: ({ page }, provide) => provide(createPhoneControls(page)),
});

export { expect } from '@playwright/test';
