import {useFormatters} from '../../hooks/useFormatters';
import {useMedia, useMediaSharing} from '../../hooks/useMedia';
import {getErrorMessage} from '../../services/api/errorMessages';
import {IconButton} from '../IconButton';
import {FileRow} from './FileRow';

interface SavedFileRowProps {
  mediaId: string;
  onRemove?(): void;
}

/** A file on the server. A tap downloads and opens it. */
export function SavedFileRow({mediaId, onRemove}: SavedFileRowProps) {
  const {formatFileSize} = useFormatters();
  const {data: media, error} = useMedia(mediaId);
  const {fraction, shareMedia, cancelDownload} = useMediaSharing();
  const name = media?.fileName ?? 'File';

  if (fraction !== null) {
    return (
      <FileRow
        name={name}
        detail={`Downloading… ${Math.round(fraction * 100)}%`}
        onPress={cancelDownload}
        action={
          <IconButton
            icon="stop-circle"
            accessibilityLabel="Cancel download"
            onPress={cancelDownload}
          />
        }
      />
    );
  }
  const status = error ? getErrorMessage(error) : 'Loading…';
  return (
    <FileRow
      name={name}
      detail={media ? formatFileSize(media.sizeBytes) : status}
      onPress={() => shareMedia(mediaId)}
      action={
        onRemove && (
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={`Remove ${name}`}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
