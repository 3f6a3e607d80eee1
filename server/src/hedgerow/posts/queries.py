from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import Session, joinedload

from hedgerow.access.roles import Role
from hedgerow.access.visibility import CALLER_ROLE, get_audience_ids, require_point
from hedgerow.comments.models import CommentRecord
from hedgerow.core.errors import NotFoundError
from hedgerow.core.pagination import PageRequest, fetch_page
from hedgerow.media.models import HolderType
from hedgerow.media.references import load_held_media
from hedgerow.media.schemas import Media
from hedgerow.points.models import PointRecord
from hedgerow.posts.feed import SORT_COLUMNS, fetch_feed_ids
from hedgerow.posts.models import LikeRecord, PostRecord
from hedgerow.posts.schemas import PointPostPage, Post, PostAudience, PostPage
from hedgerow.users.models import UserRecord
from hedgerow.users.schemas import UserSummary

LIKE_COUNT = select(func.count()).where(LikeRecord.post_id == PostRecord.id).scalar_subquery()
COMMENT_COUNT = select(func.count()).where(CommentRecord.post_id == PostRecord.id).scalar_subquery()
IS_LIKED = exists().where(
    LikeRecord.post_id == PostRecord.id, LikeRecord.user_id == bindparam("user_id")
)
VISIBLE_POST = (
    select(PostRecord)
    .join(PointRecord)
    .where(PostRecord.id == bindparam("post_id"), CALLER_ROLE.is_not(None))
)
POST_DETAILS = (
    select(PostRecord, PointRecord.name, LIKE_COUNT, COMMENT_COUNT, IS_LIKED)
    .join_from(PostRecord, PointRecord)
    .where(PostRecord.id.in_(bindparam("post_ids")))
    .options(joinedload(PostRecord.author))
    .execution_options(populate_existing=True)
)


def require_post(session: Session, user_id: UUID, post_id: UUID) -> PostRecord:
    """Return the post, or raise 404 if its point is not visible to `user_id`."""
    post = session.scalar(VISIBLE_POST, {"user_id": user_id, "post_id": post_id})
    if post is None:
        raise _build_not_found_error(post_id)
    return post


def can_moderate_post(user_id: UUID, post: PostRecord) -> bool:
    """Return whether `user_id` may delete the post and any of its comments."""
    return user_id in (post.author_id, post.point_owner_id)


def get_post(session: Session, user_id: UUID, post_id: UUID) -> Post:
    require_post(session, user_id, post_id)
    return load_post(session, user_id, post_id)


def load_post(session: Session, user_id: UUID, post_id: UUID) -> Post:
    """Load a post whose visibility is already checked."""
    posts = _load_posts(session, user_id, [post_id])
    if not posts:
        raise _build_not_found_error(post_id)
    return posts[0]


def list_feed(session: Session, user_id: UUID, page: PageRequest) -> PostPage:
    post_ids, next_cursor = fetch_feed_ids(session, user_id, page)
    return PostPage(items=_load_posts(session, user_id, post_ids), next_cursor=next_cursor)


def list_point_posts(
    session: Session, user_id: UUID, point_id: UUID, page: PageRequest
) -> PointPostPage:
    require_point(session, user_id, point_id)
    statement = select(PostRecord.id).where(PostRecord.point_id == point_id)
    rows, next_cursor = fetch_page(session, statement, page, SORT_COLUMNS, descending=True)
    return PointPostPage(
        items=_load_posts(session, user_id, [post_id for (post_id,) in rows]),
        next_cursor=next_cursor,
        total_count=session.scalars(statement.with_only_columns(func.count(PostRecord.id))).one(),
    )


def get_audience(session: Session, user_id: UUID, point_id: UUID | None) -> PostAudience:
    if point_id:
        owner_id = require_point(session, user_id, point_id, Role.EDITOR)
        audience_ids = get_audience_ids(session, owner_id, [point_id])
    else:
        audience_ids = get_audience_ids(session, user_id, point_ids=[])
    users = session.scalars(
        select(UserRecord)
        .where(UserRecord.id.in_(audience_ids - {user_id}))
        .order_by(UserRecord.search_key)
    )
    return PostAudience(users=[UserSummary.model_validate(user) for user in users])


def _load_posts(session: Session, user_id: UUID, post_ids: Sequence[UUID]) -> list[Post]:
    """Load posts whose visibility is already checked, in two queries. Deleted ones are omitted."""
    media_by_post_id = load_held_media(session, HolderType.POST, post_ids)
    rows = session.execute(POST_DETAILS, {"user_id": user_id, "post_ids": post_ids})
    posts = {
        post.id: Post(
            id=post.id,
            author_id=post.author_id,
            author=UserSummary.model_validate(post.author) if post.author else None,
            point_id=post.point_id,
            point_name=point_name,
            caption=post.caption,
            media_ids=[media.id for media in media_by_post_id[post.id]],
            media=[Media.model_validate(media) for media in media_by_post_id[post.id]],
            created_at=post.created_at,
            like_count=like_count,
            comment_count=comment_count,
            is_liked=has_like,
            can_delete=can_moderate_post(user_id, post),
        )
        for post, point_name, like_count, comment_count, has_like in rows
    }
    return [posts[post_id] for post_id in post_ids if post_id in posts]


def _build_not_found_error(post_id: UUID) -> NotFoundError:
    return NotFoundError(f"Post {post_id} does not exist.")
