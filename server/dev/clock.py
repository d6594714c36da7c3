from datetime import UTC, datetime, timedelta


class SettableClock:
    """Follows the system clock until it is frozen."""

    def __init__(self) -> None:
        self._frozen_time: datetime | None = None

    def now(self) -> datetime:
        return self._frozen_time or datetime.now(UTC)

    def freeze(self, instant: datetime) -> None:
        self._frozen_time = instant.astimezone(UTC)

    def advance(self, duration: timedelta) -> None:
        self.freeze(self.now() + duration)

    def unfreeze(self) -> None:
        self._frozen_time = None
