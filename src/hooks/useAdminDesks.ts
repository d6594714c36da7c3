import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import {
  fetchAdminDesks,
  fetchDeskBookingCount,
  replaceQrToken,
  saveDeskEdit,
} from '../services/locations/admin-desks-api';
import type { Schema } from '../types/api';
import { applyDeskEdit, type DeskEdit, type EditorDesk } from '../utils/desk-edits';
import { useApiMutation, type ApiMutation } from './useApiMutation';

function buildQueryKey(floorId: string): QueryKey {
  return ['adminDesks', floorId];
}

/** Not saved for offline use, because the desk codes must not stay on the phone. */
export function useAdminDesks(floorId: string): UseQueryResult<EditorDesk[]> {
  return useQuery({ queryKey: buildQueryKey(floorId), queryFn: () => fetchAdminDesks(floorId) });
}

/** Options for a mutation that returns a saved edit, which they apply to the cached desks. */
function useDeskMutationOptions<Variables = void>(
  floorId: string,
  mutationFn: (variables: Variables) => Promise<DeskEdit>,
): UseMutationOptions<DeskEdit, Error, Variables> {
  const queryClient = useQueryClient();
  const queryKey = buildQueryKey(floorId);
  const refetchDesks = (): void => void queryClient.invalidateQueries({ queryKey });

  return {
    mutationFn,
    // Mutations that share a scope run in order, so a move cannot overtake its desk's creation.
    scope: { id: `adminDesks:${floorId}` },
    onSuccess: savedEdit => {
      queryClient.setQueryData<EditorDesk[]>(
        queryKey,
        desks => desks && applyDeskEdit(desks, savedEdit),
      );
      // A fetch that started before the edit would overwrite it.
      if (queryClient.isFetching({ queryKey }) > 0) {
        refetchDesks();
      }
    },
    // The response may have been lost, or another administrator may have changed the floor.
    onError: refetchDesks,
  };
}

/** Shows each edit on top of `savedDesks` while it is pending, so a failed edit disappears. */
export function useOptimisticDesks(
  floorId: string,
  savedDesks: EditorDesk[],
): { desks: EditorDesk[]; editDesks: ApiMutation<DeskEdit, DeskEdit> } {
  const [pendingEdits, setPendingEdits] = useState<DeskEdit[]>([]);
  const editDesks = useApiMutation({
    ...useDeskMutationOptions(floorId, (edit: DeskEdit) => saveDeskEdit(floorId, edit)),
    onMutate: edit => setPendingEdits(edits => [...edits, edit]),
    onSettled: (_savedEdit, _error, edit) =>
      setPendingEdits(edits => edits.filter(other => other !== edit)),
  });
  const desks = useMemo(
    () => pendingEdits.reduce(applyDeskEdit, savedDesks),
    [pendingEdits, savedDesks],
  );

  return { desks, editDesks };
}

export function useDeleteDesk(floorId: string): ApiMutation<DeskEdit, string> {
  const deleteDesk = (deskId: string): Promise<DeskEdit> =>
    saveDeskEdit(floorId, { type: 'delete', deskIds: [deskId] });
  return useApiMutation(useDeskMutationOptions(floorId, deleteDesk));
}

export function useReplaceQrToken(floorId: string): ApiMutation<DeskEdit, string> {
  return useApiMutation(useDeskMutationOptions(floorId, replaceQrToken));
}

export function useCountDeskBookings(): ApiMutation<Schema<'DeskBookingCount'>, string> {
  return useApiMutation({ mutationFn: fetchDeskBookingCount });
}
