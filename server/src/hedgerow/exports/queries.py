"""Each export is one statement, so it is a consistent snapshot. Rows are fetched as needed."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.orm import Session

from hedgerow.access.visibility import select_visible_point_ids
from hedgerow.history.models import PointChangeRecord
from hedgerow.points.models import PointRecord
from hedgerow.points.schemas import Point
from hedgerow.sync.models import PointDocumentRecord
from hedgerow.users.models import UserRecord

BATCH_ROW_COUNT = 200

# The change, the point's current name and the author's name.
ChangeRow = tuple[PointChangeRecord, str, str | None]


def iterate_own_points(session: Session, user_id: UUID) -> Iterator[Point]:
    statement = (
        _select_own_points(user_id)
        .with_only_columns(PointDocumentRecord.document)
        .order_by(PointRecord.name, PointRecord.id)
    )
    for document in session.scalars(statement.execution_options(yield_per=BATCH_ROW_COUNT)):
        if document is not None:
            yield Point.model_validate_json(document)


def iterate_own_changes(session: Session, user_id: UUID) -> Iterator[ChangeRow]:
    statement = (
        _select_own_points(user_id)
        .join(PointChangeRecord, PointChangeRecord.point_id == PointRecord.id)
        .outerjoin(UserRecord, UserRecord.id == PointChangeRecord.author_id)
        .with_only_columns(PointChangeRecord, PointRecord.name, UserRecord.display_name)
        .order_by(PointChangeRecord.id)
    )
    yield from session.execute(statement.execution_options(yield_per=BATCH_ROW_COUNT))


def _select_own_points(user_id: UUID) -> Select[UUID]:
    """Find the points through their documents, whose order keeps the lookups close together."""
    return (
        select_visible_point_ids(user_id)
        .join(PointDocumentRecord, PointDocumentRecord.point_id == PointRecord.id)
        .where(PointDocumentRecord.owner_id == user_id)
    )
