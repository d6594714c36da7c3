"""Streams bookings as CSV that Excel opens correctly. No column identifies a user."""

import codecs
import csv
import re
from collections.abc import AsyncIterator, Iterable, Sequence
from io import StringIO

from sqlalchemy import RowMapping, select

from pindesk.database import SessionFactory
from pindesk.models import Booking, BookingStatus, Desk, Floor, Location
from pindesk.reports.filters import build_scope_conditions
from pindesk.reports.schemas import ReportQuery
from pindesk.schemas import format_time_of_day

BATCH_ROW_COUNT = 1000
HEADER = ("Location", "Floor", "Desk", "Date", "Start", "End", "Status")
STATUS_LABELS = {
    BookingStatus.BOOKED: "Booked",
    BookingStatus.CHECKED_IN: "Checked in",
    BookingStatus.CANCELLED: "Cancelled",
    BookingStatus.NO_SHOW: "No-show",
    BookingStatus.COMPLETED: "Completed",
}

FORMULA_PREFIXES = ("=", "+", "-", "@")
# Labels such as 007, 2.10, 3-12 and 1E5, which a spreadsheet rewrites as a number or a date.
NUMERIC_LABEL_PATTERN = re.compile(r"0\d+|\d+([-.,/:Ee]\d+)+")

SELECT_EXPORT_ROWS = (
    select(
        Location.name.label("location_name"),
        Floor.name.label("floor_name"),
        Desk.label,
        Booking.date,
        Booking.start,
        Booking.end,
        Booking.status,
    )
    .join_from(Booking, Desk)
    .join(Floor, Floor.id == Booking.floor_id)
    .join(Location, Location.id == Floor.location_id)
    .order_by(Booking.date, Location.name, Floor.order, Desk.label, Booking.start)
)


def escape_cell(text: str) -> str:
    if text.startswith(FORMULA_PREFIXES) or NUMERIC_LABEL_PATTERN.fullmatch(text):
        return f"'{text}"
    return text


def format_row(row: RowMapping) -> Sequence[str]:
    return (
        escape_cell(row["location_name"]),
        escape_cell(row["floor_name"]),
        escape_cell(row["label"]),
        row["date"].isoformat(),
        format_time_of_day(row["start"]),
        format_time_of_day(row["end"]),
        STATUS_LABELS[row["status"]],
    )


def encode_rows(rows: Iterable[Sequence[str]]) -> bytes:
    buffer = StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue().encode()


async def stream_bookings_csv(
    session_factory: SessionFactory, *, query: ReportQuery
) -> AsyncIterator[bytes]:
    # Without the byte order mark, Excel decodes the file in the system's legacy code page.
    yield codecs.BOM_UTF8 + encode_rows([HEADER])
    statement = SELECT_EXPORT_ROWS.where(
        Booking.date.between(query.start_date, query.end_date),
        *build_scope_conditions(query, location_id=Booking.location_id, floor_id=Booking.floor_id),
    )
    # The request's own session closes before the response body is sent.
    async with session_factory() as session:
        result = await session.stream(statement.execution_options(yield_per=BATCH_ROW_COUNT))
        async for rows in result.mappings().partitions():
            yield encode_rows(map(format_row, rows))
