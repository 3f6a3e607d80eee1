import {AttachmentFileList} from '../../../components/media/AttachmentFileList';
import {AttachmentGrid} from '../../../components/media/AttachmentGrid';
import type {AttachmentUpload} from '../../../hooks/useAttachmentUpload';
import type {MediaItem, MediaKind} from '../../../types/media';
import {MAX_MEDIA_PER_FIELD} from '../../../utils/mediaRules';
import {toMediaItems, type FieldInput} from '../../../utils/pointForm';
import type {FieldInputProps} from './inputProps';

interface MediaValueInputProps extends FieldInputProps<FieldInput> {
  kind: MediaKind;
  upload: AttachmentUpload;
}

export function MediaValueInput({
  kind,
  input,
  onChange,
  ...otherProps
}: MediaValueInputProps) {
  const listProps = {
    ...otherProps,
    items: toMediaItems(input),
    maxCount: MAX_MEDIA_PER_FIELD,
    onChange: (items: MediaItem[]) => onChange(items.length > 0 ? items : ''),
  };
  return kind === 'file' ? (
    <AttachmentFileList {...listProps} />
  ) : (
    <AttachmentGrid kinds={[kind]} {...listProps} />
  );
}
