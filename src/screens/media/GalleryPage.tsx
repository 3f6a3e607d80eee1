import type {ImageLoadEventData} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {fitContainer} from 'react-native-zoom-toolkit';
import {Banner} from '../../components/Banner';
import {GalleryItemImage} from '../../components/media/GalleryItemImage';
import {MediaImage} from '../../components/media/MediaImage';
import {useIsOnline} from '../../hooks/useRuntime';
import {spacing} from '../../styles/theme';
import type {GalleryItem, ThumbnailSize} from '../../types/media';
import {MEDIA_NOUNS} from '../../utils/mediaRules';

interface GalleryPageProps {
  item: GalleryItem;
  previewSize: ThumbnailSize;
  /** Only the active page downloads its original. */
  isActive: boolean;
  frame: {width: number; height: number};
}

function PreviewNotice() {
  const isOnline = useIsOnline();
  return (
    <Banner
      icon={isOnline ? 'error-outline' : 'cloud-off'}
      tone={isOnline ? 'error' : 'warning'}
      message={
        isOnline
          ? "Couldn't load the full-size photo."
          : "You're offline. Connect to see the full-size photo."
      }
      style={styles.notice}
    />
  );
}

/** A photo or poster at its own aspect ratio, so that zooming stops at its edges. */
export function GalleryPage({
  item,
  previewSize,
  isActive,
  frame,
}: GalleryPageProps) {
  const [aspectRatio, setAspectRatio] = useState(1);
  const measureImage = ({source}: ImageLoadEventData) =>
    setAspectRatio(source.width / source.height);

  return (
    <View
      accessible={isActive}
      role="img"
      aria-label={`Full-screen ${MEDIA_NOUNS[item.kind]}`}
      style={fitContainer(aspectRatio, frame)}>
      <GalleryItemImage item={item} size={previewSize} onLoad={measureImage} />
      {isActive && !item.path && (
        <MediaImage
          mediaId={item.id}
          size={item.kind === 'video' ? 'large' : undefined}
          fallback={item.kind === 'image' ? <PreviewNotice /> : null}
          onLoad={measureImage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({notice: {margin: spacing.lg}});
