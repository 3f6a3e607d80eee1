import {useNavigation} from '@react-navigation/native';
import {StyleSheet, Text, View} from 'react-native';
import {MediaImage} from '../../components/media/MediaImage';
import {VideoBadge} from '../../components/media/VideoBadge';
import {PressableSurface} from '../../components/PressableSurface';
import {overlayColors, radius, typography} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import type {Media, ThumbnailSize} from '../../types/media';
import {MEDIA_NOUNS} from '../../utils/mediaRules';
import {capitalizeText} from '../../utils/text';

const MAX_TILE_COUNT = 3;
const MOSAIC_ASPECT_RATIO = 3 / 2;
const MIN_ASPECT_RATIO = 1;
const MAX_ASPECT_RATIO = 16 / 9;
const TILE_GAP = 3;

function getAspectRatio([first, ...others]: Media[]): number {
  if (!first?.width || !first.height || others.length > 0) {
    return MOSAIC_ASPECT_RATIO;
  }
  const ratio = first.width / first.height;
  return Math.min(Math.max(ratio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Thumbnails of a post's first three photos and videos. Each opens the gallery of all of them. */
export function PostMosaic({media}: {media: Media[]}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasNarrowColumn = media.length >= MAX_TILE_COUNT;
  const hiddenCount = media.length - MAX_TILE_COUNT;

  function openGallery(initialIndex: number, previewSize: ThumbnailSize): void {
    const items = media.map(({id, kind}) => ({
      id,
      kind: kind === 'video' ? kind : ('image' as const),
    }));
    navigation.navigate('Gallery', {items, initialIndex, previewSize});
  }

  const [firstTile, ...otherTiles] = media
    .slice(0, MAX_TILE_COUNT)
    .map((item, index) => {
      const size = hasNarrowColumn && index > 0 ? 'small' : 'large';
      return (
        <PressableSurface
          key={index}
          aria-label={`${capitalizeText(MEDIA_NOUNS[item.kind])} ${index + 1} of ${media.length}`}
          onPress={() => openGallery(index, size)}
          style={[
            styles.tile,
            hasNarrowColumn && index === 0 && styles.wideTile,
          ]}>
          <MediaImage mediaId={item.id} size={size} />
          {item.kind === 'video' && (
            <VideoBadge durationSec={item.durationSec} />
          )}
          {hiddenCount > 0 && index === MAX_TILE_COUNT - 1 && (
            <View style={[StyleSheet.absoluteFill, styles.overflow]}>
              <Text style={styles.overflowCount}>+{hiddenCount}</Text>
            </View>
          )}
        </PressableSurface>
      );
    });

  return (
    <View style={[styles.mosaic, {aspectRatio: getAspectRatio(media)}]}>
      {firstTile}
      {otherTiles.length > 0 && <View style={styles.column}>{otherTiles}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  mosaic: {
    flexDirection: 'row',
    gap: TILE_GAP,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  column: {flex: 1, gap: TILE_GAP},
  tile: {flex: 1, backgroundColor: colors.surfaceMuted},
  wideTile: {flex: 2},
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: overlayColors.scrim,
  },
  overflowCount: {...typography.sheetTitle, color: overlayColors.foreground},
}));
