from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pindesk.auth.dependencies import ActiveUser
from pindesk.auth.schemas import User
from pindesk.colleagues import bookings, directory, favorites, schemas
from pindesk.dependencies import DatabaseSession

router = APIRouter(tags=["colleagues"])


@router.put("/me/visibility")
async def set_visibility(body: schemas.VisibilityRequest, user: ActiveUser) -> User:
    """Opt in to, or out of, being shown to colleagues."""
    user.visible_to_colleagues = body.visible_to_colleagues
    return User.model_validate(user)


@router.get("/colleagues")
async def list_colleagues(
    query: Annotated[schemas.ColleagueQuery, Query()], user: ActiveUser, session: DatabaseSession
) -> schemas.ColleaguePage:
    """List everyone who has opted in: favourites first, then by name."""
    condition = directory.matches_search(query.search)
    return await directory.get_colleague_page(
        session, user_id=user.id, condition=condition, cursor=query.cursor
    )


@router.get("/colleagues/bookings")
async def list_colleague_bookings(
    query: Annotated[schemas.ColleagueBookingQuery, Query()],
    user: ActiveUser,
    session: DatabaseSession,
) -> schemas.ColleagueBookingPage:
    """List those of them who have a desk at the location on the date, in the same order."""
    return await bookings.list_colleague_bookings(session, user_id=user.id, query=query)


@router.put("/me/favorite-colleagues/{colleague_id}", status_code=HTTPStatus.NO_CONTENT)
async def add_favorite_colleague(
    colleague_id: UUID, user: ActiveUser, session: DatabaseSession
) -> None:
    await favorites.add_favorite_colleague(session, user_id=user.id, colleague_id=colleague_id)


@router.delete("/me/favorite-colleagues/{colleague_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_favorite_colleague(
    colleague_id: UUID, user: ActiveUser, session: DatabaseSession
) -> None:
    await favorites.remove_favorite_colleague(session, user_id=user.id, colleague_id=colleague_id)
