import type {TransferOptions} from './files';

export type VisualKind = 'image' | 'video';

/** A temporary copy of the user's choice. Keep it with `FileService.moveFile`. */
export interface PickedFile {
  uri: string;
  fileName: string;
  /** The picker's guess; the server reads the type from the bytes. */
  mime: string;
  durationSec: number | null;
}

/** The chosen files (none when the user cancels), or why the source did not open. */
export type PickResult = PickedFile[] | 'denied' | 'unavailable';

export interface PickerService {
  /** Asks for the camera permission when needed. */
  captureMedia(kind: VisualKind, maxDurationSec: number): Promise<PickResult>;
  pickMedia(kinds: VisualKind[], maxCount: number): Promise<PickResult>;
  /** Resolves to an empty array when the user cancels. */
  pickDocuments(options: {isMultiple: boolean}): Promise<PickedFile[]>;
}

/** Each function resolves to the URI of a new temporary file. */
export interface CompressionService {
  /** Resolves to null when the original is already small enough. */
  compressImage(uri: string): Promise<string | null>;
  /** Resolves to null when the original is already small enough. */
  compressVideo(uri: string, options: TransferOptions): Promise<string | null>;
  createPoster(videoUri: string): Promise<string>;
}

export interface VideoPlayerProps {
  uri: string;
  /** Read once, when the player mounts. */
  headers?: Record<string, string>;
  accessibilityLabel: string;
  onError(): void;
}
