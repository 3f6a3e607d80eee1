import json
from contextlib import suppress
from pathlib import Path
from typing import get_args

from hedgerow.imports.errors import InputRequiredError, UnreadableFileError
from hedgerow.imports.schemas import (
    FailureCode,
    ImportChoice,
    ImportOptions,
    ImportQuestion,
    QuestionKind,
    TextEncoding,
)

EXAMPLE_LENGTH = 32


def read_text(path: Path, options: ImportOptions) -> str:
    """Decode UTF-8, UTF-16 or UTF-32, or the legacy encoding that the user chose."""
    content = path.read_bytes()
    try:
        return content.decode(options.encoding or json.detect_encoding(content))
    except UnicodeDecodeError as error:
        raise build_encoding_error(error) from error


def build_encoding_error(error: UnicodeDecodeError) -> Exception:
    """Ask for the encoding, showing the undecodable line as each legacy encoding reads it."""
    line_start = error.object.rfind(b"\n", 0, error.start) + 1
    line = error.object[line_start:].partition(b"\n")[0].rstrip()
    if b"\0" in line:
        return UnreadableFileError(FailureCode.CORRUPT)
    start = max(0, error.start - line_start - EXAMPLE_LENGTH // 2)
    choices = []
    for encoding in get_args(TextEncoding):
        with suppress(UnicodeDecodeError):
            example = line.decode(encoding)[start : start + EXAMPLE_LENGTH]
            choices.append(ImportChoice(value=encoding, example=example))
    return InputRequiredError(ImportQuestion(kind=QuestionKind.ENCODING, choices=choices))
