"""Opaque cursors: a typed value as URL-safe base64 of its JSON."""

import base64
from typing import TypeVar

from pydantic import TypeAdapter

from hedgerow.core.errors import ValidationFailedError

CursorT = TypeVar("CursorT")


def encode_cursor(adapter: TypeAdapter[CursorT], value: CursorT) -> str:
    return base64.urlsafe_b64encode(adapter.dump_json(value)).decode()


def decode_cursor(adapter: TypeAdapter[CursorT], cursor: str) -> CursorT:
    try:
        return adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise ValidationFailedError({"cursor": "This is not a cursor of this list."}) from None
