import type {PickedFile, VisualKind} from '../services/device/types/media';
import type {MediaKind} from '../types/media';
import {MAX_VIDEO_DURATION_SEC} from '../utils/mediaRules';
import {useDialogs, type DialogOption} from './useDialogs';
import {useDevice} from './useRuntime';

/** The library, or the camera for one kind. */
type Source = VisualKind | 'library';

const SOURCE_OPTIONS: Record<Source, DialogOption<Source>> = {
  image: {value: 'image', label: 'Take photo', icon: 'photo-camera'},
  video: {value: 'video', label: 'Record video', icon: 'videocam'},
  library: {
    value: 'library',
    label: 'Choose from library',
    icon: 'photo-library',
  },
};

const SETTINGS_OPTION: DialogOption<'settings'> = {
  value: 'settings',
  label: 'Open settings',
  icon: 'settings',
};

const FAILURE_TEXTS = {
  camera: {
    denied: {
      title: 'Camera access is off',
      message: 'Allow the camera in settings, or choose from your library.',
    },
    unavailable: {
      title: "The camera isn't available",
      message: 'You can choose from your library instead.',
    },
  },
  library: {
    denied: {
      title: 'Photo access is off',
      message: 'Allow access to photos in settings, or use the camera.',
    },
    unavailable: {
      title: "Couldn't open your library",
      message: 'You can use the camera instead.',
    },
  },
};

interface PickRequest {
  title: string;
  kinds: MediaKind[];
  maxCount: number;
}

/** Returns a function that asks for a source and resolves to the picked files. */
export function useMediaSources() {
  const {pickers, openSettings} = useDevice();
  const {chooseOption} = useDialogs();

  /** When `source` does not open, offers the other source and Settings. */
  async function openSource(
    source: Source | 'settings' | null,
    kinds: VisualKind[],
    maxCount: number,
  ): Promise<PickedFile[]> {
    if (source === 'settings') {
      await openSettings();
    }
    if (source === 'settings' || source === null) {
      return [];
    }
    const isLibrary = source === 'library';
    const result = isLibrary
      ? await pickers.pickMedia(kinds, maxCount)
      : await pickers.captureMedia(source, MAX_VIDEO_DURATION_SEC);
    if (Array.isArray(result)) {
      return result;
    }
    const otherSources: Source[] = isLibrary ? kinds : ['library'];
    const nextSource = await chooseOption<Source | 'settings'>({
      ...FAILURE_TEXTS[isLibrary ? 'library' : 'camera'][result],
      options: [
        ...otherSources.map(other => SOURCE_OPTIONS[other]),
        ...(result === 'denied' ? [SETTINGS_OPTION] : []),
      ],
    });
    return openSource(nextSource, kinds, maxCount);
  }

  return async ({title, kinds, maxCount}: PickRequest) => {
    const visualKinds = kinds.filter(kind => kind !== 'file');
    if (visualKinds.length === 0) {
      return pickers.pickDocuments({isMultiple: maxCount > 1});
    }
    const sources: Source[] = [...visualKinds, 'library'];
    const options = sources.map(source => SOURCE_OPTIONS[source]);
    const source = await chooseOption({title, options});
    return openSource(source, visualKinds, maxCount);
  };
}
