import {ActivityIndicator, View} from 'react-native';
import {
  useAttachmentList,
  type AttachmentListOptions,
} from '../../hooks/useAttachmentList';
import type {VisualKind} from '../../services/device/types/media';
import {BAR_MAX_FONT_SCALE, radius, spacing} from '../../styles/theme';
import {createThemedStyles, useTheme} from '../../styles/themeContext';
import type {MediaItem} from '../../types/media';
import {AppText} from '../AppText';
import {FieldError} from '../FieldFrame';
import {Icon} from '../Icon';
import {PressableSurface} from '../PressableSurface';
import {MediaTiles, useTileSize} from './MediaTiles';
import {TileOverlay} from './TileOverlay';

interface AttachmentGridProps<
  Item extends MediaItem,
> extends AttachmentListOptions<Item> {
  /** What can be added. Items that are ids have the first kind. */
  kinds: [VisualKind, ...VisualKind[]];
}

/** A form's photos and videos, with a tile that adds more. */
export function AttachmentGrid<Item extends MediaItem>({
  kinds,
  ...options
}: AttachmentGridProps<Item>) {
  const styles = useStyles();
  const {colors} = useTheme();
  const tileSize = useTileSize();
  const list = useAttachmentList(kinds, options);
  return (
    <View style={styles.field}>
      <MediaTiles
        items={options.items}
        savedKind={kinds[0]}
        renderOverlay={(item, name) => (
          <TileOverlay
            item={item}
            name={name}
            upload={options.upload}
            onRemove={() => list.removeItem(item)}
          />
        )}>
        {list.canAddItems && (
          <PressableSurface
            aria-label={list.addLabel}
            aria-busy={list.isPicking}
            disabled={list.isDisabled}
            onPress={list.addItems}
            style={[styles.addTile, tileSize]}>
            {list.isPicking ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon
                name={kinds[0] === 'video' ? 'video-call' : 'add-a-photo'}
                color="primary"
              />
            )}
            <AppText
              variant="labelStrong"
              color="primary"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              Add
            </AppText>
          </PressableSurface>
        )}
      </MediaTiles>
      {list.message !== undefined && <FieldError message={list.message} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.inputBorder,
  },
}));
