import type {ImageProps} from 'expo-image';
import type {GalleryItem, ThumbnailSize} from '../../types/media';
import {LocalImage} from './LocalImage';
import {MediaImage} from './MediaImage';

interface GalleryItemImageProps extends Pick<ImageProps, 'onLoad'> {
  item: GalleryItem;
  size: ThumbnailSize;
}

/** The thumbnail of saved media, or an attachment's own photo or poster. */
export function GalleryItemImage({item, size, onLoad}: GalleryItemImageProps) {
  if (!item.path) {
    return <MediaImage mediaId={item.id} size={size} onLoad={onLoad} />;
  }
  const path = item.kind === 'video' ? item.posterPath : item.path;
  return path && <LocalImage path={path} onLoad={onLoad} />;
}
