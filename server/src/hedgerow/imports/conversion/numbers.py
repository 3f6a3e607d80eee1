import re
import unicodedata
from decimal import ROUND_HALF_EVEN, Context, Decimal

from hedgerow.points.field_values import MAX_FRACTION_DIGITS, MAX_INTEGER_DIGITS

SMALLEST_STEP = Decimal(10) ** -MAX_FRACTION_DIGITS
ROUNDING_CONTEXT = Context(prec=MAX_INTEGER_DIGITS + MAX_FRACTION_DIGITS + 1)
# `070`, `+31 20…` and `12E3` are codes and phone numbers more often than they are quantities.
CODE_PATTERN = re.compile(r"-?0[0-9].*|\+[0-9 ]{6,}|[0-9]+[eE][0-9]+")


def _compile_pattern(decimal_separator: str, group_separator: str) -> re.Pattern[str]:
    integer = rf"[0-9]+|[1-9][0-9]{{0,2}}(?:[{group_separator} '\u2019][0-9]{{3}})+"
    return re.compile(
        rf"(?P<sign>[+-]?)(?=[{decimal_separator}]?[0-9])(?P<integer>{integer})?"
        rf"(?:[{decimal_separator}](?P<fraction>[0-9]+))?(?P<exponent>[eE][+-]?[0-9]{{1,3}})?"
    )


NUMBER_PATTERNS = {".": _compile_pattern(".", ","), ",": _compile_pattern(",", ".")}


def normalize_number(text: str) -> str:
    """Replace full-width digits, no-break spaces and the typographic minus with ASCII."""
    if text.isascii():
        return text
    # NFKC would turn the superscript of `10²` into a digit.
    folded = (
        char if unicodedata.category(char) == "No" else unicodedata.normalize("NFKC", char)
        for char in text.replace("º", "°")
    )
    return "".join(folded).replace("\u2212", "-")


def parse_number(text: str, decimal_separator: str) -> Decimal | None:
    match = NUMBER_PATTERNS[decimal_separator].fullmatch(text)
    if match is None:
        return None
    sign, integer, fraction, exponent = match.groups(default="")
    return Decimal(f"{sign}{re.sub('[^0-9]', '', integer) or 0}.{fraction}{exponent}")


def parse_quantity(cell: str, decimal_separator: str) -> Decimal | None:
    """Return the cell's number, or None when it is text or a code."""
    text = normalize_number(cell)
    return None if CODE_PATTERN.fullmatch(text) else parse_number(text, decimal_separator)


def is_storable(number: Decimal) -> bool:
    return number.is_finite() and number.adjusted() < MAX_INTEGER_DIGITS


def round_number(number: Decimal) -> Decimal:
    return number.quantize(SMALLEST_STEP, ROUND_HALF_EVEN, ROUNDING_CONTEXT)


def format_number(number: Decimal) -> str:
    return f"{number.normalize(ROUNDING_CONTEXT):f}"
