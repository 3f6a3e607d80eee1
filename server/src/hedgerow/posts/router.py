from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from hedgerow.auth.dependencies import CurrentUserId
from hedgerow.core.dependencies import DatabaseSession
from hedgerow.core.pagination import PageQuery
from hedgerow.posts import queries, service
from hedgerow.posts.schemas import PointPostPage, Post, PostAudience, PostCreate, PostPage

router = APIRouter(tags=["posts"])


@router.post("/posts", status_code=201)
def create_post(session: DatabaseSession, user_id: CurrentUserId, body: PostCreate) -> Post:
    service.create_post(session, user_id, body)
    return queries.load_post(session, user_id, body.id)


@router.get("/posts")
def list_feed(session: DatabaseSession, user_id: CurrentUserId, page: PageQuery) -> PostPage:
    """List the posts of every point that the caller can see, newest first."""
    return queries.list_feed(session, user_id, page)


@router.get("/posts/{post_id}")
def get_post(session: DatabaseSession, user_id: CurrentUserId, post_id: UUID) -> Post:
    return queries.get_post(session, user_id, post_id)


@router.delete("/posts/{post_id}", status_code=204)
def delete_post(session: DatabaseSession, user_id: CurrentUserId, post_id: UUID) -> None:
    service.delete_post(session, user_id, post_id)


@router.put("/posts/{post_id}/like")
def add_like(session: DatabaseSession, user_id: CurrentUserId, post_id: UUID) -> Post:
    service.add_like(session, user_id, post_id)
    return queries.load_post(session, user_id, post_id)


@router.delete("/posts/{post_id}/like")
def remove_like(session: DatabaseSession, user_id: CurrentUserId, post_id: UUID) -> Post:
    service.remove_like(session, user_id, post_id)
    return queries.load_post(session, user_id, post_id)


@router.get("/points/{point_id}/posts")
def list_point_posts(
    session: DatabaseSession, user_id: CurrentUserId, point_id: UUID, page: PageQuery
) -> PointPostPage:
    """List the point's posts, newest first."""
    return queries.list_point_posts(session, user_id, point_id, page)


@router.get("/post-audience")
def get_post_audience(
    session: DatabaseSession,
    user_id: CurrentUserId,
    point_id: Annotated[UUID | None, Query(alias="pointId")] = None,
) -> PostAudience:
    """List who would see the caller's post on `pointId`, or without it, on a new spot."""
    return queries.get_audience(session, user_id, point_id)
