import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { usePlatform } from '../platform/platform-context';
import { getErrorMessage } from '../services/http/error-messages';
import { ApiError, TransportError } from '../services/http/http-errors';
import { showRetryToast } from '../services/toast/retry-toast';
import { showToast } from '../services/toast/toast';

interface MutationCallbacks<Data> {
  onSuccess?(data: Data): void;
  /** Presents the server's refusal. Without it, the reason appears in a toast. */
  onRefusal?(error: ApiError): void;
}

export interface ApiMutation<Data, Variables = void> {
  mutate(variables: Variables, callbacks?: MutationCallbacks<Data>): void;
  isPending: boolean;
}

/** A mutation that never fails silently: a transport error shows the toast with Retry. */
export function useApiMutation<Data, Variables = void, Context = unknown>(
  options: UseMutationOptions<Data, Error, Variables, Context>,
): ApiMutation<Data, Variables> {
  const platform = usePlatform();
  const { mutateAsync, isPending } = useMutation(options);

  function mutate(variables: Variables, callbacks: MutationCallbacks<Data> = {}): void {
    const { onSuccess, onRefusal = showErrorToast } = callbacks;

    mutateAsync(variables).then(onSuccess, (error: unknown) => {
      if (error instanceof ApiError) {
        onRefusal(error);
      } else if (error instanceof TransportError) {
        showRetryToast(error, () => mutate(variables, callbacks));
      } else {
        platform.reportError(error);
        showErrorToast(error);
      }
    });
  }

  return { mutate, isPending };
}

function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
