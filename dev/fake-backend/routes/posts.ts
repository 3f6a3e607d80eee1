import type {Context, Hono} from 'hono';
import {randomUUID} from 'node:crypto';
import type {Post, PostCreate} from '../../../src/types/post';
import {findRole, getAudienceIds, requirePoint} from '../access';
import {
  createForbiddenError,
  createValidationError,
  requireFound,
} from '../errors';
import {publishEvent} from '../events';
import {claimId} from '../idempotency';
import {checkMediaSelection} from '../mediaReferences';
import {selectPage} from '../pagination';
import {buildPoint} from '../pointContent';
import {savePoint} from '../pointStorage';
import {areFriends} from '../relationships';
import type {State} from '../state';
import {getCallerId} from '../tokens';
import {parseText} from '../validation';
import {saveShare} from './shares';
import {findUserSummary} from './users';

export interface PostRecord extends Pick<
  Post,
  'id' | 'authorId' | 'pointId' | 'caption' | 'mediaIds' | 'createdAt'
> {
  likerIds: Set<string>;
}

function serializePost(
  state: State,
  userId: string,
  {likerIds, ...post}: PostRecord,
): Post {
  const {point} = requirePoint(state, userId, post.pointId);
  const author = findUserSummary(state, post.authorId);
  const comments = [...state.comments.values()];
  return {
    ...post,
    author,
    authorId: author?.id ?? null,
    pointName: point.name,
    media: post.mediaIds.map(id => state.media.get(id)!.media),
    likeCount: [...likerIds].filter(id => state.users.has(id)).length,
    commentCount: comments.filter(({postId}) => postId === post.id).length,
    isLiked: likerIds.has(userId),
    canDelete: userId === post.authorId || userId === point.ownerId,
  };
}

/** Returns the caller's view of the post that the route's `postId` names, or answers 404. */
export function requirePost(state: State, context: Context): Post {
  const userId = getCallerId(state, context);
  const record = requireFound(state.posts.get(context.req.param('postId')!));
  return serializePost(state, userId, record);
}

export function publishPostChange(state: State, {id, pointId}: Post): void {
  publishEvent(state, getAudienceIds(state, state.points.get(pointId)!.point), {
    type: 'posts_changed',
    pointId,
    postId: id,
  });
}

/** Returns the posts that `userId` can see, newest first. */
function listVisiblePosts(state: State, userId: string): Post[] {
  return [...state.posts.values()]
    .filter(({pointId}) => {
      const record = state.points.get(pointId);
      return record && findRole(state, userId, record.point);
    })
    .map(post => serializePost(state, userId, post))
    .reverse();
}

function checkPost(state: State, userId: string, body: PostCreate): void {
  const {mediaIds, pointId = null, newSpot} = body;
  if (mediaIds.length < 1 || mediaIds.length > 10) {
    throw createValidationError('mediaIds', 'Add 1 to 10 photos or videos.');
  }
  if (Boolean(pointId) === Boolean(newSpot)) {
    throw createValidationError('pointId', 'Choose a point or a new spot.');
  }
  if (pointId) {
    requirePoint(state, userId, pointId, 'editor');
  }
  if (
    newSpot?.shareWithUserId &&
    !areFriends(state, userId, newSpot.shareWithUserId)
  ) {
    throw createValidationError(
      'newSpot.shareWithUserId',
      'You can share only with friends.',
    );
  }
  checkMediaSelection(state, userId, {
    errorPath: 'mediaIds',
    mediaIds,
    allowedKinds: ['image', 'video'],
    pointId,
  });
}

/** Unlike the server, the fake cuts the name at a code point. */
function createSpot(
  state: State,
  ownerId: string,
  {lat, lng, shareWithUserId}: NonNullable<PostCreate['newSpot']>,
  caption: string,
): string {
  const point = buildPoint(ownerId, {
    id: randomUUID(),
    name: [...caption].slice(0, 40).join('') || 'Post spot',
    geometry: {type: 'Point', coordinates: [lng, lat]},
  });
  savePoint(state, point, ownerId);
  if (shareWithUserId) {
    saveShare(state, {
      id: randomUUID(),
      ownerId,
      role: 'viewer',
      granteeUserId: shareWithUserId,
      granteeGroupId: null,
      pointId: point.id,
      createdAt: point.createdAt,
    });
  }
  return point.id;
}

export function addPostRoutes(app: Hono, state: State): void {
  app.post('/posts', async context => {
    const userId = getCallerId(state, context);
    const body = await context.req.json<PostCreate>();
    const caption = parseText('caption', body.caption ?? '', 0, 1000);
    checkPost(state, userId, body);
    const record = claimId(state, state.posts, userId, body) ?? {
      id: body.id,
      authorId: userId,
      pointId:
        body.pointId ?? createSpot(state, userId, body.newSpot!, caption),
      caption,
      mediaIds: body.mediaIds,
      createdAt: new Date().toISOString(),
      likerIds: new Set<string>(),
    };
    state.posts.set(record.id, record);
    const post = serializePost(state, userId, record);
    publishPostChange(state, post);
    return context.json(post, 201);
  });

  app.get('/posts', context =>
    context.json(
      selectPage(context, listVisiblePosts(state, getCallerId(state, context))),
    ),
  );

  app.get('/posts/:postId', context =>
    context.json(requirePost(state, context)),
  );

  app.delete('/posts/:postId', context => {
    const post = requirePost(state, context);
    if (!post.canDelete) {
      throw createForbiddenError('delete this post');
    }
    state.posts.delete(post.id);
    publishPostChange(state, post);
    return context.body(null, 204);
  });

  app.on(['PUT', 'DELETE'], '/posts/:postId/like', context => {
    const post = requirePost(state, context);
    const {likerIds} = state.posts.get(post.id)!;
    const operation = context.req.method === 'PUT' ? 'add' : 'delete';
    likerIds[operation](getCallerId(state, context));
    publishPostChange(state, post);
    return context.json(requirePost(state, context));
  });

  app.get('/points/:pointId/posts', context => {
    const userId = getCallerId(state, context);
    const {point} = requirePoint(state, userId, context.req.param('pointId'));
    const posts = listVisiblePosts(state, userId).filter(
      post => post.pointId === point.id,
    );
    return context.json({
      ...selectPage(context, posts),
      totalCount: posts.length,
    });
  });

  app.get('/post-audience', context => {
    const userId = getCallerId(state, context);
    const pointId = context.req.query('pointId');
    const point = pointId
      ? requirePoint(state, userId, pointId, 'editor').point
      : {id: randomUUID(), ownerId: userId};
    const users = getAudienceIds(state, point)
      .filter(id => id !== userId)
      .map(id => findUserSummary(state, id)!)
      .sort((first, second) =>
        first.displayName.localeCompare(second.displayName),
      );
    return context.json({users});
  });
}
