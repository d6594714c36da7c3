from datetime import datetime, timedelta
from uuid import uuid4

from PIL import Image
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.paths import FLOOR_PLAN_DIRECTORY
from pindesk.locations.plan_encoding import EncodedPlan, create_thumbnail
from pindesk.locations.plan_images import save_plan
from pindesk.locations.qr_tokens import generate_qr_token
from pindesk.models import Amenity, Desk, Floor, Location

SAMPLE_NAMES = ("london-floor-2", "london-floor-3", "manchester-floor-1", "leeds-floor-1")
DISABLED_DESK_INTERVAL = 31


class SampleDesk(BaseModel):
    label: str
    x: float
    y: float
    amenities: list[Amenity]


class SampleFloor(BaseModel):
    location: str
    city: str
    floor: str
    image: str
    desks: list[SampleDesk]


def load_plan(file_name: str) -> EncodedPlan:
    path = FLOOR_PLAN_DIRECTORY / file_name
    with Image.open(path) as image:
        return EncodedPlan(
            content=path.read_bytes(),
            media_type="image/png",
            width=image.width,
            height=image.height,
            thumbnail=create_thumbnail(image),
        )


def build_desks(sample: SampleFloor, *, floor: Floor) -> list[Desk]:
    return [
        Desk(
            **desk.model_dump(),
            id=uuid4(),
            floor_id=floor.id,
            qr_token=generate_qr_token(),
            enabled=number % DISABLED_DESK_INTERVAL != 0,
            created_at=floor.created_at,
        )
        for number, desk in enumerate(sample.desks, start=1)
    ]


async def seed_locations(session: AsyncSession, *, created_at: datetime) -> dict[Floor, list[Desk]]:
    """Insert the sample floors and return the enabled desks of each."""
    locations: dict[str, Location] = {}
    enabled_desks = {}
    for index, name in enumerate(SAMPLE_NAMES):
        sample = SampleFloor.model_validate_json(
            (FLOOR_PLAN_DIRECTORY / f"{name}.json").read_bytes()
        )
        # Locations are listed oldest first.
        new_location = Location(
            name=sample.location, city=sample.city, created_at=created_at + timedelta(seconds=index)
        )
        location = locations.setdefault(sample.location, new_location)
        session.add(location)
        await session.flush()
        floor = Floor(
            location_id=location.id, name=sample.floor, order=index, created_at=created_at
        )
        session.add(floor)
        await save_plan(session, floor=floor, plan=load_plan(sample.image))
        desks = build_desks(sample, floor=floor)
        session.add_all(desks)
        enabled_desks[floor] = [desk for desk in desks if desk.enabled]
    return enabled_desks
