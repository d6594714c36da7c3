import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { checkReachability, checkReachabilityAfterRequest } from '../connectivity/reachability';
import { TransportError } from '../http/http-errors';
import { showRetryToast } from '../toast/retry-toast';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleQueryError }),
    mutationCache: new MutationCache({
      onSettled: (_data, error) => checkReachabilityAfterRequest(error),
    }),
    defaultOptions: {
      queries: { retry: false },
      // A paused mutation would run on reconnection, when the user no longer expects it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  function handleQueryError(error: Error): void {
    checkReachabilityAfterRequest(error);
    if (error instanceof TransportError) {
      showRetryToast(error, refetchActiveQueries);
    }
  }

  async function refetchActiveQueries(): Promise<void> {
    await checkReachability();
    await queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  }

  return queryClient;
}
