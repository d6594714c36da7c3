"""Every account, in name order, for administrators."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.models import User
from pindesk.pagination import PAGE_SIZE, decode_cursor, split_page
from pindesk.schemas import Name, Schema
from pindesk.text_search import contains_words, fold_text
from pindesk.users.admin_schemas import UserPage, UserQuery, UserSummary

SORT_COLUMNS = (fold_text(User.name), User.id)


class UserSortKey(Schema):
    name: Name
    id: UUID


def matches_query(query: UserQuery) -> ColumnElement[bool]:
    condition = contains_words(func.concat_ws(" ", User.name, User.email), search=query.search)
    if query.role:
        condition &= User.role == query.role
    if query.status:
        condition &= User.status == query.status
    return condition


async def get_user_page(session: AsyncSession, *, query: UserQuery) -> UserPage:
    condition = matches_query(query)
    statement = select(User).where(condition).order_by(*SORT_COLUMNS).limit(PAGE_SIZE + 1)
    if query.cursor:
        key = decode_cursor(query.cursor, key_class=UserSortKey)
        statement = statement.where(tuple_(*SORT_COLUMNS) > tuple_(fold_text(key.name), key.id))
    users = [UserSummary.model_validate(user) for user in await session.scalars(statement)]
    items, next_cursor = split_page(users, key_class=UserSortKey)
    total_count = await session.scalar(select(func.count(User.id)).where(condition))
    return UserPage(items=items, next_cursor=next_cursor, total_count=total_count)
