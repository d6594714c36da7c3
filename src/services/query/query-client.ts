import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { checkReachability, checkReachabilityAfterRequest } from '../connectivity/reachability';
import { TransportError } from '../http/http-errors';
import { showRetryToast } from '../toast/retry-toast';
import { ACTION_DURATION_MS } from '../toast/toast';

/** After the phone's clock is set back, data would count as fresh until the clock caught up. */
function getRefetchPolicy({ state }: Pick<Query, 'state'>): true | 'always' {
  return state.dataUpdatedAt > Date.now() ? 'always' : true;
}

function isFirstLoad({ state }: Pick<Query<unknown, unknown>, 'state'>): boolean {
  return state.data === undefined;
}

export function createQueryClient(): QueryClient {
  let toastSuppressedUntilMs = 0;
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

  /** Keeps a failing refetch from replacing or covering a Retry that is already on offer. */
  function suppressQueryToasts(): void {
    toastSuppressedUntilMs = performance.now() + ACTION_DURATION_MS;
  }

  function handleMutationSettled(error: Error | null): void {
    checkReachabilityAfterRequest(error);
    if (error instanceof TransportError) {
      suppressQueryToasts();
    }
  }

  function handleQueryError(error: Error, query: Pick<Query<unknown, unknown>, 'state'>): void {
    checkReachabilityAfterRequest(error);
    if (!(error instanceof TransportError) || performance.now() < toastSuppressedUntilMs) {
      return;
    }
    // A first load shows a server fault on its screen, with a Retry that the toast would cover.
    if (error.reason === 'serverFault' && (isFirstLoad(query) || hasPendingFirstLoad())) {
      suppressQueryToasts();
      return;
    }
    showRetryToast(error, refetchActiveQueries);
  }

  function hasPendingFirstLoad(): boolean {
    return queryClient.isFetching({ predicate: isFirstLoad }) > 0;
  }

  async function refetchActiveQueries(): Promise<void> {
    await checkReachability();
    await queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
  }

  return queryClient;
}
