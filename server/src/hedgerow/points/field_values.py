"""The canonical form of each field type's value. Error messages are shown to the user."""

import re
from datetime import date
from enum import StrEnum
from uuid import UUID

from hedgerow.core.text import normalize_text

MAX_TEXT_LENGTH = 10_000
MAX_INTEGER_DIGITS = 18
MAX_FRACTION_DIGITS = 9
MAX_MEDIA_PER_FIELD = 20
NUMBER_PATTERN = re.compile(r"([+-]?)(?=\.?[0-9])([0-9]*)(?:\.([0-9]*))?")
DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")

FieldValue = str | list[str] | None


class FieldType(StrEnum):
    TEXT = "text"
    NUMBER = "number"
    DATE = "date"
    IMAGE = "image"
    VIDEO = "video"
    FILE = "file"


MEDIA_FIELD_TYPES = frozenset({FieldType.IMAGE, FieldType.VIDEO, FieldType.FILE})


def parse_field_value(field_type: FieldType, value: object) -> FieldValue:
    """Return the canonical value, which is None when empty, or raise `ValueError`."""
    if value is None:
        return None
    if field_type in MEDIA_FIELD_TYPES:
        return _parse_media_ids(value) or None
    if not isinstance(value, str):
        raise ValueError(f"The value of a {field_type} item must be a string.")
    text = normalize_text(value)
    return TEXT_PARSERS[field_type](text) if text else None


def _parse_text(text: str) -> str:
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(f"Use at most {MAX_TEXT_LENGTH:,} characters.")
    if SURROGATE_PATTERN.search(text):
        raise ValueError("The text contains an incomplete character.")
    return text


def _parse_number(text: str) -> str:
    match = NUMBER_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("Enter a number, such as 12.5.")
    sign, integer_digits, fraction_digits = match.groups(default="")
    integer_digits, fraction_digits = integer_digits.lstrip("0") or "0", fraction_digits.rstrip("0")
    if len(integer_digits) > MAX_INTEGER_DIGITS:
        raise ValueError(f"Use at most {MAX_INTEGER_DIGITS} digits before the decimal point.")
    if len(fraction_digits) > MAX_FRACTION_DIGITS:
        raise ValueError(f"Use at most {MAX_FRACTION_DIGITS} digits after the decimal point.")
    magnitude = f"{integer_digits}.{fraction_digits}".removesuffix(".")
    return f"-{magnitude}" if sign == "-" and magnitude != "0" else magnitude


def _parse_date(text: str) -> str:
    if DATE_PATTERN.fullmatch(text) is None:
        raise ValueError("Enter a date as YYYY-MM-DD.")
    try:
        return date.fromisoformat(text).isoformat()
    except ValueError:
        raise ValueError("This date does not exist.") from None


def _parse_media_ids(value: object) -> list[str]:
    if not isinstance(value, list):
        raise ValueError("The value of a media item must be a list of media ids.")
    if len(value) > MAX_MEDIA_PER_FIELD:
        raise ValueError(f"Add at most {MAX_MEDIA_PER_FIELD} files to one item.")
    try:
        return list(dict.fromkeys(str(UUID(str(media_id))) for media_id in value))
    except ValueError:
        raise ValueError("Each media id must be a UUID.") from None


TEXT_PARSERS = {
    FieldType.TEXT: _parse_text,
    FieldType.NUMBER: _parse_number,
    FieldType.DATE: _parse_date,
}
