"""The read side of delta sync."""

from bisect import bisect_right
from itertools import accumulate
from typing import NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import ColumnElement, Connection, and_, case, func, or_, select
from sqlalchemy.orm import Session

from hedgerow.core.pagination import build_keyset_condition
from hedgerow.sync.cursors import SyncCursor, decode_sync_cursor, encode_sync_cursor
from hedgerow.sync.models import PointDocumentRecord
from hedgerow.sync.schemas import Owner, SyncPage
from hedgerow.sync.scopes import SyncScope, get_scope, list_scopes

MAX_PAGE_ROW_COUNT = 10_000
# Below MAX_GROUP_CONCAT_BYTES, past which the database would truncate the page.
MAX_PAGE_BYTES = 12 * 1024 * 1024
SYNC_ORDER = (PointDocumentRecord.revision, PointDocumentRecord.point_id)

# The database joins the rows, because the driver takes longer over 10,000 values than over one.
JOINED_CHANGES = select(
    func.group_concat(PointDocumentRecord.document),
    func.group_concat(case((PointDocumentRecord.size_bytes == 0, PointDocumentRecord.point_id))),
)


class Changes(NamedTuple):
    joined_documents: bytes
    removed_ids: list[UUID]
    end: SyncCursor


def list_owners(session: Session, user_id: UUID) -> list[Owner]:
    scopes = sorted(list_scopes(session, user_id), key=lambda scope: scope.owner_id != user_id)
    return [
        Owner(
            id=scope.owner_id,
            display_name=scope.owner_name,
            sync_cursor=encode_sync_cursor(scope.end_cursor),
        )
        for scope in scopes
    ]


def read_sync_page(
    connection: Connection, user_id: UUID, owner_id: UUID, cursor: str | None
) -> bytes:
    """Return `SyncPage` JSON. The stored documents pass through without being parsed.

    A point that changes meanwhile moves past `scope.revision`, so the next sync delivers it.
    """
    scope = get_scope(connection, user_id, owner_id)
    start = decode_sync_cursor(cursor) if cursor else scope.start_cursor
    is_reset = not scope.accepts_cursor(start)
    if is_reset:
        start = scope.start_cursor
    changes = _read_changes(connection, scope, start)

    page = SyncPage(
        points=[],
        removed_ids=changes.removed_ids,
        role=scope.role,
        point_roles=scope.point_roles,
        sync_cursor=encode_sync_cursor(changes.end),
        has_more=changes.end != scope.end_cursor,
        is_reset=is_reset,
    )
    points = orjson.Fragment(b"[%b]" % changes.joined_documents)
    return orjson.dumps(page.model_dump(mode="json") | {"points": points})


def _read_changes(connection: Connection, scope: SyncScope, start: SyncCursor) -> Changes:
    if start == scope.end_cursor:
        return Changes(b"", [], start)

    end = _find_row_limit_end(connection, scope, start)
    fits_one_page = func.coalesce(func.sum(PointDocumentRecord.size_bytes), 0) <= MAX_PAGE_BYTES
    page_changes = JOINED_CHANGES.where(_match_range(scope, start, end))
    row = connection.execute(page_changes.having(fits_one_page)).one_or_none()
    if row is None:
        end = _find_byte_limit_end(connection, scope, start)
        row = connection.execute(JOINED_CHANGES.where(_match_range(scope, start, end))).one()

    joined_documents, joined_ids = row
    removed_ids = [*map(UUID, joined_ids.split(","))] if joined_ids else []
    return Changes(joined_documents or b"", removed_ids, end)


def _find_row_limit_end(connection: Connection, scope: SyncScope, start: SyncCursor) -> SyncCursor:
    """Return the position of row MAX_PAGE_ROW_COUNT, or the scope's end if no row follows it."""
    rows = connection.execute(
        select(*SYNC_ORDER)
        .where(_match_range(scope, start, scope.end_cursor))
        .order_by(*SYNC_ORDER)
        .offset(MAX_PAGE_ROW_COUNT - 1)
        .limit(2)
    ).all()
    if len(rows) < 2:
        return scope.end_cursor
    return start._replace(revision=rows[0].revision, point_id=rows[0].point_id)


def _find_byte_limit_end(connection: Connection, scope: SyncScope, start: SyncCursor) -> SyncCursor:
    """Return the last position within the page limits. A page has at least one row."""
    rows = connection.execute(
        select(*SYNC_ORDER, PointDocumentRecord.size_bytes)
        .where(_match_range(scope, start, scope.end_cursor))
        .order_by(*SYNC_ORDER)
        .limit(MAX_PAGE_ROW_COUNT)
    ).all()
    if not rows:
        return scope.end_cursor
    running_bytes = list(accumulate(row.size_bytes for row in rows))
    last_row = rows[max(bisect_right(running_bytes, MAX_PAGE_BYTES), 1) - 1]
    return start._replace(revision=last_row.revision, point_id=last_row.point_id)


def _match_range(scope: SyncScope, start: SyncCursor, end: SyncCursor) -> ColumnElement[bool]:
    """Match the caller's documents and tombstones after `start`, up to and including `end`."""
    revision, point_id = SYNC_ORDER
    condition = and_(
        PointDocumentRecord.owner_id == scope.owner_id,
        build_keyset_condition(SYNC_ORDER, (start.revision, start.point_id)),
        # Not the negated keyset condition, with which MySQL reads on to the revision's last row.
        or_(revision < end.revision, and_(revision == end.revision, point_id <= end.point_id)),
        or_(PointDocumentRecord.size_bytes > 0, revision > start.base_revision),
    )
    if scope.role is None:
        return and_(condition, point_id.in_(scope.point_roles))
    return condition
