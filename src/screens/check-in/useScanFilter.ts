import { useRef } from 'react';

const OUT_OF_VIEW_TIMEOUT_MS = 2_000;

/**
 * Returns a handler for camera frames that calls `onNewCode` once each time a code comes into
 * view. A code that appears while `isPaused` is reported when the pause ends, if still in view.
 */
export function useScanFilter(
  isPaused: boolean,
  onNewCode: (content: string) => void,
): (content: string) => void {
  const lastSeenTimes = useRef(new Map<string, number>());

  return content => {
    const lastSeenMs = lastSeenTimes.current.get(content) ?? -Infinity;
    const isNew = Date.now() - lastSeenMs > OUT_OF_VIEW_TIMEOUT_MS;
    if (isNew && isPaused) {
      return;
    }
    lastSeenTimes.current.set(content, Date.now());
    if (isNew) {
      onNewCode(content);
    }
  };
}
