"""Describes exceptions without their messages.

The messages of MySQL, Pydantic and GEOS errors quote the failed values: addresses and positions.
"""

import traceback


def describe_exception(error: BaseException) -> str:
    """Return the class name, with the error number of an `OSError` or a MySQL error."""
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    match error.args:
        case (int(error_number), str(), *_):
            return f"{name} {error_number}"
    return name


def format_traceback(error: BaseException) -> str:
    """Return the stack and description of `error`, after those of its causes."""
    return "".join(_format_chain(error, visited_ids=set())).rstrip()


def _format_chain(error: BaseException | None, visited_ids: set[int]) -> list[str]:
    if error is None or id(error) in visited_ids:
        return []
    visited_ids.add(id(error))
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    causes = [error.__cause__ or error.__context__, *members]
    lines = [line for cause in causes for line in _format_chain(cause, visited_ids)]
    return [*lines, *traceback.format_tb(error.__traceback__), f"{describe_exception(error)}\n"]
