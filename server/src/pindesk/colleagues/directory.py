"""Lists of the colleagues who have opted in: favourites first, then by name."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.bookings.visibility import is_visible_colleague_of
from pindesk.colleagues.schemas import Colleague, ColleaguePage
from pindesk.models import FavoriteColleague, User
from pindesk.pagination import PAGE_SIZE, decode_cursor, split_page
from pindesk.schemas import Name, Schema
from pindesk.text_search import contains_words, fold_text


class ColleagueSortKey(Schema):
    is_favorite: bool
    name: Name
    id: UUID


def matches_search(search: str) -> ColumnElement[bool]:
    return contains_words(User.name, search=search)


async def get_colleague_page(
    session: AsyncSession, *, user_id: UUID, condition: ColumnElement[bool], cursor: str | None
) -> ColleaguePage:
    is_favorite = exists().where(
        FavoriteColleague.user_id == user_id, FavoriteColleague.colleague_id == User.id
    )
    sort_columns = (~is_favorite, fold_text(User.name), User.id)
    statement = (
        select(User.id, User.name, is_favorite.label("is_favorite"))
        .where(is_visible_colleague_of(user_id), condition)
        .order_by(*sort_columns)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        key = decode_cursor(cursor, key_class=ColleagueSortKey)
        last_key = tuple_(not key.is_favorite, fold_text(key.name), key.id)
        statement = statement.where(tuple_(*sort_columns) > last_key)
    colleagues = [Colleague.model_validate(row) for row in await session.execute(statement)]
    items, next_cursor = split_page(colleagues, key_class=ColleagueSortKey)
    return ColleaguePage(items=items, next_cursor=next_cursor)


async def count_colleagues(
    session: AsyncSession, *, user_id: UUID, condition: ColumnElement[bool]
) -> int:
    statement = select(func.count(User.id)).where(is_visible_colleague_of(user_id), condition)
    return (await session.scalars(statement)).one()
