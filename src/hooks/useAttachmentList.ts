import {useEffect, useRef} from 'react';
import type {Attachment, MediaItem, MediaKind} from '../types/media';
import {getItemKey} from '../utils/mediaItems';
import {useAttachmentPicker} from './useAttachmentPicker';
import type {AttachmentUpload} from './useAttachmentUpload';

export interface AttachmentListOptions<Item extends MediaItem> {
  /** The item's label, which tells several lists on one screen apart. */
  label?: string;
  items: Item[];
  maxCount: number;
  upload: AttachmentUpload;
  /** The form's own error for this list. */
  error?: string;
  onChange(items: (Item | Attachment)[]): void;
}

/** The actions and the message of a form's list of photos, videos or files. */
export function useAttachmentList<Item extends MediaItem>(
  kinds: MediaKind[],
  {
    label,
    items,
    maxCount,
    upload,
    error,
    onChange,
  }: AttachmentListOptions<Item>,
) {
  const {title, pickAttachments, isPicking, isDisabled, pickError} =
    useAttachmentPicker(kinds, upload);
  // The user can remove an item while picked files are still arriving.
  const itemsRef = useRef(items);
  useEffect(() => {
    itemsRef.current = items;
  }, [items]);
  const {failure} = upload;
  const hasFailedItem = items.some(item => getItemKey(item) === failure?.path);

  return {
    addLabel: label ? `${title} to ${label}` : title,
    canAddItems: items.length < maxCount,
    isPicking,
    isDisabled,
    message: (hasFailedItem ? failure?.message : pickError) ?? error,
    async addItems() {
      const attachments = await pickAttachments(maxCount - items.length);
      if (attachments.length > 0) {
        onChange([...itemsRef.current, ...attachments]);
      }
    },
    removeItem: (removedItem: MediaItem) =>
      onChange(items.filter(item => item !== removedItem)),
  };
}
