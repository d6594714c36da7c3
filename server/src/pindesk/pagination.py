"""Keyset pagination. A cursor is the sort key of a page's last item, opaque to clients."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Annotated, TypeVar

from pydantic import Field

from pindesk.errors import ValidationFailedError
from pindesk.schemas import Schema

PAGE_SIZE = 50
MAX_CURSOR_LENGTH = 1000

Cursor = Annotated[str | None, Field(max_length=MAX_CURSOR_LENGTH)]
ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT", bound=Schema)


def decode_cursor(cursor: str, *, key_class: type[SortKeyT]) -> SortKeyT:
    try:
        return key_class.model_validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError(
            "cursor is not a nextCursor of this route", fields={"cursor": "invalidCursor"}
        ) from error


def split_page(items: list[ItemT], *, key_class: type[Schema]) -> tuple[list[ItemT], str | None]:
    """Return the page and the next cursor, given the result of a query for PAGE_SIZE + 1 items."""
    if len(items) <= PAGE_SIZE:
        return items, None
    page = items[:PAGE_SIZE]
    sort_key = key_class.model_validate(page[-1])
    return page, urlsafe_b64encode(sort_key.model_dump_json().encode()).decode()
