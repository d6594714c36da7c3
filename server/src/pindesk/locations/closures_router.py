from fastapi import APIRouter, Depends

from pindesk.auth.dependencies import require_admin

router = APIRouter(prefix="/admin", tags=["locations"], dependencies=[Depends(require_admin)])
