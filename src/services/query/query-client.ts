import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { checkReachability, checkReachabilityAfterRequest } from '../connectivity/reachability';
import { TransportError } from '../http/http-errors';
import { showRetryToast } from '../toast/retry-toast';

/** After the phone's clock is set back, data would count as fresh until the clock caught up. */
function getRefetchPolicy({ state }: Pick<Query, 'state'>): true | 'always' {
  return state.dataUpdatedAt > Date.now() ? 'always' : true;
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleQueryError }),
    mutationCache: new MutationCache({
      onSettled: (_data, error) => checkReachabilityAfterRequest(error),
    }),
    defaultOptions: {
      queries: {
        retry: false,
        refetchOnMount: getRefetchPolicy,
        refetchOnReconnect: getRefetchPolicy,
        refetchOnWindowFocus: getRefetchPolicy,
      },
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
