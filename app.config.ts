import type {ExpoConfig} from 'expo/config';
import {AndroidConfig, withAndroidManifest} from 'expo/config-plugins';

const VARIANTS = {
  development: {name: 'Hedgerow Dev', id: 'app.hedgerow.dev'},
  production: {name: 'Hedgerow', id: 'app.hedgerow'},
};

const variantName: string = process.env.APP_VARIANT ?? 'development';
if (variantName !== 'development' && variantName !== 'production') {
  throw new Error(
    `APP_VARIANT=${variantName}; expected development or production.`,
  );
}
const variant = VARIANTS[variantName];
const isProduction = variantName === 'production';

/** Reads a setting that only a production build requires. */
function readSetting(name: string): string | undefined {
  if (isProduction && !process.env[name]) {
    throw new Error(`${name} is required when APP_VARIANT=production.`);
  }
  return process.env[name];
}

const apiUrl = readSetting('API_URL');
if (isProduction && !apiUrl?.startsWith('https://')) {
  throw new Error(
    `API_URL=${apiUrl}; expected https://, because a release build blocks cleartext HTTP.`,
  );
}

const googleMapsKeys = {
  ios: readSetting('GOOGLE_MAPS_IOS_KEY'),
  android: readSetting('GOOGLE_MAPS_ANDROID_KEY'),
};

/** The compressor's MP3 encoder declares allowBackup="true", which fails the manifest merge. */
function withBackupOverride(baseConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(baseConfig, manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    );
    application.$['tools:replace'] = 'android:allowBackup';
    return manifestConfig;
  });
}

const config: ExpoConfig = {
  name: variant.name,
  slug: 'hedgerow',
  scheme: 'hedgerow',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/brand/icon.png',
  ios: {
    bundleIdentifier: variant.id,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isProduction,
      },
      NSCameraUsageDescription:
        'Take photos and videos of your plots for posts and items.',
      NSMicrophoneUsageDescription: 'Record sound with your videos.',
      NSPhotoLibraryUsageDescription:
        'Add photos and videos from your library to posts and items.',
      NSPhotoLibraryAddUsageDescription:
        'Save photos and videos from Hedgerow to your library.',
    },
  },
  android: {
    package: variant.id,
    allowBackup: false,
    permissions: [
      'android.permission.CAMERA',
      // The tracking task is a persisted job, and its service shows a notification.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.POST_NOTIFICATIONS',
    ],
    // Expo's template declares these. The system's pickers need no storage access.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      ...(isProduction ? ['android.permission.SYSTEM_ALERT_WINDOW'] : []),
    ],
    adaptiveIcon: {
      foregroundImage: './src/assets/brand/adaptiveIcon.png',
      monochromeImage: './src/assets/brand/adaptiveIcon.png',
      backgroundColor: '#806A5B',
    },
  },
  plugins: [
    // The text is English and the icons are not mirrored.
    ['expo-localization', {supportsRTL: false}],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Hedgerow shows where you are on the map and records the tracks that you start.',
        locationAlwaysAndWhenInUsePermission:
          'Hedgerow keeps recording a track that you started while your phone is in your pocket.',
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './src/assets/brand/notificationIcon.png',
      },
    ],
    ['expo-secure-store', {faceIDPermission: false}],
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
    ['react-native-permissions', {iosPermissions: ['Camera']}],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './src/assets/brand/logo.png',
        imageWidth: 120,
        backgroundColor: '#FCFAF8',
        dark: {backgroundColor: '#1C1815'},
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: googleMapsKeys.ios,
        androidGoogleMapsApiKey: googleMapsKeys.android,
      },
    ],
  ],
  extra: {
    apiUrl,
    apiPort: process.env.API_PORT ?? '8000',
    googleMapsKeys,
  },
};

export default withBackupOverride(config);
