import type {
  CompressionService,
  PickedFile,
  PickerService,
} from '../../src/services/device/types/media';

type Source = 'camera' | 'library';

/** `localStorage.setItem('preview.camera', 'denied')` simulates a refused permission; so does `preview.library`. */
function isDenied(source: Source): boolean {
  return localStorage.getItem(`preview.${source}`) === 'denied';
}

/** Resolves to null when the browser cannot decode the video. */
function loadVideo(uri: string): Promise<HTMLVideoElement | null> {
  return new Promise(resolve => {
    const video = document.createElement('video');
    video.onloadeddata = () => resolve(video);
    video.onerror = () => resolve(null);
    video.muted = true;
    video.src = uri;
  });
}

async function describeFile(file: File): Promise<PickedFile> {
  const uri = URL.createObjectURL(file);
  const video = file.type.startsWith('video/') ? await loadVideo(uri) : null;
  return {
    uri,
    fileName: file.name,
    mime: file.type || 'application/octet-stream',
    durationSec: video?.duration ?? null,
  };
}

async function chooseFiles(accept: string, multiple: boolean) {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept, multiple});
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(Array.from(input.files ?? [], describeFile));
}

/** Every source is the browser's file chooser. */
export const previewPickers: PickerService = {
  captureMedia: async kind =>
    isDenied('camera') ? 'denied' : chooseFiles(`${kind}/*`, false),
  pickMedia: async (kinds, maxCount) =>
    isDenied('library')
      ? 'denied'
      : chooseFiles(kinds.map(kind => `${kind}/*`).join(), maxCount > 1),
  pickDocuments: ({isMultiple}) => chooseFiles('', isMultiple),
};

/** Leaves files unchanged, so the server receives the originals. */
export const previewCompression: CompressionService = {
  compressImage: async () => null,
  compressVideo: async () => null,
  async createPoster(videoUri) {
    const video = await loadVideo(videoUri);
    if (!video) {
      throw new Error(`The browser cannot decode videoUri=${videoUri}.`);
    }
    await new Promise(resolve => {
      video.onseeked = resolve;
      video.currentTime = 0.01;
    });
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob());
  },
};
