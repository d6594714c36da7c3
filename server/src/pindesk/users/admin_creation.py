"""Creates administrators from the command line, the only source of the first one."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pindesk.auth.registration import create_pending_user
from pindesk.auth.schemas import RegistrationRequest
from pindesk.errors import ValidationFailedError
from pindesk.models import UserRole, UserStatus
from pindesk.organization.admin_schemas import Domain
from pindesk.organization.settings import load_settings
from pindesk.organization.settings_update import validate_timezone


class AdminDetails(RegistrationRequest):
    domain: Domain | None
    timezone: str | None


async def configure_organization(
    session: AsyncSession, *, domain: str | None, timezone: str | None
) -> None:
    settings = await load_settings(session)
    if not settings.allowed_domains and None in (domain, timezone):
        raise ValidationFailedError("the first administrator needs --domain and --timezone")
    if domain is not None:
        settings.allowed_domains = sorted({*settings.allowed_domains, domain})
    if timezone is not None:
        await validate_timezone(session, timezone=timezone)
        settings.timezone = timezone


async def create_admin_user(session: AsyncSession, *, details: AdminDetails, now: datetime) -> None:
    await configure_organization(session, domain=details.domain, timezone=details.timezone)
    user = await create_pending_user(session, details=details, now=now)
    user.role = UserRole.ADMIN
    user.status = UserStatus.ACTIVE
    user.email_verified = True
    user.mobile_verified = True
