import type {Draft, PostDraft} from '../types/draft';
import type {Attachment} from '../types/media';
import type {CachedPoint} from '../types/point';
import {isAttachment} from './mediaItems';
import {canEditPoint} from './pointRules';
import {describeMedia} from './postRules';

const TARGET_NEEDED = 'Needs another point';

export function getDraftPointId(draft: Draft): string | null {
  if (draft.kind === 'edit') {
    return draft.id;
  }
  return draft.target?.type === 'point' ? draft.target.pointId : null;
}

export function listDraftAttachments(draft: Draft): Attachment[] {
  return draft.kind === 'post'
    ? draft.attachments
    : Object.values(draft.values.inputs).flat().filter(isAttachment);
}

/** Returns the local picture of the draft's first photo or video, if it has one. */
export function getDraftCoverPath(draft: Draft) {
  const [cover] = listDraftAttachments(draft);
  return cover?.kind === 'image' ? cover.path : cover?.posterPath;
}

function describePostStatus({target, sentBody}: PostDraft, pointName?: string) {
  if (sentBody) {
    return 'Not confirmed yet';
  }
  if (target?.type === 'point') {
    return pointName ? `Post on ${pointName}` : TARGET_NEEDED;
  }
  return target ? 'Post on a new spot' : 'No place chosen';
}

/** `point` is the cached point that `getDraftPointId` names. */
export function describeDraft(draft: Draft, point: CachedPoint | undefined) {
  const pointName = point && canEditPoint(point.role) ? point.name : undefined;
  if (draft.kind === 'edit') {
    return {
      title: draft.base.name,
      status: pointName ? 'Unsaved changes' : TARGET_NEEDED,
    };
  }
  const {caption, attachments} = draft;
  return {
    title:
      caption.trim() ||
      (attachments.length > 0 ? describeMedia(attachments) : 'New post'),
    status: describePostStatus(draft, pointName),
  };
}
