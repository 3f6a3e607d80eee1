import type {FilePath} from '../services/device/types/files';
import type {VisualKind} from '../services/device/types/media';
import type {Schemas} from './api';

export type Media = Schemas['Media'];
export type MediaKind = Schemas['MediaKind'];
export type ThumbnailSize = Schemas['ThumbnailSize'];

/** A picked file that a form has yet to send. It is plain JSON, so a draft can hold it. */
export interface Attachment {
  /** The media id. It changes when the server has expired the upload. */
  id: string;
  /** The local copy. It never changes, and so identifies the attachment. */
  path: FilePath;
  posterPath: FilePath | null;
  kind: MediaKind;
  fileName: string;
  sizeBytes: number;
  durationSec: number | null;
  isCompressed: boolean;
  isUploaded: boolean;
}

/** An entry of a form's media list: the id of saved media, or an attachment. */
export type MediaItem = string | Attachment;

/** Saved media has only an id; an attachment also has its local files. */
export interface GalleryItem extends Partial<
  Pick<Attachment, 'path' | 'posterPath'>
> {
  id: string;
  kind: VisualKind;
}

export interface GalleryParameters {
  items: GalleryItem[];
  initialIndex: number;
  /** The size that the opening screen showed. It is cached, so it appears at once and offline. */
  previewSize: ThumbnailSize;
}
