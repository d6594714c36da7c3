"""Dependencies shared by all routers.

Each is `async`, because FastAPI runs a plain function in a thread, and has no sub-dependency,
because FastAPI walks those again at every use.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from http import HTTPMethod
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.context import AppContext


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_current_time(request: Request) -> datetime:
    context = await get_context(request)
    return context.clock.now()


async def open_database_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns and roll back when it raises. A GET has no transaction."""
    context = await get_context(request)
    async with context.session_factory() as session:
        if request.method == HTTPMethod.GET:
            # Under READ COMMITTED, a transaction gives a reader only two more round trips.
            await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield session
        await session.commit()


Now = Annotated[datetime, Depends(get_current_time)]
# The function scope commits before the response is sent, so a failed commit is an error response.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
