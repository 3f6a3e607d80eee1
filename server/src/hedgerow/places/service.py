from collections.abc import Iterator

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session

from hedgerow.places.models import PlaceNameRecord, PlaceRecord
from hedgerow.places.ranking import TIERS, build_place_key

RESULT_LIMIT = 30
# No UTF-8 text contains this byte, so `prefix + KEY_END` sorts after every key with that prefix.
KEY_END = b"\xff"


def search_places(session: Session, query: str) -> list[PlaceRecord]:
    """Return the places named `query`, then those whose name starts with it, heaviest first."""
    key = build_place_key(query)
    if not key:
        return []
    place_ids: list[int] = []
    for statement in build_match_statements(key):
        place_ids += [match for match in session.scalars(statement) if match not in place_ids]
        if len(place_ids) >= RESULT_LIMIT:
            break
    place_ids = place_ids[:RESULT_LIMIT]
    places = session.scalars(select(PlaceRecord).where(PlaceRecord.id.in_(place_ids)))
    return sorted(places, key=lambda place: place_ids.index(place.id))


def build_match_statements(key: bytes) -> Iterator[Select[int]]:
    """Yield statements that select matching place ids, best matches first."""
    yield _select_place_ids(PlaceNameRecord.tier.in_(TIERS), PlaceNameRecord.search_key == key)
    for tier in TIERS:
        yield _select_place_ids(
            PlaceNameRecord.tier == tier, PlaceNameRecord.search_key.between(key, key + KEY_END)
        )


def _select_place_ids(*conditions: ColumnElement[bool]) -> Select[int]:
    return (
        select(PlaceNameRecord.place_id)
        .where(*conditions)
        .group_by(PlaceNameRecord.place_id)
        .order_by(func.max(PlaceNameRecord.weight).desc(), PlaceNameRecord.place_id)
        .limit(RESULT_LIMIT)
    )
