from dataclasses import dataclass

from pindesk.clock import Clock
from pindesk.config import Config
from pindesk.database import SessionFactory
from pindesk.sms.sender import SmsSender


@dataclass(frozen=True)
class AppContext:
    """The process-wide collaborators of routes and background jobs."""

    config: Config
    clock: Clock
    sms_sender: SmsSender
    session_factory: SessionFactory
