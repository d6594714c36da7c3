"""iCalendar attachments. An event with a known UID and a higher SEQUENCE replaces the old one."""

from datetime import UTC, datetime
from typing import Literal

from icalendar import Calendar, Event
from pydantic import BaseModel

CalendarMethod = Literal["PUBLISH", "CANCEL"]

PRODUCT_ID = "-//Pindesk//Desk bookings//EN"


class CalendarEvent(BaseModel):
    uid: str
    sequence: int
    starts_at: datetime
    ends_at: datetime
    summary: str
    location: str


class CalendarData(BaseModel):
    method: CalendarMethod
    events: list[CalendarEvent]


def build_component(
    event: CalendarEvent, *, method: CalendarMethod, organizer: str, created_at: datetime
) -> Event:
    component = Event()
    component.add("uid", event.uid)
    component.add("sequence", event.sequence)
    component.add("dtstamp", created_at)
    component.add("dtstart", event.starts_at.astimezone(UTC))
    component.add("dtend", event.ends_at.astimezone(UTC))
    component.add("summary", event.summary)
    component.add("location", event.location)
    component.add("organizer", f"mailto:{organizer}")
    component.add("status", "CANCELLED" if method == "CANCEL" else "CONFIRMED")
    # A desk booking must not show its owner as busy all day.
    component.add("transp", "TRANSPARENT")
    return component


def render_calendar_files(
    data: CalendarData, *, organizer: str, created_at: datetime
) -> list[bytes]:
    # iTIP allows several UIDs in a PUBLISH object, but only one in a CANCEL object.
    events_by_file = (
        [data.events] if data.method == "PUBLISH" else [[event] for event in data.events]
    )
    files = []
    for events in events_by_file:
        calendar = Calendar()
        calendar.add("prodid", PRODUCT_ID)
        calendar.add("version", "2.0")
        calendar.add("method", data.method)
        for event in events:
            calendar.add_component(
                build_component(
                    event, method=data.method, organizer=organizer, created_at=created_at
                )
            )
        files.append(calendar.to_ical())
    return files
