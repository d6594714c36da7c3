import { AxiosError } from 'axios';
import { configureHttpClient, httpClient } from './http-client';

/** Sends a request that fails with a network error after `elapsedMs`. */
function sendFailingRequest(elapsedMs: number, options = {}) {
  jest.useFakeTimers();
  async function httpAdapter(request) {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  }
  const config = { apiUrl: 'https://pindesk.example.com' };
  configureHttpClient({ config, httpAdapter, createUuid: () => 'request-id' }, jest.fn());
  return httpClient.get('/me', options);
}

it('reports a network error at the deadline as a timeout', async () => {
  await expect(sendFailingRequest(15_000)).rejects.toMatchObject({ reason: 'timeout' });
});

it('reports a network error before the deadline as unreachable', async () => {
  await expect(sendFailingRequest(14_999)).rejects.toMatchObject({ reason: 'unreachable' });
});

it('takes the deadline from the request’s own timeout', async () => {
  await expect(sendFailingRequest(15_000, { timeout: 120_000 })).rejects.toMatchObject({
    reason: 'unreachable',
  });
});
