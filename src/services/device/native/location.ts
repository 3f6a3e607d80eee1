import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import {PermissionsAndroid, Platform} from 'react-native';
import {lightTheme} from '../../../styles/theme';
import type {LocationFix} from '../../../types/location';
import type {LocationPermission, LocationService} from '../types/location';

const TASK_NAME = 'record-track';
const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

// "5 m or 5 s" cannot be configured: Android requires both conditions and iOS
// ignores the interval. The sampler filters instead.
const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
  // Otherwise Android asks for network location on each watch, and a refusal ends it.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...UPDATE_OPTIONS,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your track',
    notificationBody: 'Open Hedgerow to pause or stop.',
    notificationColor: lightTheme.colors.primary,
    killServiceOnDestroy: false,
  },
};

function convertLocation({
  coords: {latitude, longitude, accuracy},
  timestamp,
}: Location.LocationObject): LocationFix {
  return {
    lat: latitude,
    lng: longitude,
    // iOS marks an invalid position with a negative accuracy.
    accuracyM: accuracy === null || accuracy < 0 ? Infinity : accuracy,
    timestamp: Math.round(timestamp),
  };
}

function convertPermission({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationPermission {
  if (status !== 'granted') {
    return status;
  }
  const isApproximate =
    ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

/** Without this permission the foreground service runs, but its notification is hidden. */
async function requestNotificationPermission(): Promise<void> {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION
  ) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

export const nativeLocation: LocationService = {
  getPermission: async () =>
    convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),
  async canRequestAlwaysPermission() {
    const permission = await Location.getBackgroundPermissionsAsync();
    return !permission.granted && permission.canAskAgain;
  },
  async requestAlwaysPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async watchPosition(listener) {
    const subscription = await Location.watchPositionAsync(
      UPDATE_OPTIONS,
      location => listener(convertLocation(location)),
    );
    return () => subscription.remove();
  },
  defineTask(handler) {
    TaskManager.defineTask<{locations: Location.LocationObject[]}>(
      TASK_NAME,
      ({data, error}) =>
        error
          ? handler.handleError()
          : handler.handleFixes(data.locations.map(convertLocation)),
    );
  },
  async startTask() {
    await requestNotificationPermission();
    await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
  },
  async stopTask() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
