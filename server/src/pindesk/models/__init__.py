from pindesk.models.base import Base
from pindesk.models.booking import (
    ACTIVE_STATUSES,
    Booking,
    BookingStatus,
    CancellationReason,
    DeskDayLock,
)
from pindesk.models.credentials import (
    LinkPurpose,
    LinkToken,
    OtpSession,
    RateLimitEvent,
    UserSession,
)
from pindesk.models.desk import Amenity, Desk
from pindesk.models.email_log import EmailLog, EmailStatus, EmailType
from pindesk.models.favorite import FavoriteColleague, FavoriteDesk
from pindesk.models.location import Floor, Location, LocationClosure, PlanImage
from pindesk.models.organization import OrganizationSettings
from pindesk.models.user import User, UserRole, UserStatus
from pindesk.models.weekday_change import WeekdayChange

__all__ = [
    "ACTIVE_STATUSES",
    "Amenity",
    "Base",
    "Booking",
    "BookingStatus",
    "CancellationReason",
    "Desk",
    "DeskDayLock",
    "EmailLog",
    "EmailStatus",
    "EmailType",
    "FavoriteColleague",
    "FavoriteDesk",
    "Floor",
    "LinkPurpose",
    "LinkToken",
    "Location",
    "LocationClosure",
    "OrganizationSettings",
    "OtpSession",
    "PlanImage",
    "RateLimitEvent",
    "User",
    "UserRole",
    "UserSession",
    "UserStatus",
    "WeekdayChange",
]
