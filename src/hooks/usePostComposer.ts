import {useMutation, useQueryClient} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useState} from 'react';
import {ApiError, hasErrorCode} from '../services/api/apiError';
import {createPost} from '../services/api/posts';
import type {NewPostParams} from '../types/navigation';
import type {Post, PostCreate} from '../types/post';
import {FIELD_ZOOM} from '../utils/map/camera';
import {replaceAttachment} from '../utils/mediaItems';
import {findCaptionError} from '../utils/postRules';
import {buildQueryKey} from './queryKeys';
import {useAttachmentUpload} from './useAttachmentUpload';
import {useDiscardDraft} from './useDiscardDraft';
import {useMapActions} from './useMap';
import {usePostDraft} from './usePostDraft';
import {usePostTarget} from './usePostTarget';
import {useIsOnline} from './useRuntime';
import {useWorkspace} from './useWorkspace';

/** True when the server answered that this body creates no post. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    hasErrorCode(
      error,
      'validation_failed',
      'forbidden',
      'not_found',
      'id_conflict',
      'payload_too_large',
    )
  );
}

/** The new-post form: its draft, validation, uploads and the idempotent create. */
export function usePostComposer(params: NewPostParams, onPosted: () => void) {
  const {api, postCache, pointSync} = useWorkspace();
  const isOnline = useIsOnline();
  const {moveCamera} = useMapActions();
  const {draft, getDraft, saveChanges, updateDraft} = usePostDraft(params);
  const discardDraft = useDiscardDraft();
  const upload = useAttachmentUpload();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const queryClient = useQueryClient();
  const mutationKey = buildQueryKey('sendPost', draft.id);
  const submission = useMutation({
    mutationKey,
    mutationFn: sendDraft,
    onSuccess: finishPost,
  });
  const choice = usePostTarget(draft.target, target => {
    updateDraft({target});
    if (submission.isError) {
      submission.reset();
    }
  });

  function buildTarget(): Pick<PostCreate, 'pointId' | 'newSpot'> {
    const {newSpot, point, isSpotShared} = choice;
    if (!newSpot) {
      return {pointId: point?.id};
    }
    const shareWithUserId = isSpotShared ? newSpot.shareWithUserId : null;
    return {newSpot: {...newSpot.position, shareWithUserId}};
  }

  /** The draft holds `body` for as long as the outcome is unknown. */
  async function sendBody(body: PostCreate): Promise<Post> {
    await saveChanges({sentBody: body});
    try {
      return await createPost(api, body);
    } catch (error) {
      if (isRefusal(error)) {
        await saveChanges({sentBody: null});
        void pointSync.syncPoints();
      }
      throw error;
    }
  }

  /** Resolves to null when the user stops the upload. */
  async function sendDraft(): Promise<Post | null> {
    const {sentBody, caption, attachments} = getDraft();
    const target = buildTarget();
    if (!isOnline) {
      throw new ApiError('offline', 'No network to send a post.');
    }
    if (sentBody) {
      try {
        return await sendBody(sentBody);
      } catch (error) {
        // An error at `mediaIds` means that the uploads expired; they are sent again below.
        if (!(isRefusal(error) && 'mediaIds' in error.fieldErrors)) {
          throw error;
        }
      }
    }
    const uploaded = await upload.uploadAll(attachments, attachment =>
      updateDraft({
        attachments: replaceAttachment(getDraft().attachments, attachment),
      }),
    );
    const mediaIds = uploaded?.map(({id}) => id);
    return mediaIds
      ? sendBody({id: randomUUID(), caption, mediaIds, ...target})
      : null;
  }

  function finishPost(post: Post | null): void {
    if (!post) {
      return;
    }
    discardDraft(getDraft());
    postCache.storePost(post);
    const {target} = getDraft();
    if (target?.type === 'newSpot') {
      void pointSync.syncPoints();
      moveCamera({center: target.position, zoom: FIELD_ZOOM});
    }
  }

  const errors = {
    attachments:
      draft.attachments.length === 0
        ? 'Add at least one photo or video.'
        : undefined,
    caption: findCaptionError(draft.caption),
    target:
      choice.point || choice.newSpot
        ? undefined
        : 'Choose where this post belongs.',
  };
  const isValid = Object.values(errors).every(message => !message);

  function submitPost(): void {
    setHasSubmitted(true);
    // Unlike `isPending`, this also sees a tap that came before the last render.
    const isSending = queryClient.isMutating({mutationKey}) > 0;
    if (!isSending && (isValid || draft.sentBody)) {
      submission.mutate(undefined, {onSuccess: post => post && onPosted()});
    }
  }

  return {
    draft,
    updateDraft,
    discardDraft: () => discardDraft(getDraft()),
    choice,
    upload,
    errors: hasSubmitted
      ? errors
      : ({caption: errors.caption} as Partial<typeof errors>),
    isSending: submission.isPending,
    sendError: submission.error,
    submitPost,
  };
}

export type PostComposer = ReturnType<typeof usePostComposer>;
