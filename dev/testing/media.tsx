import {View} from 'react-native';
import {createTestFiles} from './files';

function TestVideoPlayer({accessibilityLabel, ...props}) {
  return <View accessible aria-label={accessibilityLabel} {...props} />;
}

/** The file and media members of DeviceServices. Pickers cancel until a test mocks a result. */
export function createTestMediaServices(httpDefaults) {
  const files = createTestFiles(httpDefaults);
  return {
    files,
    sharing: {shareFile: jest.fn(async () => undefined)},
    pickers: {
      captureMedia: jest.fn(async () => []),
      pickMedia: jest.fn(async () => []),
      pickDocuments: jest.fn(async () => []),
    },
    compression: {
      compressImage: jest.fn(async () => null),
      compressVideo: jest.fn(async () => null),
      createPoster: jest.fn(async () => files.createPickedFile().uri),
    },
    VideoPlayer: TestVideoPlayer,
    openSettings: jest.fn(async () => undefined),
  };
}
