import regex

from hedgerow.core.text import build_caseless_key, normalize_text


def shorten_text(text: str, max_length: int) -> str:
    """Cut `text` to `max_length` code points, ending in an ellipsis, between two graphemes."""
    if len(text) <= max_length:
        return text
    graphemes = regex.findall(r"\X", text[:max_length])
    return "".join(graphemes[:-1]).rstrip() + "…"


class LabelSet:
    """Allocates labels that are unique ignoring case and at most `max_length` long."""

    def __init__(self, max_length: int) -> None:
        self._max_length = max_length
        self._used_keys: set[str] = set()

    def add_label(self, text: str) -> str:
        text = normalize_text(text)
        label = shorten_text(text, self._max_length)
        number = 1
        while build_caseless_key(label) in self._used_keys:
            number += 1
            suffix = f" ({number})"
            label = shorten_text(text, self._max_length - len(suffix)) + suffix
        self._used_keys.add(build_caseless_key(label))
        return label
