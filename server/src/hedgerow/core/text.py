import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints


def normalize_text(text: str) -> str:
    return unicodedata.normalize("NFC", text.strip())


def build_caseless_key(text: str) -> str:
    """Return a comparison key that ignores case but not accents."""
    return unicodedata.normalize("NFC", unicodedata.normalize("NFD", text).casefold())


def _normalize_input(value: object) -> object:
    return normalize_text(value) if isinstance(value, str) else value


# Goes after the length constraints in `Annotated`, so that they apply to the normalised text.
Normalized = BeforeValidator(_normalize_input)

ShortName = Annotated[str, StringConstraints(min_length=1, max_length=40), Normalized]
