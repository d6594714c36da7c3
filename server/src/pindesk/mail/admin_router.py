from fastapi import APIRouter, Depends

from pindesk.auth.dependencies import require_admin

router = APIRouter(prefix="/admin", tags=["mail"], dependencies=[Depends(require_admin)])
