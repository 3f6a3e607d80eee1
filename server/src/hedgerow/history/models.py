from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, String, Text, case
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from hedgerow.core.orm import Base
from hedgerow.history.schemas import ChangeKind
from hedgerow.points.field_values import FieldType
from hedgerow.points.geometry import PointGeometry, Position
from hedgerow.users.models import UserRecord


class PointChangeRecord(Base):
    __tablename__ = "point_changes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    point_id: Mapped[UUID] = mapped_column(ForeignKey("points.id", ondelete="CASCADE"))
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    version: Mapped[int]
    changed_at: Mapped[datetime]
    kind: Mapped[ChangeKind]
    label: Mapped[str | None] = mapped_column(String(40))
    field_type: Mapped[FieldType | None]
    old_value: Mapped[str | None] = mapped_column(Text)
    new_value: Mapped[str | None] = mapped_column(Text)
    old_area_m2: Mapped[float | None]
    new_area_m2: Mapped[float | None] = mapped_column()
    old_geometry_json: Mapped[str | None] = mapped_column(MEDIUMTEXT, deferred=True)
    new_geometry_json: Mapped[str | None] = mapped_column(MEDIUMTEXT, deferred=True)
    # Null for an area, whose geometry can be megabytes long.
    old_spot_json: Mapped[str | None] = column_property(
        case((new_area_m2.is_(None), old_geometry_json))
    )
    new_spot_json: Mapped[str | None] = column_property(
        case((new_area_m2.is_(None), new_geometry_json))
    )

    author: Mapped[UserRecord | None] = relationship(lazy="raise")

    @property
    def old_position(self) -> Position | None:
        return _parse_position(self.old_spot_json)

    @property
    def new_position(self) -> Position | None:
        return _parse_position(self.new_spot_json)


def _parse_position(spot_json: str | None) -> Position | None:
    return PointGeometry.model_validate_json(spot_json).coordinates if spot_json else None
