from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter

from hedgerow.core.cursors import decode_cursor, encode_cursor

Revision = Annotated[int, Field(ge=0, lt=2**63)]
FIRST_POINT_ID = UUID(int=0)
LAST_POINT_ID = UUID(int=2**128 - 1)


class SyncCursor(NamedTuple):
    """Every change up to and including (`revision`, `point_id`) has been delivered."""

    # A hash of the database epoch and the caller's grants.
    scope_hash: str
    revision: Revision
    point_id: UUID
    # Tombstones up to this revision predate the full sync, so the caller must not learn of them.
    base_revision: Revision


CURSOR_ADAPTER = TypeAdapter(SyncCursor)


def encode_sync_cursor(cursor: SyncCursor) -> str:
    return encode_cursor(CURSOR_ADAPTER, cursor)


def decode_sync_cursor(cursor: str) -> SyncCursor:
    return decode_cursor(CURSOR_ADAPTER, cursor)
