import {StyleSheet, View} from 'react-native';
import {
  useAttachmentList,
  type AttachmentListOptions,
} from '../../hooks/useAttachmentList';
import {useFormatters} from '../../hooks/useFormatters';
import {useDevice} from '../../hooks/useRuntime';
import {showErrorToast} from '../../services/toast';
import {spacing} from '../../styles/theme';
import type {MediaItem} from '../../types/media';
import {isAttachment} from '../../utils/mediaItems';
import {Button} from '../Button';
import {FieldError} from '../FieldFrame';
import {IconButton} from '../IconButton';
import {FileRow} from './FileRow';
import {SavedFileRow} from './SavedFileRow';

/** A form's documents, with a button that adds more. */
export function AttachmentFileList(options: AttachmentListOptions<MediaItem>) {
  const {sharing} = useDevice();
  const {formatFileSize} = useFormatters();
  const list = useAttachmentList(['file'], options);

  function renderItem(item: MediaItem) {
    const removeItem = () => list.removeItem(item);
    if (!isAttachment(item)) {
      return <SavedFileRow key={item} mediaId={item} onRemove={removeItem} />;
    }
    return (
      <FileRow
        key={item.path}
        name={item.fileName}
        detail={formatFileSize(item.sizeBytes)}
        hasFailed={options.upload.failure?.path === item.path}
        onPress={() => sharing.shareFile(item.path).catch(showErrorToast)}
        action={
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={`Remove ${item.fileName}`}
            onPress={removeItem}
          />
        }
      />
    );
  }

  return (
    <View style={styles.field}>
      {options.items.map(renderItem)}
      {list.canAddItems && (
        <Button
          label="Add file"
          accessibilityLabel={list.addLabel}
          icon="attach-file"
          variant="outline"
          shape="pill"
          isBusy={list.isPicking}
          isDisabled={list.isDisabled}
          onPress={list.addItems}
          style={styles.addButton}
        />
      )}
      {list.message !== undefined && <FieldError message={list.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  addButton: {alignSelf: 'flex-start'},
});
