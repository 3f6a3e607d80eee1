from uuid import UUID

from fastapi import APIRouter

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.comments import service
from hedgerow.comments.schemas import Comment, CommentCreate, CommentPage
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.core.pagination import PageQuery

router = APIRouter(prefix="/posts/{post_id}/comments", tags=["posts"])


@router.get("")
def list_comments(
    session: DatabaseSession, user_id: CurrentUserId, post_id: UUID, page: PageQuery
) -> CommentPage:
    """List the post's comments, newest first."""
    return service.list_comments(session, user_id, post_id, page)


@router.post("", status_code=201)
def create_comment(
    session: DatabaseSession, user_id: CurrentUserId, post_id: UUID, body: CommentCreate
) -> Comment:
    return service.create_comment(session, user_id, post_id, body)


@router.delete("/{comment_id}", status_code=204)
def delete_comment(
    session: DatabaseSession, user_id: CurrentUserId, post_id: UUID, comment_id: UUID
) -> None:
    service.delete_comment(session, user_id, post_id, comment_id)
