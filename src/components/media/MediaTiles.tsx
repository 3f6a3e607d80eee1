import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {VisualKind} from '../../services/device/types/media';
import {radius, spacing} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import type {GalleryItem, MediaItem} from '../../types/media';
import {getItemKey, isAttachment} from '../../utils/mediaItems';
import {MEDIA_NOUNS} from '../../utils/mediaRules';
import {capitalizeText} from '../../utils/text';
import {PressableSurface} from '../PressableSurface';
import {GalleryItemImage} from './GalleryItemImage';
import {VideoBadge} from './VideoBadge';

const MIN_TILE_SIDE = 76;

/** Returns the size at which whole tiles fill a row between the screen's gutters. */
export function useTileSize() {
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg + spacing.sm;
  const columnCount = Math.floor(rowWidth / (MIN_TILE_SIDE + spacing.sm));
  const side = Math.floor(rowWidth / columnCount) - spacing.sm;
  return {width: side, height: side};
}

interface MediaTilesProps {
  items: MediaItem[];
  /** The kind of the items that are ids. */
  savedKind: VisualKind;
  /** Draws controls over a tile. `name` is the tile's, such as "photo 2". */
  renderOverlay?(item: MediaItem, name: string): ReactNode;
  /** Follows the last tile. */
  children?: ReactNode;
}

function toGalleryItem(item: MediaItem, savedKind: VisualKind): GalleryItem {
  if (!isAttachment(item)) {
    return {id: item, kind: savedKind};
  }
  const {id, path, posterPath} = item;
  return {id, path, posterPath, kind: item.kind as VisualKind};
}

/** Rows of square thumbnails, each of which opens the gallery. */
export function MediaTiles({
  items,
  savedKind,
  renderOverlay,
  children,
}: MediaTilesProps) {
  const styles = useStyles();
  const tileSize = useTileSize();
  const navigation = useNavigation();
  const galleryItems = items.map(item => toGalleryItem(item, savedKind));

  function renderTile(item: MediaItem, index: number) {
    const galleryItem = galleryItems[index]!;
    const name = `${MEDIA_NOUNS[galleryItem.kind]} ${index + 1}`;
    const durationSec = isAttachment(item) ? item.durationSec : null;
    return (
      <View key={getItemKey(item)} style={[styles.tile, tileSize]}>
        <PressableSurface
          aria-label={`${capitalizeText(name)} of ${items.length}`}
          onPress={() =>
            navigation.navigate('Gallery', {
              items: galleryItems,
              initialIndex: index,
              previewSize: 'small',
            })
          }
          style={StyleSheet.absoluteFill}>
          <GalleryItemImage item={galleryItem} size="small" />
          {galleryItem.kind === 'video' && (
            <VideoBadge durationSec={durationSec} />
          )}
        </PressableSurface>
        {renderOverlay?.(item, name)}
      </View>
    );
  }

  return (
    <View style={styles.rows}>
      {items.map(renderTile)}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  rows: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
