from datetime import datetime
from enum import StrEnum

from pydantic import Field

from hedgerow.core.pagination import Page
from hedgerow.core.schemas import Schema
from hedgerow.points.field_values import FieldType
from hedgerow.points.geometry import Position
from hedgerow.users.schemas import UserSummary


class ChangeKind(StrEnum):
    CREATED = "created"
    RENAMED = "renamed"
    GEOMETRY_CHANGED = "geometry_changed"
    FIELD_ADDED = "field_added"
    FIELD_RENAMED = "field_renamed"
    FIELD_CHANGED = "field_changed"
    FIELD_DELETED = "field_deleted"


class PointChange(Schema):
    """One change of one save.

    The values are names, labels or field values. A media value is its number of files. For a
    geometry they are null: an area has its old and new size, and a spot its old and new position.
    """

    id: int
    version: int
    kind: ChangeKind
    label: str | None
    field_type: FieldType | None
    old_value: str | None
    new_value: str | None
    old_area_m2: float | None
    new_area_m2: float | None
    old_position: Position | None
    new_position: Position | None
    changed_at: datetime
    author: UserSummary | None = Field(description="Null when that account was deleted.")


class PointChangePage(Page[PointChange]):
    pass
