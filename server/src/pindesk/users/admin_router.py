from fastapi import APIRouter, Depends

from pindesk.auth.dependencies import require_admin

router = APIRouter(prefix="/admin", tags=["users"], dependencies=[Depends(require_admin)])
