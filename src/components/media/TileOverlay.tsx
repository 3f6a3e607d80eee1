import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {AttachmentUpload} from '../../hooks/useAttachmentUpload';
import {overlayColors, radius, sizes} from '../../styles/theme';
import {createThemedStyles} from '../../styles/themeContext';
import type {MediaItem} from '../../types/media';
import {getItemKey, isAttachment} from '../../utils/mediaItems';
import {Icon} from '../Icon';
import {PressableSurface} from '../PressableSurface';

interface TileOverlayProps {
  item: MediaItem;
  name: string;
  upload: AttachmentUpload;
  onRemove(): void;
}

/** A form's layer over a tile: its upload state, or else the remove button. */
export function TileOverlay({item, name, upload, onRemove}: TileOverlayProps) {
  const styles = useStyles();
  const key = getItemKey(item);

  if (upload.progress) {
    return (
      isAttachment(item) && (
        <View style={[StyleSheet.absoluteFill, styles.scrim]}>
          {upload.progress.path === key ? (
            <ActivityIndicator color={overlayColors.foreground} />
          ) : (
            <Icon
              name={item.isUploaded ? 'check' : 'schedule'}
              fixedColor={overlayColors.foreground}
            />
          )}
        </View>
      )
    );
  }
  return (
    <>
      {upload.failure?.path === key && (
        <View style={[StyleSheet.absoluteFill, styles.scrim, styles.failed]}>
          <Icon name="error" fixedColor={overlayColors.foreground} />
        </View>
      )}
      <PressableSurface
        aria-label={`Remove ${name}`}
        onPress={onRemove}
        style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} fixedColor={overlayColors.foreground} />
        </View>
      </PressableSurface>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: overlayColors.scrim,
    pointerEvents: 'none',
  },
  failed: {
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: colors.error,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 5,
  },
  removeIcon: {
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: overlayColors.scrim,
  },
}));
