import re
import time
from contextlib import suppress
from datetime import date

# A spreadsheet may add midnight to a date. Any other time of day makes the value text.
MIDNIGHT = r"(?:[T ]0?0:00(?::00(?:\.0+)?)?Z?)?"
YEAR_FIRST_PATTERN = re.compile(
    rf"(?P<year>[0-9]{{4}})([-/.])(?P<month>[0-9]{{1,2}})\2(?P<day>[0-9]{{1,2}}){MIDNIGHT}"
)
DATE_PATTERNS = {
    "dayFirst": re.compile(
        rf"(?P<day>[0-9]{{1,2}})([-/.])(?P<month>[0-9]{{1,2}})\2(?P<year>[0-9]{{4}}){MIDNIGHT}"
    ),
    "monthFirst": re.compile(
        rf"(?P<month>[0-9]{{1,2}})([-/])(?P<day>[0-9]{{1,2}})\2(?P<year>[0-9]{{4}}){MIDNIGHT}"
    ),
}
MONTH_NAME_FORMATS = ("%d %b %Y", "%d %B %Y", "%d-%b-%Y", "%b %d, %Y", "%B %d, %Y")
# Parcel and lot numbers can look like dates, but rarely like dates of these years.
PLAUSIBLE_YEARS = range(1800, 2200)


def parse_date(text: str, date_order: str) -> date | None:
    match = YEAR_FIRST_PATTERN.fullmatch(text) or DATE_PATTERNS[date_order].fullmatch(text)
    if match and int(match["year"]) in PLAUSIBLE_YEARS:
        with suppress(ValueError):
            return date(int(match["year"]), int(match["month"]), int(match["day"]))
    for date_format in MONTH_NAME_FORMATS:
        with suppress(ValueError):
            return date(*time.strptime(text, date_format)[:3])
    return None
