"""Coordinates as people type them into a cell."""

import re

from hedgerow.imports.conversion.numbers import normalize_number, parse_number

DEGREES_PATTERN = re.compile(
    r"""(?=.*[°'\u2032\u2019NSEW])  # Bare numbers with spaces between them are not an angle.
    (?P<prefix>[-NSEW]?)\s*
    (?P<degrees>\d+(?:\.\d+)?)\s*[°º]?\s*
    (?:(?<=[°º\s])(?P<minutes>[0-5]?\d(?:\.\d+)?)\s*['\u2032\u2019]?\s*
      (?:(?<!\d)(?P<seconds>(?:[0-5]?\d|60)(?:\.\d+)?)\s*(?:["\u201d]|['\u2032]{2})?\s*)?
    )?
    (?P<suffix>[NSEW]?)""",
    re.VERBOSE,
)
PAIR_PATTERN = re.compile(r"\(?(-?\d+\.\d+)\s*[,;\s]\s*(-?\d+\.\d+)\)?")
MAX_COORDINATE_LENGTH = 40


def parse_coordinate(cell: str) -> float | None:
    """Read `52.41`, `52,41`, `52.41° N`, `52°24'36"N` or `N52 24.6`.

    A lone separator is a decimal one.
    """
    if len(cell) > MAX_COORDINATE_LENGTH:
        return None
    text = normalize_number(cell)
    for separator in (",", ".") if "," in text else (".", ","):
        if (number := parse_number(text, separator)) is not None:
            return float(number)
    match = DEGREES_PATTERN.fullmatch(text.replace(",", "."))
    if match is None:
        return None
    degrees, minutes, seconds = (
        float(match[part] or 0) for part in ("degrees", "minutes", "seconds")
    )
    sign = -1 if {match["prefix"], match["suffix"]} & {"-", "S", "W"} else 1
    return sign * round(degrees + minutes / 60 + seconds / 3600, 9)


def split_coordinate_pair(cell: str) -> tuple[str, str] | None:
    match = PAIR_PATTERN.fullmatch(cell)
    return (match[1], match[2]) if match else None
