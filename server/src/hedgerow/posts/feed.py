"""Selects the ids of a feed page without reading posts that the caller cannot see."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select, union_all
from sqlalchemy.orm import Session

from hedgerow.core.cursors import decode_cursor, encode_cursor
from hedgerow.core.pagination import PageRequest, build_keyset_condition
from hedgerow.posts.models import PostRecord
from hedgerow.sync.scopes import list_scopes

SORT_COLUMNS = (PostRecord.created_at, PostRecord.id)
CURSOR_ADAPTER = TypeAdapter(tuple[datetime, UUID])
# Hundreds of single-point shares come from spots that were shared with one post each. Sorting all
# their posts is faster than one subquery for each.
MAX_POINT_RANGE_COUNT = 50


def fetch_feed_ids(
    session: Session, user_id: UUID, page: PageRequest
) -> tuple[list[UUID], str | None]:
    """Return one page of post ids, newest first, and the next cursor.

    One filtered scan by time would read the whole table for a user who sees few posts. So each
    grant contributes at most one page from its own index range, and the ranges are merged.
    """
    newest_keys = (
        select(*SORT_COLUMNS)
        .order_by(*(column.desc() for column in SORT_COLUMNS))
        .limit(page.limit + 1)
    )
    if page.cursor:
        last_key = decode_cursor(CURSOR_ADAPTER, page.cursor)
        is_older = build_keyset_condition(SORT_COLUMNS, last_key, descending=True)
        newest_keys = newest_keys.where(is_older)
    merged = union_all(
        *map(newest_keys.where, _build_range_conditions(session, user_id))
    ).subquery()
    keys = session.execute(
        select(merged).order_by(*(column.desc() for column in merged.c)).limit(page.limit + 1)
    ).all()

    post_ids = [key.id for key in keys[: page.limit]]
    if len(keys) <= page.limit:
        return post_ids, None
    return post_ids, encode_cursor(CURSOR_ADAPTER, (keys[-2].created_at, keys[-2].id))


def _build_range_conditions(session: Session, user_id: UUID) -> list[ColumnElement[bool]]:
    """Return disjoint conditions that together match the posts visible to `user_id`."""
    scopes = list_scopes(session, user_id)
    conditions = [PostRecord.point_owner_id == scope.owner_id for scope in scopes if scope.role]
    point_ids = [point_id for scope in scopes if not scope.role for point_id in scope.point_roles]
    if len(point_ids) > MAX_POINT_RANGE_COUNT:
        return [*conditions, PostRecord.point_id.in_(point_ids)]
    return [*conditions, *(PostRecord.point_id == point_id for point_id in point_ids)]
