from typing import Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from pindesk.auth.dependencies import CurrentSettings, require_admin
from pindesk.dependencies import Context, DatabaseSession, Now
from pindesk.reports.export import stream_bookings_csv
from pindesk.reports.filters import validate_date_range, validate_scope
from pindesk.reports.occupancy import compute_occupancy_report
from pindesk.reports.schemas import OccupancyReport, ReportQuery

router = APIRouter(prefix="/admin", tags=["reports"], dependencies=[Depends(require_admin)])

CSV_MEDIA_TYPE = "text/csv"
CSV_RESPONSE = {"content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}}}


@router.get("/reports/occupancy")
async def get_occupancy_report(
    query: Annotated[ReportQuery, Query()],
    session: DatabaseSession,
    settings: CurrentSettings,
    now: Now,
) -> OccupancyReport:
    """Closed days and dates after today are left out."""
    validate_date_range(query)
    await validate_scope(session, query=query)
    return await compute_occupancy_report(session, query=query, settings=settings, now=now)


@router.get("/reports/bookings", response_class=StreamingResponse, responses={200: CSV_RESPONSE})
async def export_bookings(
    query: Annotated[ReportQuery, Query()], session: DatabaseSession, context: Context
) -> StreamingResponse:
    """Stream every booking of the range as CSV, without user identity."""
    validate_date_range(query)
    await validate_scope(session, query=query)
    file_name = f"pindesk-bookings-{query.start_date}-to-{query.end_date}.csv"
    return StreamingResponse(
        stream_bookings_csv(context.session_factory, query=query),
        media_type=CSV_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
