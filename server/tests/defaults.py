from datetime import datetime
from zoneinfo import ZoneInfo

TIMEZONE = "Europe/Berlin"
TODAY = "2027-03-01"
TOMORROW = "2027-03-02"
PASSWORD = "correct-horse-1"
PUBLIC_URL = "https://pindesk.example.com"
SERVER_POOL_SIZE = 4


def parse_local_time(value, timezone=TIMEZONE):
    """Return the instant of a wall-clock time such as "2027-03-01 09:00"."""
    return datetime.fromisoformat(value).replace(tzinfo=ZoneInfo(timezone))
