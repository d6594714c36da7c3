import pytest

from pindesk.models import BookingStatus
from pindesk.reports import export
from pindesk.reports.schemas import ReportQuery
from tests.defaults import TODAY
from tests.reports.api import LAST_WEEK, MONDAY, TUESDAY, get_export_rows, request_export


def test_export_has_the_booking_and_no_user_identity(admin_client, desk, create_booking):
    create_booking(desk=desk)

    assert request_export(admin_client).content.decode("utf-8-sig") == (
        "Location,Floor,Desk,Date,Start,End,Status\r\n"
        "Spree House,Floor 1,A-01,2027-02-22,09:00,17:00,Completed\r\n"
    )


def test_export_starts_with_the_byte_order_mark_that_excel_needs(admin_client):
    assert request_export(admin_client).content.startswith(b"\xef\xbb\xbfLocation,")


def test_export_is_an_attachment_named_after_its_range(admin_client):
    assert request_export(admin_client).headers["Content-Disposition"] == (
        'attachment; filename="pindesk-bookings-2027-02-22-to-2027-02-28.csv"'
    )


def test_accents_commas_and_quotes_parse_back_intact(admin_client, create_desk, create_booking):
    create_booking(desk=create_desk(label='Zürich, "Café"'))

    assert get_export_rows(admin_client)[0]["Desk"] == 'Zürich, "Café"'


def test_formula_stays_text_in_every_name_column(
    admin_client, create_location, create_floor, create_desk, create_booking
):
    floor = create_floor(name="-1", location=create_location(name="@HQ"))
    create_booking(desk=create_desk(floor=floor, label="=1+1"))

    [row] = get_export_rows(admin_client)

    assert (row["Location"], row["Floor"], row["Desk"]) == ("'@HQ", "'-1", "'=1+1")


@pytest.mark.parametrize("label", ["+44", "007", "2.10", "3-12", "1/2", "1E5"])
def test_label_that_a_spreadsheet_would_convert_is_escaped(label):
    assert export.escape_cell(label) == f"'{label}"


@pytest.mark.parametrize("label", ["A-01", "12", "1st floor", "2B"])
def test_ordinary_label_is_not_escaped(label):
    assert export.escape_cell(label) == label


def test_every_status_is_exported_in_words(admin_client, create_desk, create_booking):
    for status in BookingStatus:
        create_booking(desk=create_desk(), status=status)

    statuses = [row["Status"] for row in get_export_rows(admin_client)]

    assert statuses == ["Booked", "Checked in", "Cancelled", "No-show", "Completed"]


def test_export_covers_both_ends_of_the_range_in_date_order(admin_client, desk, create_booking):
    for date in (TODAY, TUESDAY, MONDAY, "2027-02-19"):
        create_booking(desk=desk, date=date)

    rows = get_export_rows(admin_client, endDate=TUESDAY)

    assert [row["Date"] for row in rows] == ["2027-02-22", "2027-02-23"]


def test_export_follows_the_floor_filter(
    admin_client, floor, desk, create_floor, create_desk, create_booking
):
    create_booking(desk=desk)
    create_booking(desk=create_desk(floor=create_floor()))

    rows = get_export_rows(admin_client, floorId=str(floor.id))

    assert [row["Floor"] for row in rows] == ["Floor 1"]


def test_rows_are_streamed_in_batches(app, portal, monkeypatch, create_desk, create_booking):
    monkeypatch.setattr(export, "BATCH_ROW_COUNT", 2)
    for _ in range(5):
        create_booking(desk=create_desk())

    async def count_lines_per_chunk():
        session_factory = app.state.context.session_factory
        chunks = export.stream_bookings_csv(session_factory, query=ReportQuery(**LAST_WEEK))
        return [chunk.count(b"\r\n") async for chunk in chunks]

    assert portal.call(count_lines_per_chunk) == [1, 2, 2, 1]
