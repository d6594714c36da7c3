"""Included in `locations.admin_router`, which adds the prefix and requires an administrator."""

from uuid import UUID

from fastapi import APIRouter, Response

from pindesk.dependencies import DatabaseSession
from pindesk.locations.admin_queries import get_desk, list_floor_desks
from pindesk.locations.qr_labels.export import export_label_pdf, find_unprintable_names

router = APIRouter()

PDF_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Disposition": 'attachment; filename="desk-codes.pdf"',
}


class PdfResponse(Response):
    media_type = "application/pdf"


@router.get("/floors/{floor_id}/qr-labels", response_class=PdfResponse)
async def export_floor_qr_labels(floor_id: UUID, session: DatabaseSession) -> PdfResponse:
    desks = await list_floor_desks(session, floor_id=floor_id)
    content = await export_label_pdf(session, floor_id=floor_id, desks=desks)
    return PdfResponse(content, headers=PDF_HEADERS)


@router.get("/floors/{floor_id}/qr-labels/unprintable-names")
async def list_unprintable_names(floor_id: UUID, session: DatabaseSession) -> list[str]:
    """List the desk labels, floor name and location name that the PDF's fonts do not cover."""
    desks = await list_floor_desks(session, floor_id=floor_id)
    return await find_unprintable_names(session, floor_id=floor_id, desks=desks)


@router.get("/desks/{desk_id}/qr-label", response_class=PdfResponse)
async def export_desk_qr_label(desk_id: UUID, session: DatabaseSession) -> PdfResponse:
    desk = await get_desk(session, desk_id=desk_id)
    content = await export_label_pdf(session, floor_id=desk.floor_id, desks=[desk])
    return PdfResponse(content, headers=PDF_HEADERS)
