import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from './query-client';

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
});
