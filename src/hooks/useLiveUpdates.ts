import {useEffect} from 'react';
import {applyEvent} from '../services/sync/eventEffects';
import {startLiveEvents} from '../services/sync/liveEvents';
import {useRuntime} from './useRuntime';
import {useWorkspace} from './useWorkspace';

/** Applies the server's events to the point cache and the queries while mounted. */
export function useLiveUpdates(): void {
  const {device, networkStore} = useRuntime();
  const workspace = useWorkspace();
  useEffect(
    () =>
      startLiveEvents({
        openSocket: device.openSocket,
        baseUrl: device.httpDefaults.baseURL,
        authorize: workspace.authorize,
        networkStore,
        onEvent: event => applyEvent(event, workspace),
      }),
    [device, networkStore, workspace],
  );
}
