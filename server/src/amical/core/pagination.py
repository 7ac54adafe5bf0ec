"""Keyset pagination on a sort value and the row id.

A list statement is built once, with the bind parameters `cursor_value`, `cursor_id` and
`row_limit`. The first page binds a `cursor_value` that lies before every row.
"""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, FiniteFloat, TypeAdapter
from sqlalchemy import ColumnElement, bindparam, literal_column, tuple_

from amical.core.errors import InvalidFieldError
from amical.core.schemas import SINGLE_LINE, ResponseModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
EARLIEST_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(9999, 1, 1, tzinfo=UTC)
CURSOR = tuple_(bindparam("cursor_value"), bindparam("cursor_id"))

ItemT = TypeVar("ItemT")
SortKey = tuple[datetime | float, UUID]

_SORT_KEY_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(tuple[FiniteFloat | AwareDatetime, UUID])


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE

    def build_parameters(self, first_value: datetime | float) -> dict[str, object]:
        """Return the bind parameters. One extra row tells whether a next page exists."""
        value, row_id = _decode_cursor(self.cursor) if self.cursor else (first_value, UUID(int=0))
        if isinstance(value, datetime) != isinstance(first_value, datetime):
            raise InvalidFieldError("cursor", "cursor belongs to another sort order")
        return {"cursor_value": value, "cursor_id": row_id, "row_limit": self.limit + 1}

    def build_page(
        self, items: Sequence[ItemT], get_sort_key: Callable[[ItemT], SortKey]
    ) -> Page[ItemT]:
        """Return the page for `items`, which were fetched with `build_parameters`."""
        page_items = list(items[: self.limit])
        if len(items) <= self.limit:
            return Page(items=page_items)
        return Page(items=page_items, next_cursor=_encode_cursor(get_sort_key(page_items[-1])))


def build_constant_limit(row_count: int) -> ColumnElement[int]:
    """Render `row_count` inline, so that PostgreSQL can estimate and reuse a prepared plan."""
    return literal_column(str(row_count))


def _encode_cursor(sort_key: SortKey) -> str:
    return base64.urlsafe_b64encode(_SORT_KEY_ADAPTER.dump_json(sort_key)).decode()


def _decode_cursor(cursor: str) -> SortKey:
    try:
        return _SORT_KEY_ADAPTER.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "cursor is not a nextCursor value") from error


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=200), SINGLE_LINE] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Paging = Annotated[PageRequest, Depends(get_page_request)]
