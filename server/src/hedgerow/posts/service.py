from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, delete, select, union
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from hedgerow.access.roles import Role
from hedgerow.access.visibility import get_audience_ids
from hedgerow.comments.models import CommentRecord
from hedgerow.core.errors import ForbiddenError, ValidationFailedError
from hedgerow.core.idempotency import claim_id
from hedgerow.events.publisher import publish_event
from hedgerow.events.schemas import Event, EventType
from hedgerow.media.models import HolderType
from hedgerow.media.references import (
    MediaHolder,
    MediaSelection,
    remove_holder_references,
    replace_references,
)
from hedgerow.media.schemas import MediaKind
from hedgerow.points.service import lock_point
from hedgerow.posts.models import LikeRecord, PostRecord
from hedgerow.posts.queries import can_moderate_post, require_post
from hedgerow.posts.schemas import PostCreate
from hedgerow.posts.spots import create_spot
from hedgerow.sync.revisions import lock_owners

LOCK_POST = select(PostRecord.id).filter_by(id=bindparam("post_id")).with_for_update()
INSERT_LIKE = insert(LikeRecord).on_duplicate_key_update(user_id=LikeRecord.user_id)
DELETE_LIKE = delete(LikeRecord).filter_by(
    post_id=bindparam("post_id"), user_id=bindparam("user_id")
)


def create_post(session: Session, user_id: UUID, body: PostCreate) -> None:
    if claim_id(session, PostRecord, body.id, user_id, body.model_dump_json()):
        require_post(session, user_id, body.id)  # The point may have been unshared since.
        return
    point_id = _resolve_point_id(session, user_id, body)
    owner_id = lock_point(session, user_id, point_id, Role.EDITOR)
    post = PostRecord(
        id=body.id,
        author_id=user_id,
        point_id=point_id,
        point_owner_id=owner_id,
        caption=body.caption,
    )
    session.add(post)
    selection = MediaSelection("mediaIds", body.media_ids, [MediaKind.IMAGE, MediaKind.VIDEO])
    replace_references(
        session, user_id, MediaHolder(HolderType.POST, post.id, point_id), [selection]
    )
    publish_post_change(session, post)


def delete_post(session: Session, user_id: UUID, post_id: UUID) -> None:
    # Media references change, and those need the owner's lock.
    lock_owners(session, require_post(session, user_id, post_id).point_owner_id)
    post = lock_post(session, user_id, post_id)
    if not can_moderate_post(user_id, post):
        raise ForbiddenError(f"Only the author or the point's owner can delete post {post_id}.")
    publish_post_change(session, post)
    _delete_posts(session, [post_id])


def remove_author(session: Session, user_id: UUID, *, keep_posts: bool) -> None:
    """Call before deleting the account. Without `keep_posts`, its posts and comments go too."""
    is_own_post = PostRecord.author_id == user_id
    is_own_comment = CommentRecord.author_id == user_id
    owner_ids = union(
        select(PostRecord.point_owner_id).where(is_own_post),
        select(PostRecord.point_owner_id).join(CommentRecord).where(is_own_comment),
    )
    for owner_id in session.scalars(owner_ids).all():
        event = Event(type=EventType.POSTS_CHANGED, owner_id=owner_id)
        publish_event(session, get_audience_ids(session, owner_id), event)
    if not keep_posts:
        session.execute(delete(CommentRecord).where(is_own_comment))
        _delete_posts(session, session.scalars(select(PostRecord.id).where(is_own_post)).all())


def add_like(session: Session, user_id: UUID, post_id: UUID) -> None:
    post = lock_post(session, user_id, post_id)
    session.connection().execute(INSERT_LIKE, {"post_id": post_id, "user_id": user_id})
    publish_post_change(session, post)


def remove_like(session: Session, user_id: UUID, post_id: UUID) -> None:
    post = lock_post(session, user_id, post_id)
    session.connection().execute(DELETE_LIKE, {"post_id": post_id, "user_id": user_id})
    publish_post_change(session, post)


def lock_post(session: Session, user_id: UUID, post_id: UUID) -> PostRecord:
    """Return the post, which nobody else can delete until the commit.

    It takes no owner lock, so that likes and comments do not queue behind the farm's edits.
    """
    session.connection().execute(LOCK_POST, {"post_id": post_id})
    return require_post(session, user_id, post_id)


def publish_post_change(session: Session, post: PostRecord) -> None:
    event = Event(type=EventType.POSTS_CHANGED, point_id=post.point_id, post_id=post.id)
    publish_event(session, get_audience_ids(session, post.point_owner_id, [post.point_id]), event)


def _delete_posts(session: Session, post_ids: Collection[UUID]) -> None:
    remove_holder_references(session, HolderType.POST, post_ids)
    session.execute(delete(PostRecord).where(PostRecord.id.in_(post_ids)))


def _resolve_point_id(session: Session, user_id: UUID, body: PostCreate) -> UUID:
    if body.point_id and not body.new_spot:
        return body.point_id
    if body.new_spot and not body.point_id:
        return create_spot(session, user_id, body.new_spot, body.caption)
    raise ValidationFailedError({"pointId": "Choose either a point or a new spot."})
