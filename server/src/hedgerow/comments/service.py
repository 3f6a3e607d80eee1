from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, joinedload

from hedgerow.comments.models import CommentRecord
from hedgerow.comments.schemas import Comment, CommentCreate, CommentPage
from hedgerow.core.errors import ForbiddenError, NotFoundError
from hedgerow.core.idempotency import claim_id
from hedgerow.core.pagination import PageRequest, fetch_page
from hedgerow.posts.queries import can_moderate_post, require_post
from hedgerow.posts.service import lock_post, publish_post_change

COMMENTS = (
    select(CommentRecord)
    .options(joinedload(CommentRecord.author))
    .execution_options(populate_existing=True)
)
POST_COMMENT = COMMENTS.filter_by(post_id=bindparam("post_id"), id=bindparam("comment_id"))


def list_comments(session: Session, user_id: UUID, post_id: UUID, page: PageRequest) -> CommentPage:
    require_post(session, user_id, post_id)
    sort_columns = [CommentRecord.created_at, CommentRecord.id]
    statement = COMMENTS.where(CommentRecord.post_id == post_id)
    rows, next_cursor = fetch_page(session, statement, page, sort_columns, descending=True)
    items = [Comment.model_validate(comment) for (comment,) in rows]
    return CommentPage(items=items, next_cursor=next_cursor)


def create_comment(session: Session, user_id: UUID, post_id: UUID, body: CommentCreate) -> Comment:
    post = lock_post(session, user_id, post_id)
    if not claim_id(session, CommentRecord, body.id, user_id, f"{post_id}:{body.body}"):
        session.add(CommentRecord(id=body.id, post_id=post_id, author_id=user_id, body=body.body))
        publish_post_change(session, post)
    return Comment.model_validate(_require_comment(session, post_id, body.id))


def delete_comment(session: Session, user_id: UUID, post_id: UUID, comment_id: UUID) -> None:
    post = lock_post(session, user_id, post_id)
    comment = _require_comment(session, post_id, comment_id)
    if comment.author_id != user_id and not can_moderate_post(user_id, post):
        raise ForbiddenError(
            f"Only its author, the post's author or the point's owner can delete {comment_id}."
        )
    session.delete(comment)
    publish_post_change(session, post)


def _require_comment(session: Session, post_id: UUID, comment_id: UUID) -> CommentRecord:
    comment = session.scalar(POST_COMMENT, {"post_id": post_id, "comment_id": comment_id})
    if comment is None:
        raise NotFoundError(f"Comment {comment_id} does not exist.")
    return comment
