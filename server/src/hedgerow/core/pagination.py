"""Keyset pagination for `{items, nextCursor}` lists."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple

from fastapi import Depends, Query
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, and_, or_
from sqlalchemy.orm import InstrumentedAttribute, Session

from hedgerow.core.cursors import decode_cursor, encode_cursor
from hedgerow.core.schemas import Schema

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")
SortColumns = Sequence[InstrumentedAttribute[Any]]


class Page(Schema, Generic[ItemT]):
    """Subclass it (`class GroupPage(Page[Group])`) to give the OpenAPI schema a readable name."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: str | None = None, limit: Annotated[int, Query(ge=1, le=200)] = 50
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


def fetch_page(
    session: Session,
    statement: Select[*ColumnTs],
    page: PageRequest,
    sort_columns: SortColumns,
    *,
    descending: bool = False,
) -> tuple[list[tuple[*ColumnTs]], str | None]:
    """Return one page of rows and the next cursor. `sort_columns` must end in a unique column."""
    adapter = _get_cursor_adapter(tuple(column.type.python_type for column in sort_columns))
    if page.cursor:
        last_key = decode_cursor(adapter, page.cursor)
        statement = statement.where(build_keyset_condition(sort_columns, last_key, descending))
    rows = session.execute(
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if descending else column for column in sort_columns))
        .limit(page.limit + 1)
    ).all()

    key_length = len(sort_columns)
    items: list[Any] = [tuple(row[:-key_length]) for row in rows[: page.limit]]
    if len(rows) <= page.limit:
        return items, None
    return items, encode_cursor(adapter, tuple(rows[page.limit - 1][-key_length:]))


def build_keyset_condition(
    columns: SortColumns, key: Sequence[object], descending: bool = False
) -> ColumnElement[bool]:
    """Match the rows that sort after `key`. MySQL uses no index range for a row comparison."""
    column, value = columns[0], key[0]
    is_after = column < value if descending else column > value
    if len(columns) == 1:
        return is_after
    is_tie_after = build_keyset_condition(columns[1:], key[1:], descending)
    return or_(is_after, and_(column == value, is_tie_after))


@cache
def _get_cursor_adapter(key_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    return TypeAdapter(tuple[*key_types])  # type: ignore[valid-type]
