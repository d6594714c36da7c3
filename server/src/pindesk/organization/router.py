from fastapi import APIRouter, Depends

from pindesk.auth.dependencies import CurrentSettings, require_active_user
from pindesk.dependencies import Now
from pindesk.organization.schemas import BookingRules, Settings

router = APIRouter(tags=["organization"], dependencies=[Depends(require_active_user)])


@router.get("/settings")
async def get_settings(settings: CurrentSettings, now: Now) -> Settings:
    return Settings(**BookingRules.model_validate(settings).model_dump(), server_time=now)
