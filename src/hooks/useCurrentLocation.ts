import {useEffect, useRef, useState} from 'react';
import {waitForFreshFix} from '../services/freshFix';
import type {LocationFix} from '../types/location';
import {useLocationAccess} from './useLocationPermission';
import {useDevice} from './useRuntime';

/** Obtains one current position on request. */
export function useCurrentLocation() {
  const {location} = useDevice();
  const {requestAccess, showUnavailableNotice} = useLocationAccess();
  const [isLocating, setIsLocating] = useState(false);
  const pendingRequest = useRef<AbortController | null>(null);

  useEffect(() => () => pendingRequest.current?.abort(), []);

  /**
   * Resolves to a fix at most 30 seconds old. Resolves to null after telling
   * the user why there is none, and when a newer call or an unmount ends it.
   */
  async function requestFix(): Promise<LocationFix | null> {
    pendingRequest.current?.abort();
    const request = new AbortController();
    pendingRequest.current = request;
    setIsLocating(false);
    if (!(await requestAccess()) || request.signal.aborted) {
      return null;
    }
    setIsLocating(true);
    const fix = await waitForFreshFix(location, request.signal);
    if (request.signal.aborted) {
      return null;
    }
    setIsLocating(false);
    if (!fix) {
      await showUnavailableNotice();
    }
    return fix;
  }

  return {requestFix, isLocating};
}
