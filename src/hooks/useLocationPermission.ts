import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {LocationPermission} from '../services/device/types/location';
import {buildQueryKey} from './queryKeys';
import {useDialogs} from './useDialogs';
import {useDevice} from './useRuntime';

const PERMISSION_KEY = buildQueryKey('locationPermission');

export const LOCATION_UNAVAILABLE_TITLE = 'Location unavailable on this device';

/** Returns the permission without prompting, and reads it again on each return to the foreground. */
export function useLocationPermission(): LocationPermission {
  const {location} = useDevice();
  const {data = 'undetermined'} = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission(),
    staleTime: 0,
  });
  return data;
}

/** Returns functions that obtain location access and tell the user what prevents it. */
export function useLocationAccess() {
  const {location, openSettings} = useDevice();
  const queryClient = useQueryClient();
  const {chooseOption} = useDialogs();

  async function offerSettings(title: string, message: string): Promise<void> {
    const choice = await chooseOption({
      title,
      message,
      options: [{value: true, label: 'Open settings', variant: 'primary'}],
      cancelLabel: 'Not now',
    });
    if (choice) {
      await openSettings();
    }
  }

  async function showUnavailableNotice(): Promise<void> {
    await chooseOption({
      title: LOCATION_UNAVAILABLE_TITLE,
      message:
        "Check that location is switched on in your phone's settings, and try again under open sky.",
      options: [],
      cancelLabel: 'OK',
    });
  }

  /** Resolves to true when the user continues with an approximate position. */
  async function showApproximateNotice(
    isPreciseRequired: boolean,
  ): Promise<boolean> {
    if (isPreciseRequired) {
      await offerSettings(
        'Precise location is off',
        'Hedgerow only gets your approximate location, which is too rough to follow a walk. Turn on precise location in settings.',
      );
      return false;
    }
    const choice = await chooseOption({
      title: 'Precise location is off',
      message:
        'Hedgerow only gets your approximate location, which can be far from where you stand.',
      options: [
        {value: 'settings', label: 'Open settings', variant: 'primary'},
        {value: 'continue', label: 'Use approximate location'},
      ],
    });
    if (choice === 'settings') {
      await openSettings();
    }
    return choice === 'continue';
  }

  /** Prompts if needed. Resolves to false after telling the user why there is no access. */
  async function requestAccess({
    isPreciseRequired = false,
  } = {}): Promise<boolean> {
    // With location switched off, iOS reports every app as denied.
    if (!(await location.isEnabled())) {
      await showUnavailableNotice();
      return false;
    }
    const permission = await location.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, permission);
    if (permission === 'approximate') {
      return showApproximateNotice(isPreciseRequired);
    }
    if (permission !== 'precise') {
      await offerSettings(
        'Allow location access',
        "Hedgerow can't see where you are. Allow location in settings to find yourself on the map and record tracks.",
      );
    }
    return permission === 'precise';
  }

  return {requestAccess, showUnavailableNotice};
}
