"""The child process that reads an upload. `sandbox.py` starts it."""

import gc
import resource
import sys
from pathlib import Path

from hedgerow.core.tracebacks import format_traceback
from hedgerow.imports.conversion.preview import PreviewBuilder
from hedgerow.imports.errors import InputRequiredError, UnreadableFileError
from hedgerow.imports.reading.formats import read_layers
from hedgerow.imports.schemas import FailureCode, ImportOptions, ImportReport, NoteKind
from hedgerow.imports.staging import write_features

MAX_MEMORY_BYTES = 4 * 1024**3


def convert_file(path: Path, options: ImportOptions, features_path: Path) -> ImportReport:
    """Write the features of `path` to `features_path`, unless the report is a question or failure.

    `path` is alone in a scratch directory.
    """
    builder = PreviewBuilder(options)
    try:
        layers, builder.notes[NoteKind.FILES_IGNORED] = read_layers(path, options)
        report = builder.build_report(layers)
    except InputRequiredError as error:
        return ImportReport(question=error.question)
    except UnreadableFileError as error:
        return ImportReport(failure=error.code)
    except MemoryError:
        return ImportReport(failure=FailureCode.TOO_COMPLEX)
    write_features(features_path, builder.features)
    return report


def _limit_memory() -> None:
    """Apply `MAX_MEMORY_BYTES`, unless the worker's own limit is lower."""
    limit_bytes, _ = resource.getrlimit(resource.RLIMIT_DATA)
    if limit_bytes == resource.RLIM_INFINITY or limit_bytes > MAX_MEMORY_BYTES:
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))


def main() -> None:
    gc.disable()  # Collections take a quarter of the time, and the process is short-lived.
    # The worker logs this, and not standard error, where GDAL's warnings quote positions.
    sys.excepthook = lambda _type, error, _traceback: print(format_traceback(error))
    if sys.platform == "linux":
        _limit_memory()
    path, features_path = map(Path, sys.argv[1:])
    options = ImportOptions.model_validate_json(sys.stdin.buffer.read())
    sys.stdout.buffer.write(convert_file(path, options, features_path).model_dump_json().encode())


if __name__ == "__main__":
    main()
