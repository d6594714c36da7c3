import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Refetches a query whenever its screen gains focus, sharing a fetch that is under way. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => unknown): void {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
