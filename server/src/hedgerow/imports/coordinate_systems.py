"""Searches the EPSG registry for the coordinate system of a file that names none."""

import re
from functools import cache

from pyproj import Proj
from pyproj.aoi import AreaOfUse
from pyproj.database import CRSInfo, query_crs_info
from pyproj.enums import PJType
from pyproj.exceptions import ProjError

from hedgerow.imports.schemas import CoordinateSystem

Position = tuple[float, float]

MAX_RESULT_COUNT = 30
# Unprojecting a position costs about half a millisecond for each system.
MAX_UNPROJECTED_COUNT = 1500
REGION_END_PATTERN = re.compile(r"[:;,]|\. | onshore| including")
# Systems in current use for land parcels. They are offered without a query, and rank first.
COMMON_CODES = (
    *("4326", "2154", "28992", "27700", "2157", "25832", "25833", "31370", "2056", "31287"),
    *("25829", "25830", "25831", "3763", "2180", "5514", "3006", "3067", "3301", "3059", "3346"),
    *("23700", "3844", "2100", "3794", "3765", "7801", "2169", "2193", "5070", "3857"),
)


def search_coordinate_systems(query: str, x: float, y: float) -> list[CoordinateSystem]:
    """Match each word of `query` to a code, name or region. Those that fit x and y come first."""
    words = query.casefold().replace("epsg:", " ").split()
    if words:
        matches = [info for text, info in _load_registry() if all(word in text for word in words)]
    else:
        matches = [info for _, info in _load_registry() if info.code in COMMON_CODES]
    matches.sort(key=lambda info: info.code not in words)
    systems = [
        CoordinateSystem(
            code=f"EPSG:{info.code}",
            name=info.name,
            region=_shorten_region(_get_region_name(info)),
            position=_unproject_position(info, x, y),
        )
        for info in matches[:MAX_UNPROJECTED_COUNT]
    ]
    fitting_systems = [system for system in systems if system.position]
    other_systems = [system for system in systems if not system.position] if words else []
    return (fitting_systems + other_systems)[:MAX_RESULT_COUNT]


@cache
def _load_registry() -> list[tuple[str, CRSInfo]]:
    """Return each system with its searchable text, common systems first."""
    infos = query_crs_info("EPSG", [PJType.PROJECTED_CRS, PJType.GEOGRAPHIC_2D_CRS])
    ranks = {code: rank for rank, code in enumerate(COMMON_CODES)}
    infos.sort(key=lambda info: ranks.get(info.code, len(ranks)))
    return [
        (f"{info.code} {info.name} {_get_region_name(info)}".casefold(), info) for info in infos
    ]


def _get_region_name(info: CRSInfo) -> str:
    return (info.area_of_use.name or "").rstrip(".") if info.area_of_use else ""


def _shorten_region(region: str) -> str:
    """Keep the place names: "France - onshore and offshore, mainland" becomes "France"."""
    first, *others = REGION_END_PATTERN.split(region)[0].removesuffix(" -").split(" - ")
    return ", ".join([first, *(part for part in others[:1] if part[:1].isupper())])


def _unproject_position(info: CRSInfo, x: float, y: float) -> Position | None:
    """Return the longitude and latitude, without the datum shift, if they are in the region."""
    longitude, latitude = x, y
    if info.type == PJType.PROJECTED_CRS:
        try:
            longitude, latitude = Proj(f"EPSG:{info.code}")(x, y, inverse=True)
        except ProjError:
            return None
    if info.area_of_use is None or not _is_inside(info.area_of_use, longitude, latitude):
        return None
    return round(longitude, 4), round(latitude, 4)


def _is_inside(region: AreaOfUse, longitude: float, latitude: float) -> bool:
    # A region that crosses the antimeridian has `east` below `west`.
    width = region.east - region.west + (360 if region.east < region.west else 0)
    is_between_meridians = abs(longitude) <= 180 and (longitude - region.west) % 360 <= width
    return is_between_meridians and region.south <= latitude <= region.north
