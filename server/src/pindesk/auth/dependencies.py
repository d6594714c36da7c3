"""Access control for routes: `SessionUser`, `ActiveUser` or `AdminUser`."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from pindesk.auth.locks import lock_user
from pindesk.auth.sessions import Authentication, authenticate_token
from pindesk.dependencies import DatabaseSession, Now
from pindesk.errors import ForbiddenError, UnauthenticatedError
from pindesk.models import OrganizationSettings, User, UserRole, UserStatus

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    credentials: BearerCredentials, session: DatabaseSession, now: Now
) -> Authentication:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    return await authenticate_token(session, token=credentials.credentials, now=now)


CurrentAuthentication = Annotated[Authentication, Depends(authenticate_request)]


async def get_session_user(authentication: CurrentAuthentication) -> User:
    """Accept any session, including that of a pending user."""
    return authentication.user


async def require_active_user(authentication: CurrentAuthentication) -> User:
    user = authentication.user
    if user.status != UserStatus.ACTIVE:
        raise ForbiddenError(f"the route requires an active user, but status={user.status}")
    return user


async def lock_session_user(
    authentication: CurrentAuthentication, session: DatabaseSession
) -> User:
    return await lock_user(session, user_id=authentication.user.id)


SessionUser = Annotated[User, Depends(get_session_user)]
LockedSessionUser = Annotated[User, Depends(lock_session_user)]
ActiveUser = Annotated[User, Depends(require_active_user)]


async def require_admin(user: ActiveUser) -> User:
    if user.role != UserRole.ADMIN:
        raise ForbiddenError(f"the route requires an administrator, but role={user.role}")
    return user


async def get_current_settings(authentication: CurrentAuthentication) -> OrganizationSettings:
    return authentication.settings


AdminUser = Annotated[User, Depends(require_admin)]
CurrentSettings = Annotated[OrganizationSettings, Depends(get_current_settings)]
