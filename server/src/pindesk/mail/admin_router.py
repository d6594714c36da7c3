from fastapi import APIRouter, Depends

from pindesk.auth.dependencies import require_admin
from pindesk.dependencies import DatabaseSession
from pindesk.mail.failed_emails import FailedEmailPage, get_failed_email_page
from pindesk.pagination import Cursor

router = APIRouter(prefix="/admin", tags=["mail"], dependencies=[Depends(require_admin)])


@router.get("/emails/failed")
async def list_failed_emails(session: DatabaseSession, cursor: Cursor = None) -> FailedEmailPage:
    """The emails whose last retry has failed, latest first."""
    return await get_failed_email_page(session, cursor=cursor)
