import { MutationObserver, QueryObserver } from '@tanstack/react-query';
import { TransportError } from '../http/http-errors';
import { showRetryToast } from '../toast/retry-toast';
import { createQueryClient } from './query-client';

jest.mock('../connectivity/reachability');
jest.mock('../toast/retry-toast');

beforeEach(() => showRetryToast.mockClear());

async function observeQuery(queryClient, queryFn) {
  new QueryObserver(queryClient, { queryKey: ['settings'], queryFn }).subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
}

/** Fetches a query at 10:00, then sets the phone's clock back to 09:00. */
async function fetchBeforeClockChange() {
  jest.useFakeTimers({ now: new Date('2027-03-01T10:00:00Z') });
  const queryClient = createQueryClient();
  const queryFn = jest.fn(async () => 'data');
  await observeQuery(queryClient, queryFn);
  jest.setSystemTime(new Date('2027-03-01T09:00:00Z'));
  return { queryClient, queryFn };
}

describe("after the phone's clock is set back", () => {
  it('refetches when the app returns to the foreground', async () => {
    const { queryClient, queryFn } = await fetchBeforeClockChange();

    queryClient.getQueryCache().onFocus();

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  it('refetches when a screen mounts', async () => {
    const { queryClient, queryFn } = await fetchBeforeClockChange();

    await observeQuery(queryClient, queryFn);

    expect(queryFn).toHaveBeenCalledTimes(2);
  });

  it('offers Retry for a failed query once a failed mutation’s toast has expired', async () => {
    jest.useFakeTimers({ now: new Date('2027-03-01T10:00:00Z') });
    const queryClient = createQueryClient();
    const failRequest = () => Promise.reject(new TransportError('timeout'));
    await new MutationObserver(queryClient, { mutationFn: failRequest }).mutate().catch(jest.fn());
    await jest.advanceTimersByTimeAsync(10_000);
    jest.setSystemTime(new Date('2027-03-01T09:00:00Z'));

    await observeQuery(queryClient, failRequest);

    expect(showRetryToast).toHaveBeenCalledTimes(1);
  });
});

describe('when a refetch meets a server fault', () => {
  function startFailingQuery(queryClient, { queryKey, delayMs, initialData }) {
    const queryFn = () =>
      new Promise((_, reject) => setTimeout(reject, delayMs, new TransportError('serverFault')));
    new QueryObserver(queryClient, { queryKey, queryFn, initialData }).subscribe(jest.fn());
  }

  function startFailingRefetch() {
    jest.useFakeTimers();
    const queryClient = createQueryClient();
    startFailingQuery(queryClient, { queryKey: ['locations'], delayMs: 100, initialData: [] });
    return queryClient;
  }

  it('offers Retry in a toast', async () => {
    startFailingRefetch();

    await jest.advanceTimersByTimeAsync(200);

    expect(showRetryToast).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['earlier', 50],
    ['later', 150],
  ])('leaves Retry to a screen whose first load fails %s', async (_order, delayMs) => {
    startFailingQuery(startFailingRefetch(), { queryKey: ['bookings'], delayMs });

    await jest.advanceTimersByTimeAsync(200);

    expect(showRetryToast).not.toHaveBeenCalled();
  });
});
