from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator

from hedgerow.access.roles import Role
from hedgerow.core.schemas import Schema
from hedgerow.core.text import Normalized, ShortName
from hedgerow.points.field_values import FieldType, FieldValue, parse_field_value
from hedgerow.points.geometry import Geometry, ValidGeometry
from hedgerow.users.schemas import UserSummary

MAX_NAME_LENGTH = 80
MAX_FIELD_COUNT = 200

PointName = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), Normalized]


class PointKind(StrEnum):
    AREA = "area"
    SPOT = "spot"


class PointField(Schema):
    id: UUID
    label: ShortName
    type: FieldType
    value: FieldValue

    @field_validator("value", mode="before")
    @classmethod
    def parse_value(cls, value: object, info: ValidationInfo) -> FieldValue:
        field_type = info.data.get("type")  # Absent when `type` has its own error.
        return parse_field_value(field_type, value) if field_type else None


PointFields = Annotated[list[PointField], Field(max_length=MAX_FIELD_COUNT)]
FieldIds = Annotated[list[UUID], Field(max_length=MAX_FIELD_COUNT)]


class Point(Schema):
    """The JSON that is stored with each write and is the same for every caller."""

    id: UUID
    owner_id: UUID
    kind: PointKind
    name: str
    geometry: Geometry
    area_m2: float | None
    version: int
    created_at: datetime
    updated_at: datetime
    fields: list[PointField]


class PointContext(Schema):
    role: Role
    parent_area_id: UUID | None
    updated_by: UserSummary | None = Field(description="Null when that account was deleted.")


class PointDetail(PointContext, Point):
    pass


class PointCreate(Schema):
    id: UUID
    name: PointName
    geometry: ValidGeometry
    fields: PointFields = Field(default_factory=list)


class PointUpdate(Schema):
    version: int
    name: PointName | None = None
    geometry: ValidGeometry | None = None
    fields: PointFields = Field(default_factory=list, description="Upserts; new fields append.")
    deleted_field_ids: FieldIds = Field(default_factory=list)
    field_order: FieldIds = Field(
        default_factory=list,
        description="Unknown ids are ignored, and unlisted fields follow the listed ones.",
    )
