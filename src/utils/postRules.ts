import type {PostDraft} from '../types/draft';
import type {MediaKind} from '../types/media';
import {MEDIA_NOUNS} from './mediaRules';
import {findTextError} from './validation';

export const MAX_POST_MEDIA_COUNT = 10;

export function findCaptionError(caption: string): string | undefined {
  return findTextError(caption, {maxLength: 1000});
}

export function findCommentError(body: string): string | undefined {
  return findTextError(body, {maxLength: 500});
}

export function hasPostContent({caption, attachments}: PostDraft): boolean {
  return caption.trim() !== '' || attachments.length > 0;
}

/** Returns "1 photo", "2 videos" or "3 photos and videos". */
export function describeMedia(items: {kind: MediaKind}[]): string {
  const plural = items.length === 1 ? '' : 's';
  const nouns = (['image', 'video'] as const)
    .filter(kind => items.some(item => item.kind === kind))
    .map(kind => `${MEDIA_NOUNS[kind]}${plural}`);
  return `${items.length} ${nouns.join(' and ') || 'photos'}`;
}

/** Returns "A, B and C", or "A, B and 4 others" when there are more than `maxCount` names. */
export function joinNames(names: string[], maxCount = names.length): string {
  const parts =
    names.length > maxCount
      ? [
          ...names.slice(0, maxCount - 1),
          `${names.length - maxCount + 1} others`,
        ]
      : names;
  return parts.length > 1
    ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`
    : parts.join('');
}
