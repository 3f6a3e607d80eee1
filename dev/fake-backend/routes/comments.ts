import type {Hono} from 'hono';
import type {Comment, CommentCreate} from '../../../src/types/post';
import {createForbiddenError, requireFound} from '../errors';
import {claimId} from '../idempotency';
import {selectPage} from '../pagination';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {parseText} from '../validation';
import {publishPostChange, requirePost} from './posts';
import {findUserSummary} from './users';

export type CommentRecord = Omit<Comment, 'author'>;

function serializeComment(state: State, comment: CommentRecord): Comment {
  const author = findUserSummary(state, comment.authorId);
  return {...comment, author, authorId: author?.id ?? null};
}

/** Returns the post's comments, newest first. */
function listComments(state: State, postId: string): Comment[] {
  return [...state.comments.values()]
    .filter(comment => comment.postId === postId)
    .map(comment => serializeComment(state, comment))
    .reverse();
}

/** Deletes the posts and comments of `userId`. */
export function removeAuthoredContent(state: State, userId: string): void {
  for (const records of [state.posts, state.comments]) {
    for (const {id, authorId} of records.values()) {
      if (authorId === userId) {
        records.delete(id);
      }
    }
  }
}

export function addCommentRoutes(app: Hono, state: State): void {
  app.get('/posts/:postId/comments', context => {
    const comments = listComments(state, requirePost(state, context).id);
    return context.json(selectPage(context, comments));
  });

  app.post('/posts/:postId/comments', async context => {
    const post = requirePost(state, context);
    const authorId = getCallerId(state, context);
    const {id, body} = await context.req.json<CommentCreate>();
    const content = {
      id,
      postId: post.id,
      body: parseText('body', body, 1, 500),
    };
    const comment = claimId(state, state.comments, authorId, content) ?? {
      ...content,
      authorId,
      createdAt: new Date().toISOString(),
    };
    state.comments.set(id, comment);
    publishPostChange(state, post);
    return context.json(serializeComment(state, comment), 201);
  });

  app.delete('/posts/:postId/comments/:commentId', context => {
    const post = requirePost(state, context);
    const comment = requireFound(
      listComments(state, post.id).find(
        ({id}) => id === context.req.param('commentId'),
      ),
    );
    if (!post.canDelete && comment.authorId !== getCallerId(state, context)) {
      throw createForbiddenError('delete this comment');
    }
    state.comments.delete(comment.id);
    publishPostChange(state, post);
    return context.body(null, 204);
  });
}
