import re
import unicodedata

# Latin, Greek and Cyrillic accents. Other marks, such as the Japanese voicing marks, are spelling.
ACCENT_PATTERN = re.compile("[\u0300-\u036f]")
# Letters that Unicode does not decompose, and the apostrophes that phone keyboards type.
REPLACEMENTS = str.maketrans(
    {"ł": "l", "ø": "o", "đ": "d", "ð": "d", "ħ": "h", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th"}
    | dict.fromkeys("‘’ʻʼ", "'")
)


def build_search_key(text: str) -> str:
    """Return `text` without case, width, accents, or outer and repeated spaces."""
    unaccented_text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    return " ".join(unicodedata.normalize("NFC", unaccented_text.translate(REPLACEMENTS)).split())
