"""Loads the bundled GeoNames extract into the database. A migration calls it."""

import gzip
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from sqlalchemy import Connection, delete

from hedgerow.places.models import PlaceNameRecord, PlaceRecord
from hedgerow.places.ranking import build_place_key, compute_weight, find_tier

GAZETTEER_PATH = Path(__file__).parent / "data" / "gazetteer.tsv.gz"
INSERT_PLACE = "INSERT INTO places (id, name, region, lat, lng) VALUES (%s, %s, %s, %s, %s)"
INSERT_NAME = "INSERT INTO place_names (tier, search_key, place_id, weight) VALUES (%s, %s, %s, %s)"


@dataclass(frozen=True)
class GazetteerEntry:
    name: str
    alternate_names: list[str]
    region: str
    lat: float
    lng: float
    population: int


def read_gazetteer(place_limit: int | None = None) -> Iterator[GazetteerEntry]:
    """Yield the `place_limit` most populous places, or all of them."""
    with gzip.open(GAZETTEER_PATH, "rt", encoding="utf-8") as file:
        for line in islice(file, place_limit):
            lat, lng, population, region, name, *alternate_names = line.rstrip("\n").split("\t")
            yield GazetteerEntry(
                name, alternate_names, region, float(lat), float(lng), int(population)
            )


def replace_places(connection: Connection, entries: Iterable[GazetteerEntry]) -> None:
    place_rows = []
    name_rows = []
    for place_id, entry in enumerate(entries, start=1):
        place_rows.append((place_id, entry.name, entry.region, entry.lat, entry.lng))
        for key, weight in _compute_key_weights(entry).items():
            name_rows.append((find_tier(weight), key, place_id, weight))

    connection.execute(delete(PlaceNameRecord))
    connection.execute(delete(PlaceRecord))
    if place_rows:
        # Driver-level tuples in primary key order, because there are about a million rows.
        connection.exec_driver_sql(INSERT_PLACE, place_rows)
        connection.exec_driver_sql(INSERT_NAME, sorted(name_rows))


def _compute_key_weights(entry: GazetteerEntry) -> dict[bytes, int]:
    alternate_weight = compute_weight(entry.population, is_primary_name=False)
    weights = dict.fromkeys(map(build_place_key, entry.alternate_names), alternate_weight)
    weights[build_place_key(entry.name)] = compute_weight(entry.population, is_primary_name=True)
    return weights
