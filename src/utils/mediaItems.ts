import type {Attachment, MediaItem} from '../types/media';

export function isAttachment(item: MediaItem): item is Attachment {
  return typeof item !== 'string';
}

export function getMediaId(item: MediaItem): string {
  return isAttachment(item) ? item.id : item;
}

/** Returns a key that stays the same when an attachment gets a new id. */
export function getItemKey(item: MediaItem): string {
  return isAttachment(item) ? item.path : item;
}

/** Returns `items` with `attachment` in place of its earlier state. */
export function replaceAttachment<Item extends MediaItem>(
  items: Item[],
  attachment: Attachment,
): (Item | Attachment)[] {
  return items.map(item =>
    getItemKey(item) === attachment.path ? attachment : item,
  );
}
