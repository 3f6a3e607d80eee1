import {useSyncExternalStore} from 'react';
import {useFormatters} from './useFormatters';

const REFRESH_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `formatTimeAgo(timestamp)`, and re-renders when that text changes. */
export function useTimeAgo(timestamp: string): string {
  const {formatTimeAgo} = useFormatters();
  return useSyncExternalStore(subscribeToClock, () => formatTimeAgo(timestamp));
}
