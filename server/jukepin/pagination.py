"""Keyset pagination: a cursor is the sort key of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, TypeAdapter
from pydantic_core import to_json

from jukepin.errors import InvalidRequestError

DEFAULT_PAGE_LIMIT = 50

RowT = TypeVar("RowT")
KeyT = TypeVar("KeyT")

CursorQuery = Annotated[str | None, Query(max_length=4_096)]
LimitQuery = Annotated[int, Query(ge=1, le=200)]

HISTORY_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[AwareDatetime, UUID])


def encode_cursor(key: Any) -> str:
    return urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError("cursor: must be the nextCursor of an earlier page") from error


def split_page(
    rows: Sequence[RowT], limit: int, get_key: Callable[[RowT], Any]
) -> tuple[Sequence[RowT], str | None]:
    """Return the page and the next cursor from `rows`, selected with `LIMIT limit + 1`."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_key(rows[limit - 1]))
