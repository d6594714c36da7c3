from fastapi import APIRouter, Depends

from pindesk.auth.dependencies import CurrentSettings, require_admin
from pindesk.dependencies import DatabaseSession, Now
from pindesk.organization.admin_schemas import AdminSettings, SettingsUpdate
from pindesk.organization.settings_update import apply_settings_update

router = APIRouter(prefix="/admin", tags=["organization"], dependencies=[Depends(require_admin)])


@router.get("/settings")
async def get_admin_settings(settings: CurrentSettings) -> AdminSettings:
    return AdminSettings.model_validate(settings)


@router.patch("/settings")
async def update_settings(
    body: SettingsUpdate, session: DatabaseSession, settings: CurrentSettings, now: Now
) -> AdminSettings:
    """Cancels no booking. The timezone and the check-in window apply to existing bookings too."""
    await apply_settings_update(session, settings=settings, update=body, now=now)
    return AdminSettings.model_validate(settings)
