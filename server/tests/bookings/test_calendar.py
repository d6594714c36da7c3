import pytest
from icalendar import Calendar

from tests.bookings.api import post_booking, post_bookings
from tests.defaults import parse_local_time


@pytest.fixture
def clock(clock):
    clock.freeze(parse_local_time("2027-06-28 10:00"))
    return clock


@pytest.fixture
def location(create_location):
    return create_location(name="HQ; North, 3")


@pytest.fixture
def booking_id(employee_client, desk):
    return post_booking(employee_client, desk=desk, date="2027-07-01")["booking"]["id"]


@pytest.fixture
def receive_calendars(run_jobs, smtp_sink):
    def receive(recipient="erin@example.com"):
        run_jobs()
        return [
            Calendar.from_ical(attachment.get_content())
            for email in smtp_sink.messages
            if email.to == recipient
            for attachment in email.message.iter_attachments()
        ]

    return receive


def summarize_calendars(calendars):
    return [
        (calendar["METHOD"], event.uid, event.sequence)
        for calendar in calendars
        for event in calendar.events
    ]


def test_event_starts_at_the_utc_instant(booking_id, receive_calendars):
    [calendar] = receive_calendars()

    assert calendar.events[0]["DTSTART"].to_ical() == b"20270701T070000Z"


def test_location_name_parses_back_whole(booking_id, receive_calendars):
    [calendar] = receive_calendars()

    assert calendar.events[0]["LOCATION"] == "HQ; North, 3, Berlin"


def test_group_has_one_event_per_booking(employee_client, desk, receive_calendars):
    post_bookings(employee_client, desks=[desk], dates=["2027-07-01", "2027-07-02"])

    [calendar] = receive_calendars()

    assert len({event.uid for event in calendar.events}) == 2


def test_cancellation_has_the_same_uid_and_a_higher_sequence(
    employee_client, booking_id, receive_calendars
):
    employee_client.post(f"/bookings/{booking_id}/cancel")

    assert summarize_calendars(receive_calendars()) == [
        ("PUBLISH", booking_id, 0),
        ("CANCEL", booking_id, 1),
    ]


def test_rescheduling_moves_the_event(employee_client, booking_id, receive_calendars):
    employee_client.post(
        f"/bookings/{booking_id}/reschedule", json={"start": "10:00", "end": "17:00"}
    )

    [event] = receive_calendars()[-1].events

    assert (event.uid, event.sequence, event.start.hour) == (booking_id, 1, 8)


def test_transfer_moves_the_event_to_the_colleagues_calendar(
    employee_client, booking_id, create_user, receive_calendars
):
    colleague = create_user(visible_to_colleagues=True)

    employee_client.post(
        f"/bookings/{booking_id}/transfer", json={"colleagueId": str(colleague.id)}
    )

    assert summarize_calendars(receive_calendars())[-1] == ("CANCEL", booking_id, 1)
    assert summarize_calendars(receive_calendars(colleague.email)) == [("PUBLISH", booking_id, 1)]
