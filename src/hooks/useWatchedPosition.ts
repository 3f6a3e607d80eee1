import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import {FIX_TIMEOUT_MS, watchFreshFixes} from '../services/freshFix';
import type {LocationFix} from '../types/location';
import {useLocationPermission} from './useLocationPermission';
import {useDevice} from './useRuntime';

export interface WatchedPosition {
  /** The latest fix; null before the first and while the watch is off. */
  fix: LocationFix | null;
  /** True when no fix has arrived for 30 seconds. */
  isUnavailable: boolean;
}

interface WatchOptions {
  isEnabled?: boolean;
  onFix?(fix: LocationFix): void;
}

const NO_POSITION: WatchedPosition = {fix: null, isUnavailable: false};

/** Follows the phone's position while permission is granted. It never prompts: see useLocationAccess. */
export function useWatchedPosition({
  isEnabled = true,
  onFix,
}: WatchOptions = {}): WatchedPosition {
  const {location} = useDevice();
  const permission = useLocationPermission();
  const [position, setPosition] = useState(NO_POSITION);
  const handleFix = useEffectEvent((fix: LocationFix) => onFix?.(fix));

  useEffect(() => {
    const isGranted = permission === 'precise' || permission === 'approximate';
    if (!isEnabled || !isGranted) {
      return;
    }
    const startTimer = () =>
      setTimeout(
        () => setPosition(({fix}) => ({fix, isUnavailable: true})),
        FIX_TIMEOUT_MS,
      );
    let timer = startTimer();
    const unsubscribe = watchFreshFixes(location, fix => {
      clearTimeout(timer);
      timer = startTimer();
      setPosition({fix, isUnavailable: false});
      handleFix(fix);
    });
    // A watch delivers nothing in the background, which is not a loss of signal.
    const subscription = AppState.addEventListener('change', state => {
      clearTimeout(timer);
      if (state === 'active') {
        timer = startTimer();
      }
    });
    return () => {
      subscription.remove();
      clearTimeout(timer);
      unsubscribe();
      setPosition(NO_POSITION);
    };
  }, [location, permission, isEnabled]);

  return position;
}
