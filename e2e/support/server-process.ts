import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { buildDatabaseUrl } from './databases';

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 50;

export interface ServerProcess {
  url: string;
  /** Returns what the server has logged since the previous call. */
  consumeLog(): string;
  waitUntilHealthy(): Promise<void>;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

export async function startServerProcess(databaseName: string): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn('scripts/python.sh', ['-m', 'dev'], {
    env: {
      ...process.env,
      API_HOST: '127.0.0.1',
      API_PORT: String(port),
      DATABASE_URL: buildDatabaseUrl(databaseName),
      DATABASE_POOL_SIZE: '4',
      // Tests run the jobs explicitly, so that no booking changes status at an arbitrary moment.
      BACKGROUND_JOBS_ENABLED: 'false',
    },
  });
  const exit = once(child, 'exit');
  const logChunks: Buffer[] = [];
  child.stdout.on('data', chunk => logChunks.push(chunk));
  child.stderr.on('data', chunk => logChunks.push(chunk));

  function consumeLog(): string {
    return Buffer.concat(logChunks.splice(0)).toString();
  }

  async function waitUntilHealthy(): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isHealthy(url))) {
      if (child.exitCode !== null || Date.now() > deadline) {
        throw new Error(`${url}/health did not answer 200. Server log:\n${consumeLog()}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }

  return { url, consumeLog, waitUntilHealthy, stop };
}
