from uuid import UUID

from pydantic import Field

from pindesk.schemas import Schema


class MostBookedDesk(Schema):
    floor_id: UUID
    desk_id: UUID


class DeskPreferences(Schema):
    favorite_desk_ids: list[UUID]
    most_booked_desks: list[MostBookedDesk] = Field(
        description="One for each floor that the user has booked in the last 90 days or ahead."
    )
