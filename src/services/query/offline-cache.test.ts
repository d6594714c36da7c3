import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createTestDevice, createTestPlatform } from '../../../test/test-platform';
import { createOfflineCacheOptions, saveForOffline } from './offline-cache';

const WEEK_MS = 7 * 24 * 60 * 60 * 1_000;

async function saveAndRestore(queryClient, { elapsedMs = 0 } = {}) {
  const options = createOfflineCacheOptions(createTestPlatform(createTestDevice(), undefined));
  await persistQueryClientSave({ ...options, queryClient });
  jest.advanceTimersByTime(elapsedMs);
  const restoredClient = new QueryClient();
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient.getQueriesData({}).map(([, data]) => data);
}

function fetchValue(queryClient, value, options) {
  return queryClient.fetchQuery({ queryKey: [value], queryFn: () => value, ...options });
}

beforeEach(() => jest.useFakeTimers());

it('saves only the latest of the queries that share an offline key', async () => {
  const queryClient = new QueryClient();
  await fetchValue(queryClient, 'monday', saveForOffline('floor'));
  jest.advanceTimersByTime(1);
  await fetchValue(queryClient, 'tuesday', saveForOffline('floor'));

  expect(await saveAndRestore(queryClient)).toEqual(['tuesday']);
});

it('does not save a query without an offline key', async () => {
  const queryClient = new QueryClient();
  await fetchValue(queryClient, 'qrTokens', {});

  expect(await saveAndRestore(queryClient)).toEqual([]);
});

it('saves the data of a query whose last refetch failed', async () => {
  const queryClient = new QueryClient();
  await fetchValue(queryClient, 'bookings', saveForOffline('bookings'));
  await queryClient.prefetchQuery({
    queryKey: ['bookings'],
    queryFn: () => Promise.reject(new Error('unreachable')),
    ...saveForOffline('bookings'),
  });

  expect(await saveAndRestore(queryClient)).toEqual(['bookings']);
});

it('restores data that was saved a week ago', async () => {
  const queryClient = new QueryClient();
  await fetchValue(queryClient, 'bookings', saveForOffline('bookings'));

  expect(await saveAndRestore(queryClient, { elapsedMs: WEEK_MS })).toEqual(['bookings']);
});
