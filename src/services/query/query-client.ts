import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { checkReachability, checkReachabilityAfterRequest } from '../connectivity/reachability';
import { TransportError } from '../http/http-errors';
import { showRetryToast } from '../toast/retry-toast';
import { ACTION_DURATION_MS } from '../toast/toast';

/** After the phone's clock is set back, data would count as fresh until the clock caught up. */
function getRefetchPolicy({ state }: Pick<Query, 'state'>): true | 'always' {
  return state.dataUpdatedAt > Date.now() ? 'always' : true;
}

export function createQueryClient(): QueryClient {
  let mutationRetryExpiresAtMs = 0;
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleQueryError }),
    mutationCache: new MutationCache({
      onSettled: (_data, error) => handleMutationSettled(error),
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

  function handleMutationSettled(error: Error | null): void {
    checkReachabilityAfterRequest(error);
    if (error instanceof TransportError) {
      mutationRetryExpiresAtMs = performance.now() + ACTION_DURATION_MS;
    }
  }

  function handleQueryError(error: Error, { state }: Pick<Query<unknown, unknown>, 'state'>): void {
    checkReachabilityAfterRequest(error);
    // One toast shows at a time, and a failed mutation's Retry takes priority over a refetch.
    if (!(error instanceof TransportError) || performance.now() < mutationRetryExpiresAtMs) {
      return;
    }
    const isShownByScreen = error.reason === 'serverFault' && state.data === undefined;
    if (!isShownByScreen) {
      showRetryToast(error, refetchActiveQueries);
    }
  }

  async function refetchActiveQueries(): Promise<void> {
    await checkReachability();
    await queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  }

  return queryClient;
}
