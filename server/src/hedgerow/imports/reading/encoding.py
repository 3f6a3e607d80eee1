import json
import re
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
# No legacy encoding uses these bytes inside a character.
VALUE_DELIMITER_PATTERN = re.compile(rb'[\t,;"]')


def read_text(path: Path, options: ImportOptions) -> str:
    """Decode UTF-8, UTF-16 or UTF-32, or the legacy encoding that the user chose."""
    content = path.read_bytes()
    try:
        return content.decode(options.encoding or json.detect_encoding(content))
    except UnicodeDecodeError as error:
        raise build_encoding_error(error) from error


def build_encoding_error(error: UnicodeDecodeError) -> Exception:
    """Ask for the encoding, showing the undecodable value as each legacy encoding reads it."""
    line_start = error.object.rfind(b"\n", 0, error.start) + 1
    line = error.object[line_start:].partition(b"\n")[0]
    if b"\0" in line:
        return UnreadableFileError(FailureCode.CORRUPT)
    head = VALUE_DELIMITER_PATTERN.split(error.object[line_start : error.start])[-1]
    tail = VALUE_DELIMITER_PATTERN.split(line[error.start - line_start :], maxsplit=1)[0]
    start = max(0, len(head) - EXAMPLE_LENGTH // 2)
    choices = []
    for encoding in get_args(TextEncoding):
        with suppress(UnicodeDecodeError):
            example = (head + tail).decode(encoding)[start : start + EXAMPLE_LENGTH].strip()
            choices.append(ImportChoice(value=encoding, example=example))
    return InputRequiredError(ImportQuestion(kind=QuestionKind.ENCODING, choices=choices))
