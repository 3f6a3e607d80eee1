from sqlalchemy import VARBINARY, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from hedgerow.core.orm import Base

MAX_KEY_BYTES = 255


class PlaceRecord(Base):
    __tablename__ = "places"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str] = mapped_column(String(200))
    region: Mapped[str] = mapped_column(String(200))
    lat: Mapped[float]
    lng: Mapped[float]


class PlaceNameRecord(Base):
    """One searchable name of a place.

    The primary key clusters names by weight tier. A short prefix fills its results from the small
    first tier, and never reads the tens of thousands of villages that it also matches.
    """

    __tablename__ = "place_names"

    tier: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    search_key: Mapped[bytes] = mapped_column(VARBINARY(MAX_KEY_BYTES), primary_key=True)
    place_id: Mapped[int] = mapped_column(primary_key=True)
    weight: Mapped[int]
